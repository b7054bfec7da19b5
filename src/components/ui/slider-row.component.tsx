import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { useSliderDrag } from '@/src/hooks/useSliderDrag';
import colors from '@/src/libs/theme/colors.json';
import {
  convertStepToValue,
  convertValueToStep,
  countSteps,
  formatSliderValue,
  nudgeValue,
} from '@/src/libs/track/slider-track';
import type { SliderSpec } from '@/src/types/slider.type';
import { SliderLabel } from './slider-label.component';
import { MAX_FONT_SCALE, TABULAR_DIGITS } from './text-styles';

const SLIDER_THUMB_SIZE = 20;

interface SliderRowProps {
  label: string;
  spec: SliderSpec;
  value: number;
  /** Throttled during a drag. The last value is always delivered. */
  onChange: (value: number) => void;
  /** Replaces the formatting that `spec.unit` selects. */
  formatValue?: (value: number) => string;
  /** A long press anywhere on the row. It restores the value from before the touch. */
  onLongPress?: () => void;
  right?: ReactNode;
}

export function SliderRow({
  label,
  spec,
  value,
  onChange,
  formatValue,
  onLongPress,
  right,
}: SliderRowProps) {
  const { t } = useTranslation();
  const drag = useSliderDrag(value, onChange);
  const valueText = formatValue?.(value) ?? formatSliderValue(value, spec.unit);
  const resetValue = () => onChange(spec.defaultValue);

  const longPressGesture = useLongPressGesture({
    enabled: onLongPress !== undefined,
    runOnJS: true,
    onActivate: () => {
      drag.cancelDrag();
      onLongPress?.();
    },
  });

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const { actionName } = event.nativeEvent;
    if (actionName === 'reset') {
      resetValue();
    } else {
      onChange(nudgeValue(value, actionName === 'increment' ? 1 : -1, spec));
    }
  }

  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View className="min-h-11 flex-row items-center">
        <SliderLabel label={label} onDoubleTap={resetValue} />
        <View
          accessible
          // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={[
            { name: 'increment' },
            { name: 'decrement' },
            { name: 'reset', label: t('reset') },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          className="flex-1"
        >
          <View
            aria-hidden
            onTouchCancel={drag.endDrag}
            className="h-11 justify-center"
          >
            <Slider
              key={drag.cancelCount}
              step={1}
              maximumValue={countSteps(spec)}
              value={convertValueToStep(drag.thumbValue, spec)}
              onSlidingStart={drag.startDrag}
              onValueChange={step =>
                drag.updateDrag(convertStepToValue(step, spec))
              }
              onSlidingComplete={drag.endDrag}
              tapToSeek
              thumbSize={SLIDER_THUMB_SIZE}
              thumbTintColor={colors.typography}
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.track}
              style={{ height: 44 }}
            />
          </View>
        </View>
        <Text
          aria-hidden
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`text-right text-[13px] font-semibold text-typography ${formatValue ? 'w-16' : 'w-12'}`}
          style={TABULAR_DIGITS}
        >
          {valueText}
        </Text>
        {right}
      </View>
    </GestureDetector>
  );
}
