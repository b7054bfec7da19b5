import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import colors from '@/src/libs/theme/colors.json';
import type { Point } from '@/src/types/common.type';
import { PLOT_HEIGHT } from './plot-geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MARKER_SIZE = 10;

interface PlotLineProps {
  width: number;
  path: DerivedValue<string>;
  marker: DerivedValue<Point>;
}

/** A curve and a marker that move on the UI runtime. */
export function PlotLine({ width, path, marker }: PlotLineProps) {
  const pathProps = useAnimatedProps(() => ({ d: path.get() }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: marker.get().x }, { translateY: marker.get().y }],
  }));
  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <AnimatedPath
          animatedProps={pathProps}
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View style={[styles.marker, markerStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.typography,
  },
});
