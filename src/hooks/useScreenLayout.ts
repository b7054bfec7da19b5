import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_TALL_HEIGHT = 700;

export function useScreenLayout() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    /** A small phone, or any phone in landscape. */
    isShort: height < MIN_TALL_HEIGHT,
    /** Excludes the bottom inset. */
    tabBarHeight: isLandscape && !isTablet ? 44 : 52,
  };
}
