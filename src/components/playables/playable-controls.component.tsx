import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParameterSliders } from '@/src/components/effects/parameter-sliders.component';
import type { IconName } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { findGeneratorDefinition } from '@/src/engine/generators/catalog';
import { formatCountdown } from '@/src/libs/playable/countdown';
import { restartChannel, updatePlayable } from '@/src/store/channel.actions';
import { updateGeneratorSlider } from '@/src/store/effect.actions';
import { findChannel, useChannelStore } from '@/src/store/useChannelStore';
import type { PlayableOfType } from '@/src/types/playable.type';
import { CameraControls } from './camera-controls.component';
import { CountdownSheet } from './countdown-sheet.component';
import { NetworkControls } from './network-controls.component';
import type { PlayableSheetProps } from './playable-sheet.type';
import { TextSheet } from './text-sheet.component';

interface EditRowProps<Config> {
  icon: IconName;
  title: string;
  subtitle: string;
  right?: ReactNode;
  FormSheet: ComponentType<PlayableSheetProps<Config>>;
  config: Config;
  onChange: (config: Config) => void;
}

/** A row that opens the playable's form. */
function EditRow<Config>({
  FormSheet,
  config,
  onChange,
  ...rowProps
}: EditRowProps<Config>) {
  const { t } = useTranslation('playables');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        isInset={false}
        hasChevron={!rowProps.right}
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        isOpen={isOpen}
        config={config}
        submitLabel={t('update')}
        onSubmit={nextConfig => {
          setIsOpen(false);
          onChange(nextConfig);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface GeneratorControlsProps {
  channelId: string;
  playable: PlayableOfType<'generator'>;
}

function GeneratorControls({ channelId, playable }: GeneratorControlsProps) {
  const { t } = useTranslation('playables');
  const definition = findGeneratorDefinition(playable.config.generatorType);
  return definition ? (
    <View className="mb-2 border-b border-surface-raised pb-1">
      <ParameterSliders
        ownerId={playable.id}
        specs={definition.parameters}
        sliders={playable.config.params}
        onChange={(parameterName, spec, patch) =>
          updateGeneratorSlider(channelId, parameterName, spec, patch)
        }
      />
    </View>
  ) : (
    <StatusCard
      icon="help-circle-outline"
      title={t('generators.unknown.title')}
      hint={t('generators.unknown.hint')}
    />
  );
}

/** Edits the channel's playable while it plays. Draws nothing for other sources. */
export function PlayableControls({ channelId }: { channelId: string }) {
  const { t } = useTranslation('playables');
  const source = useChannelStore(
    state => findChannel(state, channelId)?.layer.source,
  );
  const loadId = useChannelStore(
    state => findChannel(state, channelId)?.layer.loadId,
  );
  if (source?.kind !== 'playable' || loadId === undefined) {
    return null;
  }

  const { playable } = source;
  switch (playable.type) {
    case 'generator':
      return <GeneratorControls channelId={channelId} playable={playable} />;
    case 'camera':
      return (
        <CameraControls
          loadId={loadId}
          position={playable.config.position}
          onChange={position =>
            updatePlayable(channelId, { ...playable, config: { position } })
          }
        />
      );
    case 'network':
      return (
        <NetworkControls
          key={loadId}
          loadId={loadId}
          config={playable.config}
          onChange={config =>
            updatePlayable(channelId, { ...playable, config })
          }
        />
      );
    case 'text':
      return (
        <EditRow
          key={loadId}
          icon="format-text"
          title={t('text.edit')}
          subtitle={t('text.editHint')}
          FormSheet={TextSheet}
          config={playable.config}
          onChange={config =>
            updatePlayable(channelId, { ...playable, config })
          }
        />
      );
    case 'countdown': {
      const { durationSec, endAction } = playable.config;
      return (
        <EditRow
          key={loadId}
          icon="timer-outline"
          title={t('countdown.edit')}
          subtitle={t(`countdown.summaries.${endAction}`, {
            duration: formatCountdown(durationSec, durationSec),
          })}
          right={
            <RoundButton
              icon="restart"
              label={t('countdown.restart')}
              onPress={() => restartChannel(channelId)}
            />
          }
          FormSheet={CountdownSheet}
          config={playable.config}
          onChange={config =>
            updatePlayable(channelId, { ...playable, config })
          }
        />
      );
    }
  }
}
