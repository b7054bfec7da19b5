import { createContext, useContext } from 'react';
import type { SkTypefaceFontProvider } from 'react-native-skia';

export const FontProviderContext = createContext<SkTypefaceFontProvider | null>(
  null,
);

/** The bundled fonts of the text and countdown playables. Null while they load. */
export function useFontProvider(): SkTypefaceFontProvider | null {
  return useContext(FontProviderContext);
}
