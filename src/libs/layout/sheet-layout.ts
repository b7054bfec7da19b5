import type { Size } from '@/src/types/common.type';

const MAX_SHEET_WIDTH = 560;
const MAX_SHEET_HEIGHT = 720;
const TOP_MARGIN = 12;

export interface Insets {
  top: number;
  left: number;
  right: number;
}

/** A region in window coordinates. */
export interface SheetDock {
  top: number;
  left: number;
  width: number;
  /** The distance from the bottom of the window. */
  bottom: number;
}

interface SheetLayout {
  left: number;
  width: number;
  bottom: number;
  maxHeight: number;
  /** The region that is dimmed behind the sheet. */
  scrim: SheetDock;
  /** The region in which a tap dismisses the sheet. Controls outside it stay usable. */
  backdrop: SheetDock;
}

/** A sheet and its scrim stay inside `dock`. Without one, the sheet is centred and the whole window is dimmed. */
export function computeSheetLayout(
  windowSize: Size,
  insets: Insets,
  dock: SheetDock | null,
): SheetLayout {
  const wholeWindow = { top: 0, left: 0, width: windowSize.width, bottom: 0 };
  if (dock) {
    const { top, left, width, bottom } = dock;
    const maxHeight = windowSize.height - top - bottom;
    // A sheet beside the stage leaves blackout, tap tempo and record in view.
    const backdrop = left > 0 ? dock : wholeWindow;
    return { left, width, bottom, maxHeight, scrim: dock, backdrop };
  }
  const safeWidth = windowSize.width - insets.left - insets.right;
  const width = Math.min(safeWidth, MAX_SHEET_WIDTH);
  return {
    left: insets.left + (safeWidth - width) / 2,
    width,
    bottom: 0,
    maxHeight: Math.min(
      windowSize.height - insets.top - TOP_MARGIN,
      MAX_SHEET_HEIGHT,
    ),
    scrim: wholeWindow,
    backdrop: wholeWindow,
  };
}
