import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { Button } from './button.component';
import { Icon, type ColorToken, type IconName } from './icon.component';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Fills and centres in the free space of its parent. */
export function EmptyState({
  icon,
  iconColor = 'typography-muted',
  title,
  hint,
  action,
  children,
}: EmptyStateProps) {
  const { isShort } = useScreenLayout();
  return (
    <View
      className={`grow items-center justify-center px-6 ${isShort ? 'py-3' : 'py-8'}`}
    >
      <Icon name={icon} size={isShort ? 40 : 64} color={iconColor} />
      <Text
        role="heading"
        className="mt-2 max-w-80 text-center text-lg font-semibold leading-6 text-typography"
      >
        {title}
      </Text>
      {hint !== undefined && (
        <Text className="mt-1 max-w-72 text-center text-sm text-typography-muted">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className={isShort ? 'mt-3' : 'mt-5'} />}
      {children}
    </View>
  );
}
