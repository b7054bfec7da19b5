import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { undoLastEdit } from '@/src/store/undo.actions';
import { useChannelStore } from '@/src/store/useChannelStore';

/** The title, Undo, then the buttons in `children`. */
export function PanelHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const canUndo = useChannelStore(state => state.undoEntries.length > 0);
  return (
    <View className="flex-row items-center pl-4 pr-1.5 pt-0.5">
      <Text
        role="heading"
        numberOfLines={1}
        className="flex-1 text-base font-bold text-typography"
      >
        {title}
      </Text>
      <IconButton
        icon="undo"
        label={t('undo')}
        isDisabled={!canUndo}
        onPress={undoLastEdit}
      />
      {children}
    </View>
  );
}
