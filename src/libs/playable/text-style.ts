export const TEXT_FONTS = [
  'sans',
  'poster',
  'serif',
  'script',
  'neon',
  'mono',
] as const;

export type TextFont = (typeof TEXT_FONTS)[number];

/** Covers Latin, Vietnamese and Cyrillic. It also replaces a stored font that this version lacks. */
export const DEFAULT_TEXT_FONT: TextFont = 'sans';

/** Colours of the performer's content, which are independent of the theme. */
export const TEXT_COLORS = {
  white: '#FFFFFF',
  yellow: '#FFE14D',
  orange: '#FF7A1A',
  pink: '#FF2E88',
  violet: '#9B5CFF',
  blue: '#22C7FF',
  green: '#3DFF9A',
  black: '#000000',
} as const;

export interface TextStyle {
  font: string;
  color: string;
}

export const DEFAULT_TEXT_STYLE: TextStyle = {
  font: DEFAULT_TEXT_FONT,
  color: TEXT_COLORS.white,
};
