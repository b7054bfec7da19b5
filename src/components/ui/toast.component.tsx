import { Text, View } from 'react-native';
import type { Notice } from '@/src/store/useNoticeStore';
import { Button } from './button.component';
import { Icon, type ColorToken, type IconName } from './icon.component';

const TONES: Record<Notice['tone'], { icon: IconName; color: ColorToken }> = {
  info: { icon: 'information', color: 'secondary' },
  success: { icon: 'check-circle', color: 'secondary' },
  warning: { icon: 'alert', color: 'warning' },
  error: { icon: 'alert-circle', color: 'error' },
};

interface ToastProps {
  notice: Notice;
  onDismiss: () => void;
}

/** Touches pass through everything but the action, so a notice never blocks a control. */
export function Toast({ notice, onDismiss }: ToastProps) {
  const { tone, message, action } = notice;
  return (
    <View
      pointerEvents="box-none"
      className="max-w-[480px] flex-row items-center rounded-xl border border-track bg-surface-raised"
    >
      <View
        pointerEvents="none"
        className="min-h-11 shrink flex-row items-center gap-2.5 px-3 py-2.5"
      >
        <Icon name={TONES[tone].icon} size={20} color={TONES[tone].color} />
        <Text role="alert" className="shrink text-sm text-typography">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          className="mr-1.5"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
