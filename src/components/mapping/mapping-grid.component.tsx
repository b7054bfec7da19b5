import { G, Line, Polygon } from 'react-native-svg';
import { computeGridLines } from '@/src/libs/mapping/grid';
import colors from '@/src/libs/theme/colors.json';
import type { Quad } from '@/src/types/mapping.type';

interface MappingGridProps {
  /** In the units of the enclosing `<Svg>`. */
  quad: Quad;
  outlineColor: string;
  lineWidth?: number;
}

export function MappingGrid({
  quad,
  outlineColor,
  lineWidth = 1,
}: MappingGridProps) {
  return (
    <G strokeWidth={lineWidth}>
      {computeGridLines(quad).map(({ start, end }, lineIndex) => (
        <Line
          key={lineIndex}
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={colors.typography}
          strokeOpacity={0.5}
        />
      ))}
      <Polygon
        points={quad.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={outlineColor}
        strokeWidth={lineWidth * 1.5}
      />
    </G>
  );
}
