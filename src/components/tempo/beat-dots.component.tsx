import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { useEngine } from '@/src/hooks/useEngine';
import { wrap } from '@/src/libs/math/wrap';
import { BEATS_PER_BAR } from '@/src/libs/tempo/beat-clock';
import colors from '@/src/libs/theme/colors.json';

const BEAT_INDICES = Array.from({ length: BEATS_PER_BAR }, (_, index) => index);

interface BeatDotProps {
  index: number;
  size: number;
  currentIndex: DerivedValue<number>;
}

function BeatDot({ index, size, currentIndex }: BeatDotProps) {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor:
      currentIndex.get() === index ? colors.tertiary : colors.track,
  }));
  return (
    <Animated.View
      testID={`beat-dot-${index + 1}`}
      style={[{ width: size, height: size, borderRadius: size }, colorStyle]}
    />
  );
}

/** Lights the current beat of the bar, with no React render. */
export function BeatDots({ dotSize }: { dotSize: number }) {
  const { beatPosition } = useEngine();
  const currentIndex = useDerivedValue(() =>
    Math.floor(wrap(beatPosition.get(), BEATS_PER_BAR)),
  );
  return (
    <View aria-hidden className="flex-row" style={{ gap: dotSize / 2 }}>
      {BEAT_INDICES.map(index => (
        <BeatDot
          key={index}
          index={index}
          size={dotSize}
          currentIndex={currentIndex}
        />
      ))}
    </View>
  );
}
