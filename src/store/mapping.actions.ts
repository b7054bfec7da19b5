import { t } from 'i18next';
import { createLetterboxMapping } from '@/src/libs/mapping/letterbox';
import { moveCorner, offsetPosition } from '@/src/libs/mapping/quad';
import type { Point } from '@/src/types/common.type';
import type { CornerIndex, MappingQuad } from '@/src/types/mapping.type';
import type { IdentifiedDisplay } from '@/src/types/output.type';
import { showNotice } from './useNoticeStore';
import { useOutputStore } from './useOutputStore';

function getMapping(outputId: string): MappingQuad {
  return useOutputStore.getState().mappings[outputId];
}

function updateMapping(outputId: string, patch: Partial<MappingQuad>): void {
  useOutputStore.setState(({ mappings }) => ({
    mappings: { ...mappings, [outputId]: { ...mappings[outputId], ...patch } },
  }));
}

/** Returns false, and changes nothing, if the mapping is locked. */
function editMapping(outputId: string, patch: Partial<MappingQuad>): boolean {
  if (getMapping(outputId).isLocked) {
    return false;
  }
  updateMapping(outputId, patch);
  return true;
}

/** `position` is in fractions of the display. Returns false if the lock or convexity rejects it. */
export function setCornerPosition(
  outputId: string,
  cornerIndex: CornerIndex,
  position: Point,
): boolean {
  const corners = moveCorner(
    getMapping(outputId).corners,
    cornerIndex,
    position,
  );
  return corners !== null && editMapping(outputId, { corners });
}

/** Like `setCornerPosition`, with an offset in display pixels. */
export function nudgeCorner(
  { outputId, nativeSize }: IdentifiedDisplay,
  cornerIndex: CornerIndex,
  offsetPx: Point,
): boolean {
  const corner = getMapping(outputId).corners[cornerIndex];
  return setCornerPosition(
    outputId,
    cornerIndex,
    offsetPosition(corner, offsetPx, nativeSize),
  );
}

export function setFlip(
  outputId: string,
  flipName: 'isFlippedHorizontally' | 'isFlippedVertically',
  isFlipped: boolean,
): void {
  editMapping(outputId, { [flipName]: isFlipped });
}

export function setMappingLocked(outputId: string, isLocked: boolean): void {
  updateMapping(outputId, { isLocked });
}

/** Keeps the flips, which follow from how the projector is mounted. Offers an undo. */
export function resetCorners({
  outputId,
  nativeSize,
}: IdentifiedDisplay): void {
  const previousCorners = getMapping(outputId).corners;
  const { corners } = createLetterboxMapping(outputId, nativeSize);
  if (editMapping(outputId, { corners })) {
    showNotice({
      tone: 'info',
      message: t('output:mapping.resetDone'),
      action: {
        label: t('common:undo'),
        onPress: () => updateMapping(outputId, { corners: previousCorners }),
      },
    });
  }
}
