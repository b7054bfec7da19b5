import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UpsellSheet } from '@/src/components/billing/upsell-sheet.component';
import { Icon } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useBillingStore } from '@/src/store/useBillingStore';
import { useDmxStore } from '@/src/store/useDmxStore';

export function DmxSettingsRow() {
  const { t } = useTranslation('dmx');
  const navigation = useNavigation();
  const premium = useBillingStore(state => state.premium);
  const fixtureCount = useDmxStore(state => state.fixtures.length);
  const [isUpsellOpen, setIsUpsellOpen] = useState(false);

  function openPage() {
    setIsUpsellOpen(false);
    navigation.navigate('Dmx');
  }

  return (
    <>
      <ListRow
        icon="spotlight-beam"
        title={t('title')}
        subtitle={
          premium && fixtureCount > 0
            ? t('settingsRow.fixtures', { count: fixtureCount })
            : t('settingsRow.description')
        }
        hasChevron={premium}
        onPress={premium ? openPage : () => setIsUpsellOpen(true)}
        right={!premium && <Icon name="lock-outline" color="warning" />}
      />
      {isUpsellOpen && (
        <UpsellSheet
          onClose={() => setIsUpsellOpen(false)}
          onContinue={openPage}
        />
      )}
    </>
  );
}
