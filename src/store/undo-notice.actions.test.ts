import '@/src/locales/i18n';
import { createChannel } from '@/src/libs/channel/layer';
import { getNotice } from '@/test/support/stores';
import { deleteChannel, moveChannel, toggleMute } from './channel.actions';
import { showUndoNotice } from './undo-notice.actions';
import { useChannelStore } from './useChannelStore';
import { showNotice } from './useNoticeStore';

const channels = [createChannel(), createChannel(), createChannel()];

beforeEach(() => {
  useChannelStore.setState({ channels, undoEntries: [] });
  deleteChannel(channels[2].id);
  showUndoNotice('Deleted');
});

it('restores the deleted channel after an edit that has no undo', () => {
  toggleMute(channels[0].id);

  getNotice()?.action?.onPress();

  expect(useChannelStore.getState().channels[2]).toEqual(channels[2]);
});

it('is withdrawn by a later edit that has its own undo', () => {
  moveChannel(channels[0].id, 1);

  expect(getNotice()).toBeNull();
});

it('leaves a newer notice in place', () => {
  showNotice({ tone: 'error', message: 'Recording stopped' });

  moveChannel(channels[0].id, 1);

  expect(getNotice()?.message).toBe('Recording stopped');
});
