import { t } from 'i18next';
import { undoLastEdit } from './undo.actions';
import { useChannelStore } from './useChannelStore';
import { showNotice, useNoticeStore, type Notice } from './useNoticeStore';

/** Offers to undo the last edit. The notice is withdrawn once Undo would reverse a different one. */
export function showUndoNotice(message: string): void {
  const notice: Notice = {
    tone: 'info',
    message,
    action: { label: t('common:undo'), onPress: undoLastEdit },
  };
  showNotice(notice);
  const unsubscribe = useChannelStore.subscribe((state, previousState) => {
    if (state.undoEntries === previousState.undoEntries) {
      return;
    }
    unsubscribe();
    if (useNoticeStore.getState().notice === notice) {
      useNoticeStore.setState({ notice: null });
    }
  });
}
