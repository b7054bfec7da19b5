import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { Icon } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { useServices } from '@/src/hooks/useServices';
import { useLauncherStore } from '@/src/store/useLauncherStore';

const SYNC_ICONS = {
  synced: 'cloud-check-outline',
  pending: 'cloud-sync-outline',
  unavailable: 'cloud-off-outline',
} as const;

export function SyncStatus() {
  const { t } = useTranslation('launcher');
  const { launcherSync } = useServices();
  const syncState = useLauncherStore(state => state.syncState);
  const [isExplained, setIsExplained] = useState(false);
  const isSynced = syncState === 'synced';
  const label = t(
    isSynced && launcherSync.kind === 'backup'
      ? 'sync.backedUp'
      : `sync.${syncState}`,
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsExplained(true)}
        className="min-h-11 shrink flex-row items-center gap-2 active:opacity-60"
      >
        <Icon
          name={SYNC_ICONS[syncState]}
          size={20}
          color={isSynced ? 'secondary' : 'warning'}
        />
        <Text
          numberOfLines={1}
          className="shrink text-[13px] text-typography-muted"
        >
          {label}
        </Text>
      </Pressable>
      {isExplained && (
        <Sheet
          title={t('sync.title')}
          onClose={() => setIsExplained(false)}
          isCompact
        >
          <ListRow
            isInset={false}
            icon={SYNC_ICONS[syncState]}
            tone={isSynced ? 'primary' : 'warning'}
            title={label}
            subtitle={t(`sync.${syncState}Hint`)}
          />
          <Text className="py-2 text-sm text-typography-muted">
            {t(`sync.${launcherSync.kind}`)}
          </Text>
        </Sheet>
      )}
    </>
  );
}
