import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { computePerformanceLayout } from '@/src/libs/layout/performance-layout';
import { useScreenLayout } from './useScreenLayout';

export function usePerformanceLayout() {
  const { width, height, isLandscape, isTablet, tabBarHeight } =
    useScreenLayout();
  const insets = useSafeAreaInsets();
  return useMemo(
    () =>
      computePerformanceLayout({
        width,
        height,
        insets,
        isLandscape,
        isTablet,
        tabBarHeight: tabBarHeight + insets.bottom,
      }),
    [height, insets, isLandscape, isTablet, tabBarHeight, width],
  );
}
