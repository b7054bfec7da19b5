import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { NoteLearnRow } from '@/src/components/midi/note-learn-row.component';
import { MicrophoneNotice } from '@/src/components/tempo/microphone-notice.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { Switch } from '@/src/components/ui/switch.component';
import { findEffectDefinition } from '@/src/engine/effects/catalog';
import { getEffectName } from '@/src/libs/effect/effect-names';
import {
  deleteEffect,
  moveEffect,
  toggleEffectBypass,
  updateEffectSlider,
} from '@/src/store/effect.actions';
import type { Effect } from '@/src/types/effect.type';
import { ParameterSliders } from './parameter-sliders.component';

interface EffectSheetProps {
  effect: Effect;
  effectIndex: number;
  effectCount: number;
  onClose: () => void;
}

/** The parameters and actions of one effect of the chain. */
export function EffectSheet({
  effect,
  effectIndex,
  effectCount,
  onClose,
}: EffectSheetProps) {
  const { t } = useTranslation('effects');
  const definition = findEffectDefinition(effect.type);
  const name = getEffectName(effect.type);

  const footer = (
    <View className="-mr-2 flex-row items-center">
      <Text className="flex-1 text-[13px] text-typography-muted">
        {t('sheet.position', { position: effectIndex + 1, total: effectCount })}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t('chain.moveEarlier')}
        isDisabled={effectIndex === 0}
        onPress={() => moveEffect(effect.id, effectIndex - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('chain.moveLater')}
        isDisabled={effectIndex === effectCount - 1}
        onPress={() => moveEffect(effect.id, effectIndex + 1)}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('sheet.delete', { name })}
        onPress={() => {
          onClose();
          deleteEffect(effect);
        }}
      />
    </View>
  );

  return (
    <Sheet
      title={name}
      headerRight={
        definition && (
          <Switch
            label={t('chain.enable', { name })}
            value={!effect.bypass}
            onChange={() => toggleEffectBypass(effect.id)}
          />
        )
      }
      footer={footer}
      onClose={onClose}
    >
      {definition ? (
        <>
          {effect.category === 'audio' && <MicrophoneNotice />}
          <ParameterSliders
            ownerId={effect.id}
            specs={definition.parameters}
            sliders={effect.params}
            onChange={(parameterName, spec, patch) =>
              updateEffectSlider(effect.id, parameterName, spec, patch)
            }
          />
          {effect.type === 'strobe' && (
            <StatusCard
              icon="flash-alert"
              title={t('sheet.strobe.title')}
              hint={t('sheet.strobe.hint')}
              className="my-2"
            />
          )}
          <NoteLearnRow
            action={{ kind: 'bypassEffect', effectId: effect.id }}
            title={t('sheet.bypassNote')}
          />
        </>
      ) : (
        <StatusCard
          icon="help-circle-outline"
          title={t('unknown.title')}
          hint={t('unknown.hint')}
        />
      )}
    </Sheet>
  );
}
