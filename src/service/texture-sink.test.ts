import '@/test/support/engine/native-modules';
import type { MixFrame } from '@/src/types/frame.type';
import { createImage } from '@/test/support/engine/pictures';
import { loadSkia } from '@/test/support/engine/skia-runtime';
import { createTextureSink } from './texture-sink';

jest.mock('./skia-texture.adapter', () => ({
  createGpuSurface: ({ width, height }: { width: number; height: number }) =>
    jest.requireMock('react-native-skia').Skia.Surface.Make(width, height),
  exportTexture: () => BigInt(1),
}));

const SIZE = { width: 16, height: 9 };
const FPS = 25;
const FRAME_INTERVAL_MS = 1000 / FPS;
const START_TIME_MS = 5000;

beforeAll(loadSkia);

it('keeps clock timestamps when a busy encoder drops every third frame', () => {
  const encoder = { isReady: true, submitFrame: jest.fn() };
  const sink = createTextureSink(encoder, SIZE, FPS);
  const frame: Omit<MixFrame, 'timeMs'> = {
    image: createImage(SIZE, () => [0, 0, 0]),
    hasChanged: true,
    masterLevel: 1,
    modulatedValues: {},
  };

  for (let frameIndex = 0; frameIndex < 7; frameIndex++) {
    encoder.isReady = frameIndex % 3 !== 2;
    sink.writeFrame({
      ...frame,
      timeMs: START_TIME_MS + frameIndex * FRAME_INTERVAL_MS,
    });
  }

  const timestampsUs = encoder.submitFrame.mock.calls.map(call => call[1]);
  expect(timestampsUs).toEqual([0, 40_000, 120_000, 160_000, 240_000]);
});
