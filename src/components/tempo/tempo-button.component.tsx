import { useRef } from 'react';
import { Pressable, Text } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon.component';
import {
  MAX_FONT_SCALE,
  TABULAR_DIGITS,
} from '@/src/components/ui/text-styles';
import { useServices } from '@/src/hooks/useServices';

interface TempoButtonProps {
  label: string;
  accessibilityLabel: string;
  icon?: IconName;
  isDisabled?: boolean;
  isWide?: boolean;
  /** Called on release, so a scroll cancels it, with the time of the touch-down. */
  onPress: (timeMs: number) => void;
}

export function TempoButton({
  label,
  accessibilityLabel,
  icon,
  isDisabled = false,
  isWide = false,
  onPress,
}: TempoButtonProps) {
  const { clock, haptics } = useServices();
  const touchTimeMs = useRef<number>(undefined);

  function handlePress() {
    // A screen reader presses without a touch.
    onPress(touchTimeMs.current ?? clock.getTimeMs());
    touchTimeMs.current = undefined;
    haptics.playFeedback('tap');
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPressIn={() => (touchTimeMs.current = clock.getTimeMs())}
      onPress={handlePress}
      className={`h-11 flex-row items-center justify-center gap-1.5 rounded-lg bg-surface-raised active:bg-track ${isWide ? 'flex-[3]' : 'flex-[2]'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={16} color="secondary" />}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-sm font-semibold text-typography"
        style={TABULAR_DIGITS}
      >
        {label}
      </Text>
    </Pressable>
  );
}
