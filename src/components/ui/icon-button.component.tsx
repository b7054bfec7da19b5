import { Pressable } from 'react-native';
import { Icon, type ColorToken, type IconName } from './icon.component';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'typography-muted',
  size = 22,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
