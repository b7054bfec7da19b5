import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { LiveText } from '@/src/components/ui/live-text.component';
import { SliderLabelText } from '@/src/components/ui/slider-label.component';
import { useEngine } from '@/src/hooks/useEngine';
import colors from '@/src/libs/theme/colors.json';
import {
  convertValueToPosition,
  formatSliderValue,
} from '@/src/libs/track/slider-track';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';

interface ModulatedSliderRowProps {
  sliderKey: string;
  label: string;
  spec: SliderSpec;
  slider: SliderRef;
  onPress: () => void;
  right: ReactNode;
}

/** Shows the modulation range as a band and the live value as a marker, with no React render per frame. */
export function ModulatedSliderRow({
  sliderKey,
  label,
  spec,
  slider,
  onPress,
  right,
}: ModulatedSliderRowProps) {
  const { t } = useTranslation();
  const { modulatedValues } = useEngine();
  const restingValue = slider.value;
  const liveValue = useDerivedValue(
    () => modulatedValues.get()[sliderKey] ?? restingValue,
  );
  const valueText = useDerivedValue(() =>
    formatSliderValue(liveValue.get(), spec.unit),
  );
  // The marker's layer is as wide as the track, so a percentage translation is a track position.
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${convertValueToPosition(liveValue.get(), spec) * 100}%` },
    ],
  }));
  const [bandStart, bandEnd] = [slider.min, slider.max]
    .map(value => convertValueToPosition(value, spec) * 100)
    .sort((first, second) => first - second);

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={t('modulatedRange', {
          label,
          min: formatSliderValue(slider.min, spec.unit),
          max: formatSliderValue(slider.max, spec.unit),
        })}
        onPress={onPress}
        onLongPress={onPress}
        className="min-h-11 flex-1 flex-row items-center active:opacity-70"
      >
        <SliderLabelText label={label} />
        <View className="h-5 flex-1 justify-center overflow-hidden">
          <View className="h-1 rounded-full bg-track" />
          <View
            className="absolute h-3 rounded-full bg-tertiary/30"
            style={{ left: `${bandStart}%`, right: `${100 - bandEnd}%` }}
          />
          <Animated.View style={[styles.markerLayer, markerStyle]}>
            <View className="h-5 w-1 rounded-full bg-tertiary" />
          </Animated.View>
        </View>
        <LiveText
          text={valueText}
          label={t('liveValue', { label })}
          style={styles.value}
        />
      </Pressable>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  markerLayer: { position: 'absolute', left: 0, right: 4 },
  value: {
    width: 48,
    textAlign: 'right',
    fontSize: 13,
    fontWeight: '600',
    color: colors.tertiary,
  },
});
