import { VideoSampleSink, type InputVideoTrack } from 'mediabunny';
import { Skia } from 'react-native-skia';
import type {
  FrameSource,
  PlaybackState,
  SourceFrame,
} from '@/src/types/frame.type';
import type { VideoPlayer } from '@/src/types/media.type';

/** Follows a moving position and keeps the newest decoded picture, without rotation. */
function createFrameDecoder(
  track: InputVideoTrack,
  onError: (error: unknown) => void,
) {
  const sink = new VideoSampleSink(track);
  let samples: ReturnType<VideoSampleSink['samples']> | undefined;
  let decodedRange = { startSec: Infinity, endSec: Infinity };
  let newestBitmap: ImageBitmap | undefined;
  let isDecoding = false;
  let isClosed = false;

  async function decodeUntil(positionSec: number) {
    if (
      !samples ||
      positionSec < decodedRange.startSec ||
      positionSec > decodedRange.endSec + 1
    ) {
      await samples?.return();
      samples = sink.samples(positionSec);
    }
    for (
      let next = await samples.next();
      !next.done;
      next = await samples.next()
    ) {
      const sample = next.value;
      const endSec = sample.timestamp + sample.duration;
      if (endSec > positionSec && !isClosed) {
        const bitmap = await createImageBitmap(sample.toCanvasImageSource());
        newestBitmap?.close();
        newestBitmap = bitmap;
        decodedRange = {
          startSec: Math.min(sample.timestamp, positionSec),
          endSec,
        };
        sample.close();
        return;
      }
      sample.close();
    }
  }

  return {
    seekTo(positionSec: number) {
      const isCurrent =
        positionSec >= decodedRange.startSec &&
        positionSec < decodedRange.endSec;
      if (!isDecoding && !isClosed && !isCurrent) {
        isDecoding = true;
        decodeUntil(positionSec)
          .catch(error => isClosed || onError(error))
          .finally(() => (isDecoding = false));
      }
    },
    takeBitmap() {
      const bitmap = newestBitmap;
      newestBitmap = undefined;
      return bitmap;
    },
    close() {
      isClosed = true;
      samples?.return();
    },
  };
}

function wrapPosition(
  positionSec: number,
  playback: PlaybackState,
  durationSec: number,
): number {
  const startSec = playback.inPoint * durationSec;
  const lengthSec = (playback.outPoint - playback.inPoint) * durationSec;
  return startSec + (Math.max(0, positionSec - startSec) % lengthSec);
}

/** Plays on the fake clock and reports the rotation without applying it, as the phone's player does. */
export async function createFakeVideoPlayer(
  track: InputVideoTrack,
  onError: (error: unknown) => void,
  onClose: () => void,
): Promise<VideoPlayer> {
  const durationSec = await track.computeDuration();
  const decoder = createFrameDecoder(track, onError);

  function createFrameSource(): FrameSource {
    let current: { frame: SourceFrame; bitmap: ImageBitmap } | undefined;
    let last:
      { timeMs: number; restartCount: number; positionSec: number } | undefined;

    function releaseFrame() {
      current?.frame.image.dispose();
      current?.bitmap.close();
    }

    return {
      acquireFrame: ({ timeMs, playback }) => {
        const speed = playback.isPaused ? 0 : playback.speed;
        const elapsedPositionSec =
          last?.restartCount === playback.restartCount
            ? last.positionSec + ((timeMs - last.timeMs) / 1000) * speed
            : 0;
        const positionSec = wrapPosition(
          elapsedPositionSec,
          playback,
          durationSec,
        );
        last = { timeMs, restartCount: playback.restartCount, positionSec };
        decoder.seekTo(positionSec);

        const bitmap = decoder.takeBitmap();
        if (!bitmap) {
          return undefined;
        }
        releaseFrame();
        const image = Skia.Image.MakeImageFromNativeBuffer(bitmap);
        current = {
          bitmap,
          frame: {
            image,
            rotationDeg: track.rotation,
            isMirrored: false,
            isOpaque: true,
          },
        };
        return current.frame;
      },
      dispose: releaseFrame,
    };
  }

  return {
    size: { width: track.displayWidth, height: track.displayHeight },
    durationSec,
    createFrameSource,
    close: () => {
      decoder.close();
      onClose();
    },
  };
}
