import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { createId } from '@/src/libs/identifier/create-id';
import type { Asset } from '@/src/types/asset.type';
import type { Channel } from '@/src/types/channel.type';
import { SAMPLE_MEDIA, type SampleName } from '@/dev/media/sample-media';
import { createSolidPng, type Rgb } from './pixels';

const ADDED_AT = '2027-01-01T00:00:00.000Z';

export function createSampleAsset(name: SampleName): Asset {
  const { uri, ...media } = SAMPLE_MEDIA[name];
  return {
    ...media,
    id: createId(),
    origin: 'photos',
    sourceRef: uri,
    name,
    addedAt: ADDED_AT,
  };
}

/** A 16:9 still of one colour. */
export function createColorAsset(name: string, color: Rgb): Asset {
  return {
    id: createId(),
    kind: 'image',
    origin: 'photos',
    sourceRef: `data:image/png;base64,${createSolidPng(color).toString('base64')}`,
    name,
    durationSec: null,
    width: 64,
    height: 36,
    addedAt: ADDED_AT,
  };
}

/** One channel per asset, back to front, as a `LaunchState`. */
export function createShow(...assets: Asset[]): {
  assets: Asset[];
  channels: Channel[];
} {
  const channels = assets.map(asset =>
    createChannel(createLayer({ kind: 'asset', assetId: asset.id })),
  );
  return { assets, channels };
}
