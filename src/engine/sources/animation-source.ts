import {
  Skia,
  type SkAnimatedImage,
  type SkData,
  type SkImage,
} from 'react-native-skia';
import { readFrameDurations } from '@/src/libs/animation/frame-durations';
import { wrap } from '@/src/libs/math/wrap';
import type {
  CreateFrameSource,
  FrameRequest,
  FrameSource,
} from '@/src/types/frame.type';
import { MediaError } from '@/src/types/media.type';

/** Decoding is forward only and blocks the loop, so a long seek is spread over several frames. */
const MAX_DECODES_PER_FRAME = 8;

/** The playback position after `request`, within its in and out points. */
function advancePosition(
  positionMs: number,
  previousRequest: FrameRequest | null,
  { timeMs, playback }: FrameRequest,
  durationMs: number,
): number {
  'worklet';
  const inMs = playback.inPoint * durationMs;
  const outMs = playback.outPoint * durationMs;
  if (previousRequest?.playback.restartCount !== playback.restartCount) {
    return inMs;
  }
  const elapsedMs = previousRequest.playback.isPaused
    ? 0
    : (timeMs - previousRequest.timeMs) * playback.speed;
  const offsetMs = Math.max(0, positionMs + elapsedMs - inMs);
  return inMs + wrap(offsetMs, outMs - inMs);
}

function createAnimationPlayer(
  data: SkData,
  frameEndsMs: number[],
): FrameSource {
  'worklet';
  const durationMs = frameEndsMs[frameEndsMs.length - 1];
  let decoder: SkAnimatedImage | null = null;
  let decodedIndex = 0;
  let image: SkImage | null = null;
  let imageIndex = -1;
  let positionMs = 0;
  let previousRequest: FrameRequest | null = null;

  /** A new decoder restarts the animation, whatever loop count the file has. */
  const decodeToward = (frameIndex: number) => {
    if (!decoder || frameIndex < decodedIndex) {
      decoder?.dispose();
      decoder = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
      decodedIndex = 0;
    }
    const lastIndex = Math.min(
      frameIndex,
      decodedIndex + MAX_DECODES_PER_FRAME,
    );
    for (; decodedIndex < lastIndex; decodedIndex++) {
      decoder?.decodeNextFrame();
    }
  };

  return {
    acquireFrame: request => {
      positionMs = advancePosition(
        positionMs,
        previousRequest,
        request,
        durationMs,
      );
      previousRequest = request;
      const frameIndex = frameEndsMs.findIndex(endMs => positionMs < endMs);
      if (frameIndex < 0 || frameIndex === imageIndex) {
        return undefined;
      }
      decodeToward(frameIndex);
      const isBeforeInPoint =
        frameEndsMs[decodedIndex] <= request.playback.inPoint * durationMs;
      const nextImage = isBeforeInPoint ? null : decoder?.getCurrentFrame();
      if (!nextImage) {
        return undefined;
      }
      image?.dispose();
      image = nextImage;
      imageIndex = decodedIndex;
      return { image, rotationDeg: 0, isMirrored: false, isOpaque: false };
    },
    dispose: () => {
      image?.dispose();
      decoder?.dispose();
      data.dispose();
    },
  };
}

/** `bytes` is a GIF or an animated WebP. It loops, and each frame keeps its own delay. */
export function createAnimationSource(bytes: Uint8Array): CreateFrameSource {
  const data = Skia.Data.fromBytes(bytes);
  const decoder = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  if (!decoder) {
    data.dispose();
    throw new MediaError(
      'corruptFile',
      `Skia cannot decode an animation of ${bytes.length} bytes`,
    );
  }
  const durations = readFrameDurations(bytes, decoder.getFrameCount());
  decoder.dispose();
  let endMs = 0;
  const frameEndsMs = durations.map(durationMs => (endMs += durationMs));
  return () => {
    'worklet';
    return createAnimationPlayer(data, frameEndsMs);
  };
}
