import {
  CanvasSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { AlphaType, ColorType, type SkImage } from 'react-native-skia';
import type { FakeFiles } from '@/dev/fakes/core/fake-files';
import type { MixFrame } from '@/src/types/frame.type';
import type { FileEncoder } from '@/src/types/output.type';

const KEYFRAME_INTERVAL_SEC = 1;
/** Frames past this are dropped. It is high so that a test that steps the clock loses none. */
const MAX_QUEUED_FRAME_COUNT = 30;

export interface FakeFileEncoder extends FileEncoder {
  /** Fails the running encoding. The fragments that it has written stay. */
  failEncoding(): void;
  /** Resolves when every submitted frame has reached the encoder. */
  waitForQueuedFrames(): Promise<void>;
}

function readImage(image: SkImage): VideoFrame {
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixels) {
    throw new Error(`readPixels failed for a ${width}x${height} image`);
  }
  return new VideoFrame(pixels, {
    format: 'RGBX',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
  });
}

/** A fragmented MP4 is written in order, so each chunk extends the file. */
function createFileTarget(files: FakeFiles, fileUri: string): StreamTarget {
  const chunks: BlobPart[] = [];
  return new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write: ({ data }) => {
        chunks.push(new Blob([data]));
        return files.writeFile(
          fileUri,
          new Blob(chunks, { type: 'video/mp4' }),
        );
      },
    }),
  );
}

/** Writes a real H.264 MP4 with WebCodecs. */
export function createFakeFileEncoder(files: FakeFiles): FakeFileEncoder {
  let reportError: (error: Error) => void = () => {};
  let queue = Promise.resolve();

  const startEncoding: FileEncoder['startEncoding'] = async (
    fileUri,
    { size, fps, bitsPerSecond },
    onError,
  ) => {
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    const source = new CanvasSource(canvas, {
      codec: 'avc',
      bitrate: bitsPerSecond,
      keyFrameInterval: KEYFRAME_INTERVAL_SEC,
    });
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
      target: createFileTarget(files, fileUri),
    });
    output.addVideoTrack(source);
    await output.start();

    let firstTimeMs: number | undefined;
    let queuedFrameCount = 0;
    let isFinished = false;
    let failure: Error | undefined;
    reportError = error => {
      failure = error;
      onError(error);
    };

    async function encodeFrame(frame: VideoFrame, timestampSec: number) {
      context?.drawImage(frame, 0, 0, size.width, size.height);
      frame.close();
      await source.add(timestampSec, 1 / fps);
      queuedFrameCount -= 1;
    }

    function writeFrame({ image, timeMs }: MixFrame) {
      if (isFinished || failure || queuedFrameCount >= MAX_QUEUED_FRAME_COUNT) {
        return;
      }
      firstTimeMs ??= timeMs;
      const frame = readImage(image);
      const timestampSec = (timeMs - firstTimeMs) / 1000;
      queuedFrameCount += 1;
      queue = queue
        .then(() => encodeFrame(frame, timestampSec))
        .catch(reportError);
    }

    return {
      createSink: () => ({ writeFrame, dispose: () => {} }),
      finishEncoding: async () => {
        isFinished = true;
        await queue;
        if (failure || firstTimeMs === undefined) {
          await output.cancel();
          throw failure ?? new Error(`No frame was written to ${fileUri}`);
        }
        await output.finalize();
      },
    };
  };

  return {
    startEncoding,
    failEncoding: () =>
      reportError(new Error('The fake encoder was told to fail')),
    waitForQueuedFrames: () => queue,
  };
}
