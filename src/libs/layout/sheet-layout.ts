import type { Size } from '@/src/types/common.type';

const MAX_SHEET_WIDTH = 560;
const MAX_SHEET_HEIGHT = 720;
const TOP_MARGIN = 12;

export interface Insets {
  top: number;
  left: number;
  right: number;
}

/** A region in window coordinates that reaches the bottom of the window. */
export interface SheetDock {
  top: number;
  left: number;
  width: number;
}

interface SheetLayout {
  left: number;
  width: number;
  maxHeight: number;
  /** The region that is dimmed behind the sheet. */
  scrim: SheetDock & { bottom: number };
}

/** A sheet and its scrim stay inside `dock`. Without one, the sheet is centred and the whole window is dimmed. */
export function computeSheetLayout(
  windowSize: Size,
  insets: Insets,
  dock: SheetDock | null,
): SheetLayout {
  if (dock) {
    return {
      left: dock.left,
      width: dock.width,
      maxHeight: windowSize.height - dock.top,
      scrim: { ...dock, bottom: 0 },
    };
  }
  const safeWidth = windowSize.width - insets.left - insets.right;
  const width = Math.min(safeWidth, MAX_SHEET_WIDTH);
  return {
    left: insets.left + (safeWidth - width) / 2,
    width,
    maxHeight: Math.min(
      windowSize.height - insets.top - TOP_MARGIN,
      MAX_SHEET_HEIGHT,
    ),
    scrim: { top: 0, left: 0, width: windowSize.width, bottom: 0 },
  };
}
