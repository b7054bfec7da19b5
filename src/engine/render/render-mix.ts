import { BlendMode, type SkImage } from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import type { ChannelDraw } from '../plan/plan.type';
import { drawChannel } from './draw-channel';
import { drawScaledImage, toRect } from './draw-image';
import { beginTarget, createPaint, type RenderContext } from './render-context';

/** Each checkpoint is a whole frame of memory: 33 MB at 4K. */
const MAX_CHECKPOINT_COUNT = 2;
/** A checkpoint is kept below a channel that was the lowest to change within this time. */
const CHECKPOINT_TIMEOUT_MS = 250;

export interface MixCache {
  /** The mix before master opacity. */
  image: SkImage | null;
  /** The size and then the signature of each channel in `image`. */
  signatures: string[];
  /** The mix of the lowest channels, keyed by their count. */
  checkpoints: Map<number, SkImage>;
  /** When each channel index was last the lowest to change. */
  changeTimesMs: number[];
}

export interface OutputCache {
  /** What the sinks receive. It is the mix image itself at full level. */
  image: SkImage | null;
  /** Increments when the pixels of `image` may have changed. */
  version: number;
  mixImage: SkImage | null;
  signature: string;
}

export function createMixCache(): MixCache {
  'worklet';
  return {
    image: null,
    signatures: [],
    checkpoints: new Map(),
    changeTimesMs: [],
  };
}

export function createOutputCache(): OutputCache {
  'worklet';
  return { image: null, version: 0, mixImage: null, signature: '' };
}

function releaseCheckpointsAbove(cache: MixCache, channelCount: number): void {
  'worklet';
  cache.checkpoints.forEach((image, count) => {
    if (count > channelCount) {
      image.dispose();
      cache.checkpoints.delete(count);
    }
  });
}

export function clearMixCache(cache: MixCache): void {
  'worklet';
  releaseCheckpointsAbove(cache, 0);
  cache.image?.dispose();
  cache.image = null;
  cache.signatures = [];
}

export function clearOutputCache(cache: OutputCache): void {
  'worklet';
  if (cache.image !== cache.mixImage) {
    cache.image?.dispose();
  }
  cache.image = null;
  cache.mixImage = null;
}

function countEqualSignatures(first: string[], second: string[]): number {
  'worklet';
  let count = 0;
  while (count < first.length && first[count] === second[count]) {
    count++;
  }
  return count;
}

/** Restoring a checkpoint is one draw, so it has to replace more than a plain layer. */
function isWorthCheckpoint(channels: ChannelDraw[]): boolean {
  'worklet';
  return (
    channels.length > 1 ||
    channels.some(({ layer }) => !layer?.frame || layer.effects.length > 0)
  );
}

/**
 * Returns the mix of `channels`, which the cache owns. It draws nothing if no
 * channel has changed, and otherwise starts from the highest valid checkpoint.
 */
export function renderMix(
  context: RenderContext,
  cache: MixCache,
  channels: ChannelDraw[],
  size: Size,
): SkImage {
  'worklet';
  const signatures = [
    `${size.width}x${size.height}`,
    ...channels.map(channel => channel.signature),
  ];
  const equalCount = countEqualSignatures(signatures, cache.signatures);
  const isUnchanged =
    equalCount === signatures.length && equalCount === cache.signatures.length;
  if (cache.image && isUnchanged) {
    return cache.image;
  }

  const unchangedCount = Math.max(0, equalCount - 1);
  releaseCheckpointsAbove(cache, unchangedCount);
  cache.changeTimesMs[unchangedCount] = context.timeMs;
  cache.image?.dispose();
  cache.image = null;
  cache.signatures = signatures;

  const target = beginTarget(context, 'mix', size, 'black');
  const startIndex = Math.max(0, ...cache.checkpoints.keys());
  const checkpoint = cache.checkpoints.get(startIndex);
  if (checkpoint) {
    const paint = createPaint(context, null);
    paint.setBlendMode(BlendMode.Src);
    drawScaledImage(target.canvas, checkpoint, toRect(size), paint);
  }

  let checkpointIndex = startIndex;
  for (let index = startIndex; index < channels.length; index++) {
    if (
      context.timeMs - cache.changeTimesMs[index] < CHECKPOINT_TIMEOUT_MS &&
      cache.checkpoints.size < MAX_CHECKPOINT_COUNT &&
      isWorthCheckpoint(channels.slice(checkpointIndex, index))
    ) {
      cache.checkpoints.set(index, target.surface.makeImageSnapshot());
      checkpointIndex = index;
    }
    drawChannel(context, target, channels[index]);
  }
  cache.image = target.surface.makeImageSnapshot();
  return cache.image;
}

/** Returns `mixImage` at `size` and `masterLevel`. The cache owns the result. */
export function renderOutput(
  context: RenderContext,
  cache: OutputCache,
  mixImage: SkImage,
  masterLevel: number,
  size: Size,
): SkImage {
  'worklet';
  const signature = `${size.width}x${size.height} ${masterLevel}`;
  const hasSameInput = masterLevel === 0 || cache.mixImage === mixImage;
  if (cache.image && hasSameInput && cache.signature === signature) {
    return cache.image;
  }
  clearOutputCache(cache);
  cache.mixImage = mixImage;
  cache.signature = signature;
  cache.version++;
  if (masterLevel === 1 && mixImage.width() === size.width) {
    cache.image = mixImage;
    return mixImage;
  }
  const paint = createPaint(context, null);
  paint.setAlphaf(masterLevel);
  const { canvas, surface } = beginTarget(context, 'pass', size, 'black');
  drawScaledImage(canvas, mixImage, toRect(size), paint);
  cache.image = surface.makeImageSnapshot();
  return cache.image;
}
