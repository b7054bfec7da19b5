import '@/src/locales/i18n';
import { getNotice, resetShowStores } from '@/test/support/stores';
import { addLauncherItem, deleteLauncherItem } from './launcher.actions';
import { useLauncherStore } from './useLauncherStore';

beforeEach(resetShowStores);

it('keeps a restored item ahead of its tombstone when Undo is pressed twice', () => {
  const content = { kind: 'asset', payload: { assetId: 'clip' } } as const;
  addLauncherItem('item', 'Clip', content, 0);
  deleteLauncherItem('item', 0);

  getNotice()?.action?.onPress();
  getNotice()?.action?.onPress();

  expect(useLauncherStore.getState().records.item).toMatchObject({
    kind: 'asset',
    generation: 1,
  });
});
