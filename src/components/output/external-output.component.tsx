import { useEffect, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { usePictureView } from '@/src/hooks/usePictureView';
import colors from '@/src/libs/theme/colors.json';
import { publishExternalView } from '@/src/store/useOutputStore';
import type { ExternalOutputProps } from '@/src/types/output.type';

/**
 * The root of the external display. It has none of the app's contexts, so it only
 * publishes its view, and `OutputProvider` draws into it.
 *
 * Skia sizes its buffer by the phone's pixel ratio, whatever display the view is on.
 * The view is therefore laid out at the display's pixels divided by that ratio, and
 * then scaled to the window. On Android the window has the phone's density, so the
 * scale is 1.
 */
export function ExternalOutput({
  pixelWidth,
  pixelHeight,
}: ExternalOutputProps) {
  const { nativeId, size, pictureView } = usePictureView({ isOpaque: true });
  const width = pixelWidth / PixelRatio.get();
  const height = pixelHeight / PixelRatio.get();
  const [windowSize, setWindowSize] = useState({ width, height });
  const scale = Math.min(windowSize.width / width, windowSize.height / height);

  useEffect(() => {
    if (size) {
      return publishExternalView({ nativeId, size });
    }
  }, [nativeId, size]);

  return (
    <View
      style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.black }}
      onLayout={({ nativeEvent }) => setWindowSize(nativeEvent.layout)}
    >
      <View
        style={{
          position: 'absolute',
          left: (windowSize.width - width) / 2,
          top: (windowSize.height - height) / 2,
          width,
          height,
          transform: [{ scale }],
        }}
      >
        {pictureView}
      </View>
    </View>
  );
}
