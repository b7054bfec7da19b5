import { setImmediate as flushPromises } from 'node:timers/promises';
import fc from 'fast-check';
import type { SyncRecords, SyncState } from '@/src/types/launcher-sync.type';
import type { LauncherItem } from '@/src/types/launcher.type';
import {
  createFakeLauncherSync,
  SYNC_MODES,
} from '@/test/fakes/fake-launcher-sync';
import {
  deleteItem,
  findItem,
  getLastOrder,
  listItems,
  moveItem,
  writeItem,
  type LauncherRecords,
} from './launcher-records';
import { createSynchronizer } from './launcher-synchronizer';

function createDevice(cloudRecords: SyncRecords, epochMs = 1000) {
  const cloud = createFakeLauncherSync(cloudRecords);
  const state = {
    records: {} as LauncherRecords,
    syncState: 'pending' as SyncState,
  };
  const editItem = (
    id: string,
    edit: (item: LauncherItem) => LauncherRecords,
  ) => {
    const item = findItem(state.records, id);
    state.records = item ? edit(item) : state.records;
  };
  return {
    cloud,
    state,
    syncItems: createSynchronizer(cloud, {
      getRecords: () => state.records,
      setRecords: records => (state.records = records),
      setSyncState: syncState => (state.syncState = syncState),
    }),
    addItem: (id: string) => {
      const order = getLastOrder(state.records);
      const item: LauncherItem = {
        id,
        name: id,
        order,
        generation: 0,
        updatedAt: '',
        kind: 'asset',
        payload: { assetId: id },
      };
      state.records = writeItem(state.records, item, epochMs);
    },
    renameItem: (id: string, name: string) =>
      editItem(id, item =>
        writeItem(state.records, { ...item, name }, epochMs),
      ),
    moveItem: (id: string, toIndex: number) =>
      editItem(id, item => moveItem(state.records, item, toIndex, epochMs)),
    deleteItem: (id: string) =>
      editItem(id, item => deleteItem(state.records, item, epochMs)),
    listNames: () => listItems(state.records).map(item => item.name),
  };
}

type Device = ReturnType<typeof createDevice>;

async function syncDevices(devices: Device[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.cloud.setMode('ok');
    await device.syncItems();
  }
}

/** The second device's clock runs ahead of the first's. */
async function createSyncedDevices(...itemIds: string[]): Promise<Device[]> {
  const cloudRecords = {};
  const devices = [
    createDevice(cloudRecords),
    createDevice(cloudRecords, 9000),
  ];
  itemIds.forEach(devices[0].addItem);
  await syncDevices(devices);
  return devices;
}

it('keeps the edits that two devices made to different items', async () => {
  const [phone, tablet] = await createSyncedDevices('a', 'b');
  phone.renameItem('a', 'Opening');
  tablet.renameItem('b', 'Outro');

  await syncDevices([phone, tablet]);

  expect([phone.listNames(), tablet.listNames()]).toEqual([
    ['Opening', 'Outro'],
    ['Opening', 'Outro'],
  ]);
});

it('keeps an item deleted although another device edited it later', async () => {
  const [phone, tablet] = await createSyncedDevices('a');
  phone.deleteItem('a');
  tablet.renameItem('a', 'Edited');

  await syncDevices([tablet, phone]);

  expect(tablet.listNames()).toEqual([]);
});

it('restores an item on the other device when its deletion is undone', async () => {
  const [phone, tablet] = await createSyncedDevices('a');
  phone.deleteItem('a');
  await syncDevices([phone, tablet]);

  phone.addItem('a');
  await syncDevices([phone, tablet]);

  expect(tablet.listNames()).toEqual(['a']);
});

it('lets a device with a slow clock edit what a device with a fast clock wrote', async () => {
  const [phone, tablet] = await createSyncedDevices('a');
  tablet.renameItem('a', 'First');
  await syncDevices([tablet, phone]);

  phone.renameItem('a', 'Second');
  await syncDevices([phone, tablet]);

  expect(tablet.listNames()).toEqual(['Second']);
});

it('stays pending while the cloud is slow', async () => {
  const [phone] = await createSyncedDevices();
  phone.cloud.setMode('slow');
  phone.addItem('a');

  phone.syncItems();
  await flushPromises();

  expect([phone.state.syncState, phone.state.records.a.syncState]).toEqual([
    'pending',
    'pending',
  ]);
});

it('becomes unavailable and leaves the items untouched when the cloud refuses', async () => {
  const [phone] = await createSyncedDevices('a');
  const expectedRecords = phone.state.records;
  phone.cloud.setMode('fail');

  await phone.syncItems();

  expect(phone.state).toEqual({
    records: expectedRecords,
    syncState: 'unavailable',
  });
});

it('neither loads nor overwrites an invalid cloud record', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async json => {
      const cloudRecords = { a: json, b: json };
      const device = createDevice(cloudRecords);
      device.addItem('a');

      await device.syncItems();

      expect([device.listNames(), cloudRecords]).toEqual([
        ['a'],
        { a: json, b: json },
      ]);
    }),
  );
});

it('keeps the order when moves exhaust the gap between two items', () => {
  const device = createDevice({});
  ['a', 'b', 'c'].forEach(device.addItem);

  for (let moveIndex = 0; moveIndex < 61; moveIndex++) {
    device.moveItem(device.listNames()[2], 1);
  }

  expect(device.listNames()).toEqual(['a', 'c', 'b']);
});

it('converges after random edits, deletions and failures on two devices', async () => {
  const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
  const actionArbitrary = fc.oneof(
    idArbitrary.map(id => (device: Device) => device.addItem(id)),
    idArbitrary.map(id => (device: Device) => device.deleteItem(id)),
    fc.tuple(idArbitrary, fc.string()).map(
      ([id, name]) =>
        (device: Device) =>
          device.renameItem(id, name),
    ),
    fc.tuple(idArbitrary, fc.nat(1)).map(
      ([id, toIndex]) =>
        (device: Device) =>
          device.moveItem(id, toIndex),
    ),
    fc
      .constantFrom(...SYNC_MODES)
      .map(mode => (device: Device) => device.cloud.setMode(mode)),
    fc.constant((device: Device) => void device.syncItems()),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1), actionArbitrary), { size: 'medium' }),
      async steps => {
        const devices = await createSyncedDevices('a', 'b');
        for (const [deviceIndex, applyAction] of steps) {
          applyAction(devices[deviceIndex]);
          await Promise.resolve();
        }
        await flushPromises();

        await syncDevices(devices);

        expect(devices[0].state).toEqual(devices[1].state);
      },
    ),
  );
});
