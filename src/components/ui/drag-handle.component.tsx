import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from './icon.component';
import { useServices } from '@/src/hooks/useServices';

interface DragHandleProps {
  name: string;
  /** The screen reader's alternative to the drag. */
  onMove: (offset: 1 | -1) => void;
}

/** Must be rendered at the left edge of a row of a reorderable list. */
export function DragHandle({ name, onMove }: DragHandleProps) {
  const { t } = useTranslation(['slideshow', 'launcher']);
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={t('reorder', { name })}
      accessibilityActions={[
        { name: 'moveEarlier', label: t('launcher:moveEarlier') },
        { name: 'moveLater', label: t('launcher:moveLater') },
      ]}
      onAccessibilityAction={event =>
        onMove(event.nativeEvent.actionName === 'moveLater' ? 1 : -1)
      }
      onPressIn={() => {
        haptics.playFeedback('lift');
        startDrag();
      }}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="drag-vertical" color="typography-muted" />
    </Pressable>
  );
}
