import type { PropsWithChildren, Ref } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import colors from '@/src/libs/theme/colors.json';
import { Icon, type ColorToken, type IconName } from './icon.component';
import { MAX_FONT_SCALE } from './text-styles';

type TabState = 'idle' | 'active' | 'dropTarget' | 'dropHover';

const TAB_STATES: Record<TabState, { classes: string; color: ColorToken }> = {
  idle: { classes: '', color: 'typography-muted' },
  active: { classes: 'bg-primary', color: 'background' },
  dropTarget: { classes: 'bg-primary/20', color: 'secondary' },
  dropHover: { classes: 'bg-secondary', color: 'background' },
};

interface TabButtonProps {
  icon: IconName;
  label: string;
  state: TabState;
  onPress: () => void;
  ref?: Ref<View>;
}

export function TabButton({
  icon,
  label,
  state,
  onPress,
  ref,
}: TabButtonProps) {
  const { isLandscape, isTablet, tabBarHeight } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const height = tabBarHeight + insets.bottom;
  const { classes, color } = TAB_STATES[state];
  const directionClasses = isLandscape || isTablet ? 'flex-row gap-2' : '';
  return (
    <Pressable
      ref={ref}
      role="tab"
      aria-label={label}
      aria-selected={state === 'active'}
      onPress={onPress}
      className={`flex-1 items-center justify-center active:opacity-80 ${directionClasses} ${classes}`}
      style={{ height, paddingBottom: insets.bottom }}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-xs font-semibold"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ children }: PropsWithChildren) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-surface-raised bg-surface"
    >
      {children}
    </View>
  );
}
