import type { ReactNode } from 'react';
import { Pressable, Text, View, type PressableProps } from 'react-native';
import colors from '@/src/libs/theme/colors.json';
import { Icon, type ColorToken, type IconName } from './icon.component';
import { SwitchIndicator } from './switch.component';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: 'primary' | 'warning' | 'error';
  /** Replaces the icon square, for example with a thumbnail. */
  left?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  /** Makes the whole row a switch. */
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  /** Makes the row a radio button with a check mark. */
  isChecked?: boolean;
  statusColor?: ColorToken;
  /** Outside the row's touch target, so it may contain buttons. */
  right?: ReactNode;
  isDisabled?: boolean;
  /** False inside a panel or sheet: no padding, background or divider. */
  isInset?: boolean;
}

const TONES = {
  primary: { classes: 'bg-primary/15', color: 'secondary' },
  warning: { classes: 'bg-warning/15', color: 'warning' },
  error: { classes: 'bg-error/15', color: 'error' },
} as const;

function getRoleProps({ toggle, isChecked, onPress }: ListRowProps) {
  if (toggle) {
    return {
      role: 'switch',
      'aria-checked': toggle.value,
      onPress: () => toggle.onChange(!toggle.value),
    } satisfies PressableProps;
  }
  return {
    role: isChecked === undefined ? 'button' : 'radio',
    'aria-checked': isChecked,
    onPress: () => onPress?.(),
  } satisfies PressableProps;
}

function ListRowContent({
  title,
  subtitle,
  icon,
  tone = 'primary',
  left,
  hasChevron,
  toggle,
  isChecked,
  statusColor,
}: ListRowProps) {
  return (
    <>
      {left}
      {icon && (
        <View
          className={`h-11 w-11 items-center justify-center rounded-xl ${TONES[tone].classes}`}
        >
          <Icon name={icon} color={TONES[tone].color} />
        </View>
      )}
      <View className="flex-1">
        <Text
          numberOfLines={2}
          className="text-base font-semibold leading-[21px] text-typography"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text className="text-[13px] leading-[18px] text-typography-muted">
            {subtitle}
          </Text>
        )}
      </View>
      {statusColor && (
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: colors[statusColor] }}
        />
      )}
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          color={isChecked ? 'secondary' : 'typography-muted'}
        />
      )}
      {toggle && <SwitchIndicator value={toggle.value} />}
      {hasChevron && <Icon name="chevron-right" color="typography-muted" />}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, right, isDisabled = false, isInset = true } = props;
  const contentClasses = `min-h-14 flex-1 flex-row items-center gap-3 ${isInset ? 'py-2.5' : 'py-1.5'} ${isDisabled ? 'opacity-50' : ''}`;
  return (
    <View
      className={`flex-row items-center gap-2 ${isInset ? 'border-t border-surface-raised bg-surface px-4' : ''}`}
    >
      {props.onPress || props.toggle ? (
        <Pressable
          {...getRoleProps(props)}
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          disabled={isDisabled}
          onLongPress={props.onLongPress}
          className={`active:opacity-60 ${contentClasses}`}
        >
          <ListRowContent {...props} />
        </Pressable>
      ) : (
        <View accessible className={contentClasses}>
          <ListRowContent {...props} />
        </View>
      )}
      {right}
    </View>
  );
}
