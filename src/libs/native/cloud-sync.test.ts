import type { SyncRecords } from '@/src/types/launcher-sync.type';
import { createCloudSync, MAX_KEY_COUNT, MAX_TOTAL_BYTES } from './cloud-sync';

function createHarness(values: SyncRecords) {
  const store = {
    hasAccount: true,
    readValues: () => ({ ...values }),
    writeValues: (records: SyncRecords) => void Object.assign(values, records),
    synchronize: () => true,
    observeChanges: jest.fn(),
  };
  return { store, sync: createCloudSync(store) };
}

it('keeps the records that a push does not name', async () => {
  const { sync } = createHarness({ first: '1' });

  await sync.pushItems({ second: '2' });

  expect(await sync.pullItems()).toEqual({ first: '1', second: '2' });
});

it('is unavailable without an iCloud account', async () => {
  const { sync, store } = createHarness({});
  store.hasAccount = false;

  await expect(sync.pullItems()).rejects.toThrow('unavailable');
  expect(sync.getState()).toBe('unavailable');
});

it('writes nothing when the UTF-8 size would pass the quota', async () => {
  const { sync } = createHarness({});

  await expect(
    sync.pushItems({ small: '1', large: 'é'.repeat(MAX_TOTAL_BYTES / 2) }),
  ).rejects.toThrow(RangeError);
  expect(await sync.pullItems()).toEqual({});
});

it('refuses one key more than the limit', async () => {
  const { sync } = createHarness(
    Object.fromEntries(
      Array.from({ length: MAX_KEY_COUNT }, (_, index) => [index, '1']),
    ),
  );

  await expect(sync.pushItems({ extra: '1' })).rejects.toThrow(RangeError);
});

it('is unavailable from a quota notification until a push fits', async () => {
  const { sync, store } = createHarness({});

  store.observeChanges.mock.calls[0][0]('quota');
  const stateBeforePush = sync.getState();
  await sync.pushItems({ first: '1' });

  expect([stateBeforePush, sync.getState()]).toEqual(['unavailable', 'synced']);
});
