import { clamp } from '@/src/libs/math/clamp';
import type { Size } from '@/src/types/common.type';
import type { Insets, SheetDock } from './sheet-layout';

export const PAGE_MARGIN = 12;
export const STAGE_GAP = 8;
export const TILE_GAP = 6;
export const ADD_TILE_WIDTH = 44;

const ASPECT_RATIO = 16 / 9;
const TILE_CAPTION_HEIGHT = 24;
const TRANSPORT_HEIGHT = 44;
const LAUNCHER_STRIP_HEIGHT = 130;
const MIN_SIDE_PANEL_WIDTH = 296;
const MIN_SIDE_STAGE_WIDTH = 330;
const SIDE_PANEL_FRACTION = 0.4;
/** The panel's header and footer, and three or seven rows of controls. */
const MIN_BOTTOM_PANEL_HEIGHTS = { phone: 236, tablet: 412 };
const MIN_TILE_WIDTH = 76;
const MAX_TILE_WIDTH = 160;
const MIN_PREVIEW_HEIGHT = 90;

export interface ScreenMetrics extends Size {
  insets: Insets;
  /** Includes the bottom inset. */
  tabBarHeight: number;
  isLandscape: boolean;
  isTablet: boolean;
}

/** The stage is the column of the channel strip, the master preview and the transport row. */
export interface PerformanceLayout {
  stageWidth: number;
  tileSize: Size;
  previewSize: Size;
  sheetDock: SheetDock;
}

function computeTileSize(
  stageWidth: number,
  { isLandscape, isTablet }: ScreenMetrics,
): Size {
  const visibleCount = isLandscape || isTablet ? 4 : 3;
  const fittedWidth = (stageWidth - ADD_TILE_WIDTH) / visibleCount - TILE_GAP;
  // A phone in landscape gives its height to the master preview.
  const maxWidth = isLandscape && !isTablet ? MIN_TILE_WIDTH : MAX_TILE_WIDTH;
  const width = Math.floor(clamp(fittedWidth, MIN_TILE_WIDTH, maxWidth));
  return { width, height: width / ASPECT_RATIO + TILE_CAPTION_HEIGHT };
}

export function computePerformanceLayout(
  screen: ScreenMetrics,
): PerformanceLayout {
  const { width, height, insets, tabBarHeight, isLandscape, isTablet } = screen;
  const contentWidth = width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const sidePanelWidth = Math.max(
    MIN_SIDE_PANEL_WIDTH,
    contentWidth * SIDE_PANEL_FRACTION,
  );
  const maxStageWidth = isLandscape
    ? contentWidth - sidePanelWidth - PAGE_MARGIN
    : contentWidth;

  const tileSize = computeTileSize(maxStageWidth, screen);
  const previewTop = insets.top + tileSize.height + 2 * STAGE_GAP;
  const bottomPanelHeight =
    MIN_BOTTOM_PANEL_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  const reservedHeight =
    TRANSPORT_HEIGHT +
    2 * STAGE_GAP +
    (isTablet ? LAUNCHER_STRIP_HEIGHT : 0) +
    (isLandscape ? 0 : bottomPanelHeight);
  const maxPreviewHeight = Math.max(
    MIN_PREVIEW_HEIGHT,
    height - tabBarHeight - previewTop - reservedHeight,
  );
  const previewWidth = Math.min(maxStageWidth, maxPreviewHeight * ASPECT_RATIO);
  const previewSize = {
    width: Math.round(previewWidth),
    height: Math.round(previewWidth / ASPECT_RATIO),
  };

  if (!isLandscape) {
    const top = previewTop + previewSize.height + STAGE_GAP;
    const sheetDock = { top, left: 0, width, bottom: 0 };
    return { stageWidth: contentWidth, tileSize, previewSize, sheetDock };
  }
  const stageWidth = Math.max(
    previewSize.width,
    Math.min(MIN_SIDE_STAGE_WIDTH, maxStageWidth),
  );
  const sheetDock = {
    top: insets.top + STAGE_GAP,
    left: insets.left + stageWidth + 2 * PAGE_MARGIN,
    width: contentWidth - stageWidth - PAGE_MARGIN,
    // A phone is too short to leave the tab bar uncovered.
    bottom: isTablet ? tabBarHeight + STAGE_GAP : 0,
  };
  return { stageWidth, tileSize, previewSize, sheetDock };
}
