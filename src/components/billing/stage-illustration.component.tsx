import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import colors from '@/src/libs/theme/colors.json';

const PALETTE = [colors.error, colors.warning, colors.tertiary, colors.primary];
const SCREEN = { x: 112, y: 26, width: 136, height: 76 };
const SEGMENT_COUNT = 12;
const SEGMENT_PITCH = SCREEN.width / SEGMENT_COUNT;
const WAVE_OFFSETS = [14, 34, 54];
/** Each par hangs at `x` and points at `floorX`. */
const PARS = [
  { x: 30, floorX: 52 },
  { x: 78, floorX: 92 },
  { x: 282, floorX: 268 },
  { x: 330, floorX: 308 },
];

function ParLight({ parIndex }: { parIndex: number }) {
  const { x, floorX } = PARS[parIndex];
  const color = PALETTE[parIndex];
  return (
    <G>
      <Defs>
        <LinearGradient id={`beam${parIndex}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.85} />
          <Stop offset="1" stopColor={color} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${x - 4} 20H${x + 4}L${floorX + 30} 124H${floorX - 30}Z`}
        fill={`url(#beam${parIndex})`}
      />
      <Ellipse cx={floorX} cy={124} rx={30} ry={5} fill={color} opacity={0.3} />
      <Circle cx={x} cy={18} r={8} fill={colors.track} />
      <Circle cx={x} cy={19} r={5} fill={color} />
    </G>
  );
}

/** A screen with an LED bar below it and pars beside it, all in the screen's colors. */
export function StageIllustration() {
  const { t } = useTranslation('billing');
  return (
    <View
      accessible
      role="img"
      aria-label={t('upsell.illustration')}
      className="h-[136px] overflow-hidden rounded-xl bg-background"
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 136">
        <Defs>
          <LinearGradient id="picture" x1="0" y1="0" x2="1" y2="0">
            {PALETTE.map((color, index) => (
              <Stop
                key={color}
                offset={index / (PALETTE.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          x={12}
          y={9}
          width={336}
          height={4}
          rx={2}
          fill={colors['surface-raised']}
        />
        {PARS.map(({ x }, parIndex) => (
          <ParLight key={x} parIndex={parIndex} />
        ))}
        <Rect {...SCREEN} rx={4} fill="url(#picture)" />
        {WAVE_OFFSETS.map(offset => (
          <Path
            key={offset}
            d={`M${SCREEN.x - 1} ${SCREEN.y + offset + 4}q17.25 -14 34.5 0t34.5 0t34.5 0t34.5 0`}
            stroke={colors.background}
            strokeWidth={6}
            fill="none"
          />
        ))}
        <Rect
          x={SCREEN.x}
          y={111}
          width={SCREEN.width}
          height={9}
          fill="url(#picture)"
        />
        {Array.from({ length: SEGMENT_COUNT + 1 }, (_, gapIndex) => (
          <Rect
            key={gapIndex}
            x={SCREEN.x + gapIndex * SEGMENT_PITCH - 1}
            y={110}
            width={2}
            height={11}
            fill={colors.background}
          />
        ))}
      </Svg>
    </View>
  );
}
