import { createBackupSync } from './backup-sync';

function createHarness(initialText: string | null) {
  let storedText = initialText;
  const file = {
    readText: async () => storedText,
    writeText: jest.fn(async (text: string) => {
      storedText = text;
    }),
  };
  return { file, sync: createBackupSync(file) };
}

it('loses no record when two pushes overlap', async () => {
  const { sync } = createHarness(null);

  await Promise.all([
    sync.pushItems({ first: '1' }),
    sync.pushItems({ second: '2' }),
  ]);

  expect(await sync.pullItems()).toEqual({ first: '1', second: '2' });
});

it('reads a damaged file as empty', async () => {
  const { sync } = createHarness('{"first":');

  expect(await sync.pullItems()).toEqual({});
});

it('is unavailable from a failed write until the next one succeeds', async () => {
  const { sync, file } = createHarness(null);
  file.writeText.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(sync.pushItems({ first: '1' })).rejects.toThrow('ENOSPC');
  const stateAfterFailure = sync.getState();
  await sync.pushItems({ first: '1' });

  expect([stateAfterFailure, sync.getState()]).toEqual([
    'unavailable',
    'synced',
  ]);
});
