import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createSignal } from '@/src/libs/events/signal';
import { createPhotoLibrary } from './photo-library.service';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 35 } }));
jest.mock('react-native-permissions', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const resume = createSignal<[]>();
const photoLibrary = createPhotoLibrary({
  onForegroundChange: () => () => {},
  onResume: resume.addListener,
});

function saveVideoWithError(domain: string): Promise<void> {
  jest
    .mocked(CameraRoll.saveAsset)
    .mockRejectedValue({ code: 'E_UNABLE_TO_SAVE', domain });
  return photoLibrary.saveVideo('file:///recording.mp4');
}

it('reports a library change when the user returns to the Android app', () => {
  const listener = jest.fn();
  photoLibrary.onLibraryChange(listener);

  resume.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('accepts a saved video that cannot be read back', async () => {
  await expect(saveVideoWithError('RCTErrorDomain')).resolves.toBeUndefined();
});

it('rejects a video that Photos refuses', async () => {
  await expect(saveVideoWithError('PHPhotosErrorDomain')).rejects.toMatchObject(
    { domain: 'PHPhotosErrorDomain' },
  );
});
