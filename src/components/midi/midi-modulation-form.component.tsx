import { useTranslation } from 'react-i18next';
import { Keyboard, Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { Icon } from '@/src/components/ui/icon.component';
import { ProgressBar } from '@/src/components/ui/progress-bar.component';
import { TABULAR_DIGITS } from '@/src/components/ui/text-styles';
import { useMidiLearn } from '@/src/hooks/useMidiLearn';
import {
  midiChannelSchema,
  midiDataByteSchema,
} from '@/src/schema/slider.schema';
import { LEARN_TIMEOUT_SEC } from '@/src/store/useMidiLearnStore';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import type { MidiModulation } from '@/src/types/slider.type';
import { MidiNumberField } from './midi-number-field.component';

interface MidiModulationFormProps {
  modulation: MidiModulation;
  onChange: (modulation: MidiModulation) => void;
}

function LearnCard({ modulation, onChange }: MidiModulationFormProps) {
  const { t } = useTranslation(['midi', 'common']);
  const { isListening, isTimedOut, remainingSec, toggleLearn } = useMidiLearn();
  const hasDevice = useMidiStatusStore(
    ({ devices, connectedPeers }) => devices.length + connectedPeers.length > 0,
  );

  function toggleControlLearn() {
    // A focused field would keep its typed text in place of the learned number.
    Keyboard.dismiss();
    toggleLearn({
      kind: 'controlChange',
      onLearn: ({ midiChannel, cc }) =>
        onChange({ source: 'midi', midiChannel, cc }),
    });
  }

  function getAppearance() {
    if (isListening) {
      return {
        icon: 'knob',
        color: 'tertiary',
        title: t('learn.controlListening'),
        hint: t('learn.remaining', { count: remainingSec }),
        buttonLabel: t('common:cancel'),
      } as const;
    }
    if (isTimedOut) {
      return {
        icon: 'timer-sand-complete',
        color: 'warning',
        title: t('learn.timedOut'),
        hint: t(hasDevice ? 'learn.timedOutHint' : 'learn.noDevices'),
        buttonLabel: t('learn.retry'),
      } as const;
    }
    return {
      icon: 'midi-port',
      color: 'secondary',
      title: t('control', { ...modulation }),
      hint: t(hasDevice ? 'learn.controlIdle' : 'learn.noDevices'),
      buttonLabel: t('learn.start'),
    } as const;
  }
  const { icon, color, title, hint, buttonLabel } = getAppearance();

  return (
    <View className="gap-2 rounded-xl bg-background p-3">
      <View className="min-h-14 flex-row items-center gap-3">
        <Icon name={icon} size={28} color={color} />
        <View accessible className="flex-1">
          <Text
            aria-live="polite"
            className="text-[15px] font-semibold text-typography"
          >
            {title}
          </Text>
          <Text
            className="text-[13px] leading-[18px] text-typography-muted"
            style={TABULAR_DIGITS}
          >
            {hint}
          </Text>
        </View>
        <Button
          variant={isListening ? 'muted' : 'primary'}
          label={buttonLabel}
          onPress={toggleControlLearn}
        />
      </View>
      {isListening && (
        <ProgressBar
          label={t('learn.progress')}
          progress={remainingSec / LEARN_TIMEOUT_SEC}
          color="tertiary"
        />
      )}
    </View>
  );
}

export function MidiModulationForm(props: MidiModulationFormProps) {
  const { modulation, onChange } = props;
  const { t } = useTranslation('midi');
  return (
    <View className="gap-3 py-1">
      <LearnCard {...props} />
      <View className="flex-row gap-3">
        <MidiNumberField
          label={t('learn.ccNumber')}
          schema={midiDataByteSchema}
          value={modulation.cc}
          onChange={cc => onChange({ ...modulation, cc })}
        />
        <MidiNumberField
          label={t('learn.channel')}
          schema={midiChannelSchema}
          value={modulation.midiChannel}
          onChange={midiChannel => onChange({ ...modulation, midiChannel })}
        />
      </View>
    </View>
  );
}
