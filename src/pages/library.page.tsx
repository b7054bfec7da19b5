import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilesTab } from '@/src/components/library/files-tab.component';
import { LoadTargetBar } from '@/src/components/library/load-target-bar.component';
import { PhotosTab } from '@/src/components/library/photos-tab.component';
import { PlayablesTab } from '@/src/components/playables/playables-tab.component';
import { Page } from '@/src/components/ui/page.component';
import { SubTabs } from '@/src/components/ui/sub-tabs.component';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

const TAB_NAMES = ['photos', 'files', 'playables'] as const;

export function LibraryPage() {
  const { t } = useTranslation('library');
  const { isLandscape } = useScreenLayout();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('photos');
  const cellClasses = isLandscape ? 'flex-1' : '';
  return (
    <Page title={t('title')} isTab isScrollable={false} isFullWidth>
      <View className={isLandscape ? 'flex-row items-center gap-4 pb-1.5' : ''}>
        <View className={cellClasses}>
          <SubTabs
            options={TAB_NAMES.map(name => ({
              value: name,
              label: t(`tabs.${name}`),
            }))}
            value={tabName}
            onChange={setTabName}
          />
        </View>
        <View className={cellClasses}>
          <LoadTargetBar />
        </View>
      </View>
      <View className="flex-1">
        {tabName === 'photos' && <PhotosTab />}
        {tabName === 'files' && <FilesTab />}
        {tabName === 'playables' && <PlayablesTab />}
      </View>
    </Page>
  );
}
