import { Pressable, Text } from 'react-native';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { MAX_FONT_SCALE } from './text-styles';

export function SliderLabelText({ label }: { label: string }) {
  return (
    <Text
      numberOfLines={2}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="w-[76px] pr-1 text-[13px] text-typography-muted"
    >
      {label}
    </Text>
  );
}

interface SliderLabelProps {
  label: string;
  onDoubleTap: () => void;
}

/** Screen readers skip it: the track has the same label and a reset action. */
export function SliderLabel({ label, onDoubleTap }: SliderLabelProps) {
  const handleTap = useDoubleTap(onDoubleTap);
  return (
    <Pressable
      aria-hidden
      onPress={handleTap}
      className="min-h-11 justify-center active:opacity-60"
    >
      <SliderLabelText label={label} />
    </Pressable>
  );
}
