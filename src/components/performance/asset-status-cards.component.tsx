import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RelinkSheet } from '@/src/components/library/relink-sheet.component';
import { ProgressBar } from '@/src/components/ui/progress-bar.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useOpenSettingsAction } from '@/src/hooks/useOpenSettingsAction';
import { usePermission } from '@/src/hooks/usePermission';
import { STATUS_ICONS } from './source-status-overlay.component';

export function MissingMediaCard({ assetId }: { assetId: string }) {
  const { t } = useTranslation('performance');
  const [isRelinking, setIsRelinking] = useState(false);
  return (
    <StatusCard
      icon={STATUS_ICONS.missing.icon}
      title={t('status.missing')}
      hint={t('cards.missingHint')}
      action={{ label: t('cards.relink'), onPress: () => setIsRelinking(true) }}
      className="mb-1"
    >
      {isRelinking && (
        <RelinkSheet assetId={assetId} onClose={() => setIsRelinking(false)} />
      )}
    </StatusCard>
  );
}

export function PhotoAccessCard() {
  const { t } = useTranslation(['performance', 'library']);
  const openSettingsAction = useOpenSettingsAction();
  const { status, requestPermission } = usePermission('photos');
  const action =
    status === 'undetermined'
      ? { label: t('library:photos.askAction'), onPress: requestPermission }
      : openSettingsAction;
  return (
    <StatusCard
      icon={STATUS_ICONS.permissionDenied.icon}
      title={t('cards.deniedTitle')}
      hint={t('cards.deniedHint')}
      action={action}
      className="mb-1"
    />
  );
}

export function DownloadCard({ progress }: { progress: number }) {
  const { t } = useTranslation('performance');
  return (
    <StatusCard
      icon={STATUS_ICONS.downloading.icon}
      iconColor={STATUS_ICONS.downloading.color}
      title={t('cards.downloadingTitle', {
        percent: Math.round(progress * 100),
      })}
      hint={t('cards.downloadingHint')}
      className="mb-1"
    >
      <ProgressBar label={t('status.downloading')} progress={progress} />
    </StatusCard>
  );
}
