import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type ColorToken, type IconName } from './icon.component';

type RoundButtonTone = 'neutral' | 'primary' | 'error';

const TONES: Record<RoundButtonTone, { classes: string; color: ColorToken }> = {
  neutral: { classes: 'bg-surface-raised', color: 'typography' },
  primary: { classes: 'bg-primary', color: 'background' },
  error: { classes: 'bg-error', color: 'typography' },
};

interface RoundButtonProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'className'
> {
  /** The accessibility label. */
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
  tone?: RoundButtonTone;
  isDisabled?: boolean;
  /** Content other than an icon. */
  children?: ReactNode;
}

export function RoundButton({
  label,
  icon,
  iconColor,
  tone = 'neutral',
  isDisabled = false,
  children,
  ...pressableProps
}: RoundButtonProps) {
  const { classes, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${classes} ${isDisabled ? 'opacity-40' : ''}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={iconColor ?? color} />}
      {children}
    </Pressable>
  );
}
