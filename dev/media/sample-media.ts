import type { AssetKind } from '@/src/types/asset.type';

export interface SampleMedia {
  uri: string;
  kind: AssetKind;
  durationSec: number | null;
  width: number;
  height: number;
}

function describeLoop(fileName: string): SampleMedia {
  return {
    uri: `/preview/media/${fileName}`,
    kind: 'video',
    durationSec: 4,
    width: 480,
    height: 270,
  };
}

function describePicture(
  fileName: string,
  kind: AssetKind,
  width: number,
  height: number,
): SampleMedia {
  return {
    uri: `/preview/media/${fileName}`,
    kind,
    durationSec: null,
    width,
    height,
  };
}

/** The preview's photo library, written by `generate-sample-media.ts`. */
export const SAMPLE_MEDIA = {
  'Ink bloom': describeLoop('ink-bloom.mp4'),
  Vortex: describeLoop('vortex.mp4'),
  Embers: describeLoop('embers.mp4'),
  'Light bars': describeLoop('light-bars.mp4'),
  'Acid flow': describeLoop('acid-flow.mp4'),
  Starburst: describeLoop('starburst.mp4'),
  Ripples: describePicture('ripples.gif', 'gif', 256, 144),
  Horizon: describePicture('horizon.jpg', 'image', 1280, 720),
  Aurora: describePicture('aurora.jpg', 'image', 720, 960),
};

export type SampleName = keyof typeof SAMPLE_MEDIA;
