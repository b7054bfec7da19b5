import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import colors from '@/src/libs/theme/colors.json';

export type IconName = MaterialDesignIconsIconName;
export type ColorToken = keyof typeof colors;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'typography' }: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
