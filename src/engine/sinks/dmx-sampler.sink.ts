import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
} from 'react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_SEND_INTERVAL_MS } from '@/src/libs/artnet/universe-sender';
import {
  SAMPLE_GRID_BYTE_COUNT,
  SAMPLE_GRID_SIZE,
} from '@/src/libs/dmx/sample-grid';
import type { DmxSample } from '@/src/types/dmx.type';
import type { SinkOptions } from '@/src/types/engine.type';

const TAPS_PER_AXIS = 8;

/** A box filter. Plain scaling would read one point per cell and flicker on fine detail. */
const CELL_AVERAGE_SHADER = `
uniform shader image;
uniform float2 cellSize;

half4 main(float2 position) {
  float3 sum = float3(0);
  for (int row = 0; row < ${TAPS_PER_AXIS}; row++) {
    for (int column = 0; column < ${TAPS_PER_AXIS}; column++) {
      float2 tap = (float2(column, row) + 0.5) / ${TAPS_PER_AXIS}.0;
      sum += image.eval((floor(position) + tap) * cellSize).rgb;
    }
  }
  return half4(sum / ${TAPS_PER_AXIS * TAPS_PER_AXIS}.0, 1);
}`;

interface GridReader {
  readGrid(image: SkImage): Uint8Array;
  dispose(): void;
}

function createGridReader(): GridReader {
  'worklet';
  const { width, height } = SAMPLE_GRID_SIZE;
  const surface = Skia.Surface.MakeOffscreen(width, height);
  const effect = Skia.RuntimeEffect.Make(CELL_AVERAGE_SHADER);
  if (!surface || !effect) {
    throw new Error(`Cannot create the ${width}x${height} DMX sample surface`);
  }
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();

  return {
    readGrid(image) {
      const imageShader = image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        MipmapMode.None,
      );
      const shader = effect.makeShaderWithChildren(
        [image.width() / width, image.height() / height],
        [imageShader],
      );
      paint.setShader(shader);
      canvas.drawPaint(paint);
      // A retained shader would force a copy of the mix at its next draw.
      paint.setShader(null);
      shader.dispose();
      imageShader.dispose();
      const pixels = canvas.readPixels(0, 0, {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
      });
      if (!pixels) {
        throw new Error('readPixels returned null for the DMX sample surface');
      }
      // RGBA_8888 yields bytes, never floats.
      return pixels as Uint8Array;
    },
    dispose() {
      paint.dispose();
      effect.dispose();
      surface.dispose();
    },
  };
}

/**
 * Calls `onSample` on the JavaScript runtime, at most once per DMX frame. While
 * `readsPixels` is false, the pixels are black and nothing is read from the GPU.
 */
export function createDmxSamplerSink(
  readsPixels: boolean,
  onSample: (sample: DmxSample) => void,
): SinkOptions {
  return {
    size: {
      width: SAMPLE_GRID_SIZE.width * TAPS_PER_AXIS,
      height: SAMPLE_GRID_SIZE.height * TAPS_PER_AXIS,
    },
    createSink: () => {
      'worklet';
      const gridReader = readsPixels ? createGridReader() : null;
      let pixels: Uint8Array = new Uint8Array(SAMPLE_GRID_BYTE_COUNT);
      let arePixelsStale = true;
      let lastSampleTimeMs = -Infinity;

      return {
        writeFrame(frame) {
          const { image, timeMs, masterLevel, modulatedValues } = frame;
          arePixelsStale = arePixelsStale || frame.hasChanged;
          if (timeMs - lastSampleTimeMs < MIN_SEND_INTERVAL_MS) {
            return;
          }
          lastSampleTimeMs = timeMs;
          if (gridReader && arePixelsStale) {
            pixels = gridReader.readGrid(image);
            arePixelsStale = false;
          }
          scheduleOnRN(onSample, { pixels, masterLevel, modulatedValues });
        },
        dispose: () => gridReader?.dispose(),
      };
    },
  };
}
