import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { JetBrainsMono_800ExtraBold } from '@expo-google-fonts/jetbrains-mono/800ExtraBold';
import { Monoton_400Regular } from '@expo-google-fonts/monoton/400Regular';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_800ExtraBold } from '@expo-google-fonts/playfair-display/800ExtraBold';
import type { TextFont } from '@/src/libs/playable/text-style';

/** The font files of each family, as Skia's `useFonts` takes them. All are under the SIL Open Font License. */
export const FONT_ASSETS: Record<TextFont, number[]> = {
  sans: [Montserrat_800ExtraBold],
  poster: [Anton_400Regular],
  serif: [PlayfairDisplay_800ExtraBold],
  script: [Pacifico_400Regular],
  neon: [Monoton_400Regular],
  mono: [JetBrainsMono_800ExtraBold],
};
