import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import colors from '@/src/libs/theme/colors.json';

const CORNERS = [
  [45, 41],
  [76, 33],
  [79, 64],
  [50, 61],
];

/** The launcher icon, in the coordinates of Android's `beamdeck_mark.xml`. */
export function AppIcon() {
  return (
    <Svg aria-hidden width={88} height={88} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={16}
        fill={colors.surface}
      />
      <Polygon
        points="32,73 45,41 50,61"
        fill={colors.primary}
        fillOpacity={0.42}
      />
      <Polygon
        points="32,73 50,61 79,64"
        fill={colors.primary}
        fillOpacity={0.24}
      />
      <Polygon points={CORNERS.join(' ')} fill={colors.primary} />
      {CORNERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2.3} fill={colors.tertiary} />
      ))}
      <Circle cx={32} cy={73} r={3.6} fill={colors.typography} />
    </Svg>
  );
}
