import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import colors from '@/src/libs/theme/colors.json';
import type { Size } from '@/src/types/common.type';
import type { CornerIndex, Quad } from '@/src/types/mapping.type';
import { MappingGrid } from './mapping-grid.component';

const DIAMETER = 88;
const ZOOM = 2.5;
const EDGE_INSET = 4;

interface CornerMagnifierProps {
  /** In the units of `stageSize`. */
  quad: Quad;
  cornerIndex: CornerIndex;
  stageSize: Size;
  outlineColor: string;
}

/** Shows the corner that the finger covers, on the other side of the stage. */
export function CornerMagnifier({
  quad,
  cornerIndex,
  stageSize,
  outlineColor,
}: CornerMagnifierProps) {
  const { x, y } = quad[cornerIndex];
  const visibleSide = DIAMETER / ZOOM;
  const side =
    x > stageSize.width / 2 ? { left: EDGE_INSET } : { right: EDGE_INSET };
  return (
    <View
      testID="corner-magnifier"
      className="absolute overflow-hidden rounded-full border-2 border-typography bg-surface-raised"
      style={{ top: EDGE_INSET, ...side }}
    >
      <Svg
        width={DIAMETER}
        height={DIAMETER}
        viewBox={`${x - visibleSide / 2} ${y - visibleSide / 2} ${visibleSide} ${visibleSide}`}
      >
        <Rect {...stageSize} fill={colors.black} />
        <MappingGrid
          quad={quad}
          outlineColor={outlineColor}
          lineWidth={1 / ZOOM}
        />
        <Circle cx={x} cy={y} r={3.5 / ZOOM} fill={outlineColor} />
      </Svg>
    </View>
  );
}
