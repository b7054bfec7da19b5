import type { SliderRef } from './slider.type';

export const FIXTURE_TYPES = ['par', 'ledBar'] as const;
export const FIXTURE_LAYOUTS = ['rgb', 'rgbw', 'dimmerRgb'] as const;
export const COLOR_SOURCES = ['output', 'sliders'] as const;
export const LINE_ORIENTATIONS = ['horizontal', 'vertical'] as const;
export const FIXTURE_SLIDER_NAMES = [
  'intensity',
  'red',
  'green',
  'blue',
] as const;

export type FixtureType = (typeof FIXTURE_TYPES)[number];
export type FixtureLayout = (typeof FIXTURE_LAYOUTS)[number];
export type ColorSource = (typeof COLOR_SOURCES)[number];
export type FixtureSliderName = (typeof FIXTURE_SLIDER_NAMES)[number];

/** What the fixture form edits. */
export interface FixturePatch {
  name: string;
  type: FixtureType;
  layout: FixtureLayout;
  /** The Art-Net port address, 0..32767. */
  universe: number;
  /** 1..512 */
  startAddress: number;
  /** 1 for a par. */
  segmentCount: number;
  /** At least what the layout needs. The remaining channels stay at 0. */
  channelCount: number;
}

/** The line across the output from which a bar takes its colors. */
export interface SampleLine {
  orientation: (typeof LINE_ORIENTATIONS)[number];
  /** 0 is the top or left edge, and 1 the bottom or right edge. */
  position: number;
  isReversed: boolean;
}

export interface Fixture extends FixturePatch {
  id: string;
  colorSource: ColorSource;
  sampleLine: SampleLine;
  /** Each is 0..1. */
  sliders: Record<FixtureSliderName, SliderRef>;
}
