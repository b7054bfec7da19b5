import { Text, View } from 'react-native';
import { Icon, type ColorToken, type IconName } from './icon.component';
import { MAX_FONT_SCALE, TABULAR_DIGITS } from './text-styles';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** `pill` is the larger form, for the master preview. */
  shape?: 'tag' | 'pill';
}

/** A label that stays readable over any image. */
export function Badge({
  label,
  icon,
  iconColor = 'typography',
  shape = 'tag',
}: BadgeProps) {
  const isPill = shape === 'pill';
  return (
    <View
      className={`shrink flex-row items-center bg-black/70 ${isPill ? 'min-h-6 gap-1.5 rounded-full px-2.5' : 'min-h-4 gap-0.5 rounded px-1'}`}
    >
      {icon && <Icon name={icon} size={isPill ? 14 : 12} color={iconColor} />}
      {label !== undefined && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`shrink font-semibold text-typography ${isPill ? 'text-xs' : 'text-[10px]'}`}
          style={TABULAR_DIGITS}
        >
          {label}
        </Text>
      )}
    </View>
  );
}
