import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import { useServices } from '@/src/hooks/useServices';
import type {
  Modulation,
  SliderRef,
  SliderSpec,
} from '@/src/types/slider.type';
import { ModulatedSliderRow } from './modulated-slider-row.component';
import { ModulationSheet } from './modulation-sheet.component';

const SOURCE_ICONS: Record<Modulation['source'], IconName> = {
  midi: 'midi-port',
  lfo: 'sine-wave',
  audio: 'microphone',
  motion: 'rotate-orbit',
};

interface AnimatableSliderProps {
  /** From `buildSliderKey`. */
  sliderKey: string;
  label: string;
  spec: SliderSpec;
  slider: SliderRef;
  onChange: (patch: Partial<SliderRef>) => void;
}

export function AnimatableSlider(props: AnimatableSliderProps) {
  const { sliderKey, label, spec, slider, onChange } = props;
  const { modulation } = slider;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    haptics.playFeedback('tap');
    setIsSheetOpen(true);
  }

  const badge = (
    <Pressable
      role="button"
      aria-label={t('modulateSlider', { label })}
      onPress={openSheet}
      className="-mr-2 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-lg ${modulation ? 'bg-tertiary/15' : 'opacity-70'}`}
      >
        <Icon
          name={SOURCE_ICONS[modulation?.source ?? 'lfo']}
          size={17}
          color={modulation ? 'tertiary' : 'typography-muted'}
        />
      </View>
    </Pressable>
  );

  return (
    <>
      {modulation ? (
        <ModulatedSliderRow
          sliderKey={sliderKey}
          label={label}
          spec={spec}
          slider={slider}
          onPress={openSheet}
          right={badge}
        />
      ) : (
        <SliderRow
          label={label}
          spec={spec}
          value={slider.value}
          onChange={value => onChange({ value })}
          onLongPress={openSheet}
          right={badge}
        />
      )}
      {isSheetOpen && (
        <ModulationSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
