import type { TextStyle } from 'react-native';

/** Gives every digit the same width, so a changing value does not shift. */
export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

/** The limit of system text scaling inside controls of a fixed size. */
export const MAX_FONT_SCALE = 1.3;
