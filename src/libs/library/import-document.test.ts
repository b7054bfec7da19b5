import { MediaError } from '@/src/types/media.type';
import { importDocument } from './import-document';

function createHarness() {
  const storedPaths = new Set<string>();
  const services = {
    documentPicker: {
      copyDocument: jest.fn(async (_document: unknown, path: string) => {
        storedPaths.add(path);
      }),
    },
    files: {
      getUri: (path: string) => `file:///root/${path}`,
      createDirectory: async () => {},
      deleteFile: async (path: string) => {
        storedPaths.delete(path);
      },
    },
    mediaDecoder: {
      probeMedia: jest.fn().mockResolvedValue({
        kind: 'video',
        size: { width: 1920, height: 1080 },
        durationSec: 18,
      }),
    },
  };
  const importFile = (name: string) =>
    importDocument(services, { uri: 'content://picked', name }, 'File');
  return { services, storedPaths, importFile };
}

it('takes the kind from the content, not from the extension', async () => {
  const { importFile } = createHarness();

  const result = await importFile('Intro.jpg');

  expect(result).toMatchObject({ media: { kind: 'video', name: 'Intro' } });
});

it.each(['Intro.MP4', '../../show.json/..', 'a%20b#?.x y', ''])(
  'stores %p under a generated path that is relative to app storage',
  async name => {
    const { importFile, storedPaths } = createHarness();

    await importFile(name);

    expect([...storedPaths]).toEqual([
      expect.stringMatching(/^media\/[\w-]+(\.mp4)?$/),
    ]);
  },
);

it('keeps two files of one name apart', async () => {
  const { importFile, storedPaths } = createHarness();

  await importFile('Intro.mp4');
  await importFile('Intro.mp4');

  expect(storedPaths.size).toBe(2);
});

it('reports the cause for an unreadable file and leaves no copy', async () => {
  const { importFile, services, storedPaths } = createHarness();
  services.mediaDecoder.probeMedia.mockRejectedValue(
    new MediaError('corruptFile', 'The moov box is missing'),
  );

  const result = await importFile('Intro.mp4');

  expect(result).toEqual({ isImported: false, cause: 'corruptFile' });
  expect(storedPaths.size).toBe(0);
});

it('removes a partial copy', async () => {
  const { importFile, services, storedPaths } = createHarness();
  services.documentPicker.copyDocument.mockImplementation(async (_, path) => {
    storedPaths.add(path);
    throw new Error('ENOSPC');
  });

  const result = await importFile('Intro.mp4');

  expect(result).toEqual({ isImported: false, cause: 'copyFailed' });
  expect(storedPaths.size).toBe(0);
});

it('reports the cause when the copy cannot be deleted either', async () => {
  const { importFile, services } = createHarness();
  services.documentPicker.copyDocument.mockRejectedValue(new Error('EIO'));
  services.files.deleteFile = () => Promise.reject(new Error('EIO'));

  const result = await importFile('Intro.mp4');

  expect(result).toEqual({ isImported: false, cause: 'copyFailed' });
});
