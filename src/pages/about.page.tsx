import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { AppIcon } from '@/src/components/settings/app-icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Page } from '@/src/components/ui/page.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useServices } from '@/src/hooks/useServices';
import licenses from '@/src/libs/licenses/generated/licenses.json';
import type { LicenseEntry } from '@/src/types/license.type';

function AboutHeader() {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useServices();
  return (
    <>
      <View className="items-center py-6">
        <AppIcon />
        <Text className="mt-3 text-[22px] font-bold text-typography">
          {t('about.appName')}
        </Text>
        <Text className="text-sm text-typography-muted">
          {t('about.version', { version: deviceInfo.getAppVersion() })}
        </Text>
      </View>
      <ListRow
        icon="shield-check-outline"
        title={t('about.privacyTitle')}
        subtitle={t('about.privacy')}
      />
      <ListRow
        icon="copyright"
        title={t('about.rightsTitle')}
        subtitle={t('about.rights')}
      />
      <SectionHeader title={t('about.licenses')} />
    </>
  );
}

export function AboutPage() {
  const { t } = useTranslation('settings');
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <Page title={t('about.title')} isScrollable={false}>
      <FlatList<LicenseEntry>
        data={licenses}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={AboutHeader}
        renderItem={({ item }) => (
          <ListRow
            hasChevron
            title={item.name}
            subtitle={item.license}
            onPress={() => setOpenEntry(item)}
          />
        )}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <Text
            selectable
            className="text-[13px] leading-[19px] text-typography-muted"
          >
            {openEntry.text ||
              t('about.noLicenseText', { license: openEntry.license })}
          </Text>
        </Sheet>
      )}
    </Page>
  );
}
