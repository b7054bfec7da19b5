import { assert, boolean, integer, property, record } from 'fast-check';
import {
  computePerformanceLayout,
  PAGE_MARGIN,
  STAGE_GAP,
  type ScreenMetrics,
} from './performance-layout';

const screenArbitrary = record({
  shortSide: integer({ min: 320, max: 1032 }),
  extraLength: integer({ min: 248, max: 520 }),
  isLandscape: boolean(),
}).map(({ shortSide, extraLength, isLandscape }): ScreenMetrics => ({
  width: isLandscape ? shortSide + extraLength : shortSide,
  height: isLandscape ? shortSide : shortSide + extraLength,
  insets: { top: 20, left: 0, right: 0 },
  tabBarHeight: 52,
  isLandscape,
  isTablet: shortSide >= 600,
}));

it('docks sheets clear of the master preview on every screen', () => {
  assert(
    property(screenArbitrary, screen => {
      const { sheetDock, stageWidth, tileSize, previewSize } =
        computePerformanceLayout(screen);
      const previewBottom =
        screen.insets.top +
        2 * STAGE_GAP +
        tileSize.height +
        previewSize.height;

      const isBelow = sheetDock.top >= previewBottom;
      const isBeside = sheetDock.left >= PAGE_MARGIN + stageWidth;

      expect(isBelow || isBeside).toBe(true);
    }),
  );
});

it('leaves the controls at least 296 pt of width on every screen', () => {
  assert(
    property(screenArbitrary, screen => {
      const { sheetDock } = computePerformanceLayout(screen);

      expect(sheetDock.width).toBeGreaterThanOrEqual(296);
    }),
  );
});

it('keeps the master preview at 16:9 on every screen', () => {
  assert(
    property(screenArbitrary, screen => {
      const { width, height } = computePerformanceLayout(screen).previewSize;

      expect(Math.abs((width * 9) / 16 - height)).toBeLessThan(1);
    }),
  );
});
