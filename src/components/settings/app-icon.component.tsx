import Svg, { Polygon, Rect } from 'react-native-svg';
import colors from '@/src/libs/theme/colors.json';

export function AppIcon() {
  return (
    <Svg aria-hidden width={80} height={80} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={colors.surface} />
      <Polygon
        points="20,80 38,28 80,20 76,66"
        fill={colors.primary}
        fillOpacity={0.3}
      />
      <Polygon points="38,28 80,20 76,66 42,58" fill={colors.primary} />
    </Svg>
  );
}
