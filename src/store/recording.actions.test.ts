import { createUnfinishedRecording } from '@/src/libs/recording/recording';
import { createColorAsset } from '@/test/support/show';
import { resetShowStores } from '@/test/support/stores';
import { relinkAsset } from './library.actions';
import { deleteRecording, loadRecording } from './recording.actions';
import { useAssetStore } from './useAssetStore';
import { useRecordingStore } from './useRecordingStore';

const recording = { ...createUnfinishedRecording('720p', 0), durationSec: 7 };

function createFiles() {
  return {
    deleteFile: jest.fn().mockResolvedValue(undefined),
    hasFile: async () => true,
  };
}

function listAssets() {
  return Object.values(useAssetStore.getState().assets);
}

beforeEach(() => {
  resetShowStores();
  useRecordingStore.setState({ recordings: [recording] });
});

it('makes one file asset however often a recording is loaded', () => {
  loadRecording(recording);
  loadRecording(recording);

  expect(listAssets()).toMatchObject([
    { origin: 'files', sourceRef: recording.filePath, width: 1280 },
  ]);
});

it('deletes a recording together with its asset', async () => {
  loadRecording(recording);

  await deleteRecording(recording, createFiles());

  expect(useRecordingStore.getState().recordings).toEqual([]);
  expect(listAssets()).toEqual([]);
});

it('keeps an asset that was relinked away from a deleted recording', async () => {
  const files = createFiles();
  const photo = createColorAsset('Red', [255, 0, 0]);
  loadRecording(recording);
  await relinkAsset(listAssets()[0].id, photo, 0, files);

  await deleteRecording(recording, files);

  expect(listAssets()).toMatchObject([{ sourceRef: photo.sourceRef }]);
});

it('keeps a recording listed when its file cannot be deleted', async () => {
  const files = createFiles();
  files.deleteFile.mockRejectedValue(new Error('EBUSY'));

  await deleteRecording(recording, files);

  expect(useRecordingStore.getState().recordings).toEqual([recording]);
});
