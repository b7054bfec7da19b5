import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NetworkInputForm } from '@/src/components/network/network-input-form.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { useEngine } from '@/src/hooks/useEngine';
import { useSourceStatus } from '@/src/store/useSourceStatusStore';
import type { PlayableConfigs } from '@/src/types/playable.type';

type NetworkConfig = PlayableConfigs['network'];

interface NetworkControlsProps {
  loadId: string;
  config: NetworkConfig;
  onChange: (config: NetworkConfig) => void;
}

export function NetworkControls({
  loadId,
  config,
  onChange,
}: NetworkControlsProps) {
  const { t } = useTranslation('playables');
  const engine = useEngine();
  const { state } = useSourceStatus(loadId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = config.name || config.host;

  function submitConfig(nextConfig: NetworkConfig) {
    setIsSheetOpen(false);
    onChange(nextConfig);
    // The access code is not part of the config, so a corrected one needs a new connection.
    if (state === 'accessCodeRejected') {
      engine.retrySource(loadId);
    }
  }

  return (
    <View className="gap-1">
      {state === 'reconnecting' && (
        <StatusCard
          icon="lan-pending"
          title={t('network.reconnecting.title')}
          hint={t('network.reconnecting.hint', { name })}
        />
      )}
      {state === 'accessCodeRejected' && (
        <StatusCard
          icon="lock-alert-outline"
          title={t('network.rejected.title')}
          hint={t('network.rejected.hint', { name })}
          action={{
            label: t('network.rejected.action'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      <ListRow
        icon="access-point-network"
        title={t('network.change')}
        subtitle={`${config.host}:${config.port}`}
        isInset={false}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('network.title')} onClose={() => setIsSheetOpen(false)}>
          <NetworkInputForm config={config} onSubmit={submitConfig} />
        </Sheet>
      )}
    </View>
  );
}
