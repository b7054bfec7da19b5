import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from './button.component';
import { Sheet } from './sheet.component';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isCompact onClose={onClose}>
      <Text className="text-[15px] leading-[21px] text-typography-muted">
        {message}
      </Text>
      <View className="mt-5 flex-row gap-3">
        <Button
          variant="muted"
          label={t('cancel')}
          onPress={onClose}
          className="flex-1"
        />
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={() => {
            onConfirm();
            onClose();
          }}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
