import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from './button.component';
import { Icon, type ColorToken, type IconName } from './icon.component';

interface StatusCardProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
  className?: string;
}

/** An inline explanation of a denied, failed or pending state, with its remedy. */
export function StatusCard({
  icon,
  iconColor = 'warning',
  title,
  hint,
  action,
  children,
  className = '',
}: StatusCardProps) {
  return (
    <View className={`gap-3 rounded-xl bg-surface-raised p-3 ${className}`}>
      <View className="flex-row gap-3">
        <Icon name={icon} size={24} color={iconColor} />
        <View accessible aria-live="polite" className="flex-1 justify-center">
          <Text className="text-[15px] font-semibold text-typography">
            {title}
          </Text>
          {hint !== undefined && (
            <Text className="mt-0.5 text-[13px] leading-[18px] text-typography-muted">
              {hint}
            </Text>
          )}
        </View>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}
