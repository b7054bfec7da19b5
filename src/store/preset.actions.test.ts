import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createLayer } from '@/src/libs/channel/layer';
import { listItems } from '@/src/libs/launcher/launcher-records';
import { createPresetRecord } from '@/test/support/launcher';
import { resetShowStores } from '@/test/support/stores';
import { addChannel } from './channel.actions';
import { MAX_ITEM_COUNT } from './launcher.actions';
import { savePreset } from './preset.actions';
import { useLauncherStore } from './useLauncherStore';

function createHarness() {
  const storedPaths = new Set<string>();
  const files = {
    createDirectory: async () => {},
    writeBase64: jest.fn(async (path: string) => void storedPaths.add(path)),
    deleteFile: async (path: string) => void storedPaths.delete(path),
  };
  const saveChannel = () =>
    savePreset(
      addChannel()!,
      'Drop',
      { clock: createFakeClock(), files },
      { captureThumbnail: async () => 'AAAA' },
    );
  return { files, storedPaths, saveChannel };
}

beforeEach(resetShowStores);

it('saves a preset whose thumbnail cannot be written', async () => {
  const { files, saveChannel } = createHarness();
  files.writeBase64.mockRejectedValue(new Error('ENOSPC'));

  await saveChannel();

  expect(listItems(useLauncherStore.getState().records)).toMatchObject([
    { name: 'Drop' },
  ]);
});

it('leaves no thumbnail when the launcher is full', async () => {
  const { storedPaths, saveChannel } = createHarness();
  const records = Array.from({ length: MAX_ITEM_COUNT }, (_, order) =>
    createPresetRecord('Preset', order, createLayer()),
  );
  useLauncherStore.setState({
    records: Object.fromEntries(records.map(record => [record.id, record])),
  });

  await saveChannel();

  expect(storedPaths.size).toBe(0);
});
