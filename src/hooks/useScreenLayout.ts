import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_TALL_HEIGHT = 700;

export function useScreenLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    /** A small phone, or any phone in landscape. */
    isShort: height < MIN_TALL_HEIGHT,
  };
}
