import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { offsetPosition } from '@/src/libs/mapping/quad';
import colors from '@/src/libs/theme/colors.json';
import { setCornerPosition } from '@/src/store/mapping.actions';
import { setActiveCorner } from '@/src/store/useOutputStore';
import type { Size } from '@/src/types/common.type';
import {
  CORNER_NAMES,
  type CornerIndex,
  type MappingQuad,
} from '@/src/types/mapping.type';
import { DIRECTIONS } from './directions';

export const HANDLE_TOUCH_RADIUS = 26;
const HANDLE_RADIUS = 13;
/** A screen reader action moves the corner by 1% of the display. */
const ACTION_STEP_COUNTS = { width: 100, height: 100 };

export type DragState = 'idle' | 'dragging' | 'rejected';

interface CornerHandleProps {
  mapping: MappingQuad;
  cornerIndex: CornerIndex;
  /** The parent extends `HANDLE_TOUCH_RADIUS` past the stage on each side. */
  stageSize: Size;
  isActive: boolean;
  activeColor: string;
  onDragStateChange: (dragState: DragState) => void;
}

export function CornerHandle({
  mapping,
  cornerIndex,
  stageSize,
  isActive,
  activeColor,
  onDragStateChange,
}: CornerHandleProps) {
  const { t } = useTranslation('output');
  const { outputId, isLocked } = mapping;
  const corner = mapping.corners[cornerIndex];
  const dragStartRef = useRef({ corner, touch: { x: 0, y: 0 } });

  // The corner follows the finger's movement, not its position, so a touch never makes it jump.
  const gesture = usePanGesture({
    enabled: !isLocked,
    runOnJS: true,
    // Activates before the page can start to scroll.
    minDistance: 1,
    // The gesture's own translation omits the movement before it activates.
    onBegin: ({ absoluteX, absoluteY }) => {
      dragStartRef.current = { corner, touch: { x: absoluteX, y: absoluteY } };
      setActiveCorner(cornerIndex);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const start = dragStartRef.current;
      const offset = {
        x: absoluteX - start.touch.x,
        y: absoluteY - start.touch.y,
      };
      const position = offsetPosition(start.corner, offset, stageSize);
      const isAccepted = setCornerPosition(outputId, cornerIndex, position);
      onDragStateChange(isAccepted ? 'dragging' : 'rejected');
    },
    onFinalize: () => onDragStateChange('idle'),
  });

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    setActiveCorner(cornerIndex);
    const direction = DIRECTIONS.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (direction) {
      setCornerPosition(
        outputId,
        cornerIndex,
        offsetPosition(corner, direction, ACTION_STEP_COUNTS),
      );
    }
  }

  const isHighlighted = isActive && !isLocked;
  const restingColor = isLocked ? colors.track : colors.primary;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="radio"
        aria-label={t('mapping.handle', {
          corner: t(`corner.${CORNER_NAMES[cornerIndex]}`),
        })}
        aria-checked={isActive}
        aria-disabled={isLocked}
        accessibilityActions={[
          { name: 'activate' },
          ...DIRECTIONS.map(({ name }) => ({ name, label: t(`move.${name}`) })),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={{
          position: 'absolute',
          left: corner.x * stageSize.width,
          top: corner.y * stageSize.height,
        }}
      >
        <Svg width={HANDLE_TOUCH_RADIUS * 2} height={HANDLE_TOUCH_RADIUS * 2}>
          <Circle
            cx={HANDLE_TOUCH_RADIUS}
            cy={HANDLE_TOUCH_RADIUS}
            r={HANDLE_RADIUS}
            fill={isHighlighted ? activeColor : colors.surface}
            fillOpacity={0.85}
            stroke={isHighlighted ? colors.typography : restingColor}
            strokeWidth={2}
          />
          <Circle
            cx={HANDLE_TOUCH_RADIUS}
            cy={HANDLE_TOUCH_RADIUS}
            r={2}
            fill={isHighlighted ? colors.typography : restingColor}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
