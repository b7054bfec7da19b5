import { useMemo } from 'react';
import { View } from 'react-native';
import { Canvas, createPicture, Picture } from 'react-native-skia';
import { createTextPainter } from '@/src/engine/sources/playables/text-painter';
import { useFontProvider } from '@/src/hooks/useFontProvider';
import type { TextStyle } from '@/src/libs/playable/text-style';

const PREVIEW_SIZE = { width: 128, height: 72 };

interface TextPreviewProps extends TextStyle {
  text: string;
}

/** The text as the output will show it. */
export function TextPreview({ text, font, color }: TextPreviewProps) {
  const fontProvider = useFontProvider();
  const picture = useMemo(
    () =>
      fontProvider &&
      createPicture(canvas => {
        const paintText = createTextPainter(fontProvider, { font, color });
        paintText(canvas, PREVIEW_SIZE, text);
      }, PREVIEW_SIZE),
    [fontProvider, text, font, color],
  );

  return (
    <View aria-hidden className="overflow-hidden rounded-lg bg-track">
      <Canvas style={PREVIEW_SIZE} colorSpace="srgb">
        {picture && <Picture picture={picture} />}
      </Canvas>
    </View>
  );
}
