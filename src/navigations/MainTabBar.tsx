import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { TabBar, TabButton } from '@/src/components/ui/tab-bar.component';
import {
  setLauncherTabFrame,
  useChannelDragStore,
} from '@/src/store/useChannelDragStore';

const TAB_ROUTE_NAMES = ['Performance', 'Library', 'Launcher'];

interface LauncherTabButtonProps {
  isActive: boolean;
  onPress: () => void;
}

/** It is also the drop target of a lifted channel preview. */
function LauncherTabButton({ isActive, onPress }: LauncherTabButtonProps) {
  const { t } = useTranslation();
  const buttonRef = useRef<View>(null);
  const isDragging = useChannelDragStore(
    state => state.draggedChannelId !== null,
  );
  const isHovered = useChannelDragStore(state => state.isOverLauncher);

  useEffect(() => {
    if (isDragging) {
      buttonRef.current?.measure((_x, _y, width, height, x, y) =>
        setLauncherTabFrame({ x, y, width, height }),
      );
    }
  }, [isDragging]);

  const restingState = isActive ? 'active' : 'idle';
  const dragState = isHovered ? 'dropHover' : 'dropTarget';
  return (
    <>
      <TabButton
        ref={buttonRef}
        icon={isDragging ? 'view-grid-plus' : 'view-grid'}
        label={t('tabs.launcher')}
        state={isDragging ? dragState : restingState}
        onPress={onPress}
      />
      {isDragging && (
        <View
          pointerEvents="none"
          className="absolute bottom-full right-2 mb-5 rounded-full bg-secondary px-3 py-1.5"
        >
          <Text className="text-[13px] font-semibold text-background">
            {t(isHovered ? 'tabs.releaseHint' : 'tabs.dropHint')}
          </Text>
        </View>
      )}
    </>
  );
}

export function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const routeName = state.routes[state.index].name;
  if (!TAB_ROUTE_NAMES.includes(routeName)) {
    return null;
  }
  return (
    <TabBar>
      <TabButton
        icon="tune-vertical-variant"
        label={t('tabs.performance')}
        state={routeName === 'Performance' ? 'active' : 'idle'}
        onPress={() => navigation.navigate('Performance')}
      />
      <TabButton
        icon="image-multiple"
        label={t('tabs.library')}
        state={routeName === 'Library' ? 'active' : 'idle'}
        onPress={() => navigation.navigate('Library')}
      />
      <LauncherTabButton
        isActive={routeName === 'Launcher'}
        onPress={() => navigation.navigate('Launcher')}
      />
    </TabBar>
  );
}
