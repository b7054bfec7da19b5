import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { fitSize } from '@/src/libs/mapping/letterbox';
import { scaleQuad } from '@/src/libs/mapping/quad';
import colors from '@/src/libs/theme/colors.json';
import { useOutputStore } from '@/src/store/useOutputStore';
import type { Size } from '@/src/types/common.type';
import { CORNER_INDICES, type MappingQuad } from '@/src/types/mapping.type';
import type { IdentifiedDisplay } from '@/src/types/output.type';
import {
  CornerHandle,
  HANDLE_TOUCH_RADIUS,
  type DragState,
} from './corner-handle.component';
import { CornerMagnifier } from './corner-magnifier.component';
import { MappingGrid } from './mapping-grid.component';
import { NudgeControls } from './nudge-controls.component';
import { WarpPreview } from './warp-preview.component';

/** Keeps the handles clear of Android's back gesture at the edges of the screen. */
const SIDE_MARGIN = 10;

interface MappingEditorProps {
  display: IdentifiedDisplay;
  mapping: MappingQuad;
  /** The limit of the area that holds the stage and its handles. */
  maxSize: Size;
}

/** The stage is a scale model of the display, with the live mix inside the quad. */
export function MappingEditor({
  display,
  mapping,
  maxSize,
}: MappingEditorProps) {
  const { t } = useTranslation('output');
  const activeCornerIndex = useOutputStore(state => state.activeCornerIndex);
  const [dragState, setDragState] = useState<DragState>('idle');
  const stageSize = fitSize(display.nativeSize, {
    width: maxSize.width - 2 * (HANDLE_TOUCH_RADIUS + SIDE_MARGIN),
    height: maxSize.height - 2 * HANDLE_TOUCH_RADIUS,
  });
  const quad = scaleQuad(mapping.corners, stageSize);
  const isRejected = dragState === 'rejected';
  const accentColor = isRejected ? colors.error : colors.primary;
  const restingHint = t(
    mapping.isLocked ? 'mapping.lockedHint' : 'mapping.hint',
  );

  return (
    <View className="items-center">
      <View style={{ padding: HANDLE_TOUCH_RADIUS }}>
        <View
          aria-hidden
          testID="mapping-stage"
          className="bg-black"
          style={stageSize}
        >
          <WarpPreview mapping={mapping} />
          <Svg {...stageSize} style={StyleSheet.absoluteFill}>
            <Rect
              {...stageSize}
              fill="none"
              stroke={colors.track}
              strokeWidth={2}
            />
            <MappingGrid quad={quad} outlineColor={accentColor} />
          </Svg>
        </View>
        {CORNER_INDICES.map(cornerIndex => (
          <CornerHandle
            key={cornerIndex}
            mapping={mapping}
            cornerIndex={cornerIndex}
            stageSize={stageSize}
            isActive={cornerIndex === activeCornerIndex}
            activeColor={accentColor}
            onDragStateChange={setDragState}
          />
        ))}
        {dragState !== 'idle' && (
          <CornerMagnifier
            quad={quad}
            cornerIndex={activeCornerIndex}
            stageSize={stageSize}
            outlineColor={accentColor}
          />
        )}
      </View>
      <NudgeControls display={display} mapping={mapping} />
      <Text
        aria-live="polite"
        className={`px-3 py-3 text-center text-xs ${isRejected ? 'text-warning' : 'text-typography-muted'}`}
      >
        {isRejected ? t('mapping.rejected') : restingHint}
      </Text>
    </View>
  );
}
