import { Pressable, Text } from 'react-native';
import colors from '@/src/libs/theme/colors.json';
import { Icon, type ColorToken, type IconName } from './icon.component';
import { Spinner } from './spinner.component';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'destructive' | 'muted';

const VARIANTS: Record<ButtonVariant, { classes: string; color: ColorToken }> =
  {
    primary: { classes: 'bg-primary px-5', color: 'background' },
    outline: { classes: 'border border-primary px-4', color: 'secondary' },
    text: { classes: 'px-2', color: 'secondary' },
    destructive: {
      classes: 'border border-error bg-error/20 px-5',
      color: 'typography',
    },
    muted: { classes: 'border border-track px-4', color: 'typography-muted' },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl py-2 active:opacity-70 ${classes} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        className="shrink text-center text-[15px] font-semibold"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
