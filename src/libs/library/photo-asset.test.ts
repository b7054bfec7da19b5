import { describePhoto, getPhotoKind } from './photo-asset';

it.each([
  ['video', 'IMG_1.MOV', 'video'],
  ['video/mp4', null, 'video'],
  ['image', 'Loop.GIF', 'gif'],
  ['image/gif', null, 'gif'],
  ['image', 'Sticker.webp', 'other'],
  ['image', 'IMG_2.HEIC', 'image'],
])('classifies type %p named %p as %s', (type, fileName, expectedKind) => {
  expect(getPhotoKind(type, fileName)).toBe(expectedKind);
});

it.each([
  ['Tour 2.0.final.mp4', 'Tour 2.0.final'],
  [null, 'Video'],
])('names the file %p %p', (fileName, expectedName) => {
  const media = describePhoto(
    {
      uri: 'ph://1',
      kind: 'video',
      fileName,
      durationSec: 4,
      width: 16,
      height: 9,
    },
    'Video',
  );

  expect(media.name).toBe(expectedName);
});
