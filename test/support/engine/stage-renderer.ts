import './native-modules';
import {
  AlphaType,
  BlendMode,
  ColorType,
  type SkImage,
} from 'react-native-skia';
import { evaluateStage } from '@/src/engine/plan/evaluate-stage';
import type { LayerDraw } from '@/src/engine/plan/plan.type';
import { createChainShader } from '@/src/engine/render/chain-shader';
import { renderEffectChain } from '@/src/engine/render/effect-chain';
import {
  beginTarget,
  createPaint,
  createRenderContext,
  releaseResourcesBefore,
  releaseTemporaries,
  trackTemporary,
} from '@/src/engine/render/render-context';
import {
  createModulator,
  INITIAL_MODULATION_INPUTS,
} from '@/src/libs/modulation/modulation';
import { createSlider } from '@/src/libs/slider/slider-ref';
import type { Size } from '@/src/types/common.type';
import type {
  EffectDefinition,
  GeneratorDefinition,
  ParameterValues,
} from '@/src/types/effect-definition.type';
import type { Picture } from './pictures';

export type StageDefinition = EffectDefinition | GeneratorDefinition;

export interface StageRequest {
  /** The input of an effect, one image per frame. A generator ignores it. */
  inputs: SkImage[];
  size: Size;
  /** Parameters that differ from their defaults. */
  values?: ParameterValues;
  /** The part of the frame to render, in pixels. The default is all of it. */
  region?: Size & { x: number; y: number };
}

/** At 120 BPM the frames fall on beats 2.1, 2.36, 2.62 and so on. */
const START_TIME_MS = 1050;
const FRAME_INTERVAL_MS = 130;
const BPM = 120;
const AUDIO = { low: 0.8, mid: 0.6, high: 0.5, level: 0.7 };

const context = createRenderContext((_loadId, error) => {
  throw error;
});

function buildLayer(
  definition: StageDefinition,
  values: ParameterValues,
  image: SkImage,
): LayerDraw {
  const { timeMs } = context;
  const modulator = createModulator(
    { timeMs, deltaSec: 0, beatPosition: (timeMs * BPM) / 60_000, bpm: BPM },
    { ...INITIAL_MODULATION_INPUTS, audio: AUDIO },
    {},
  );
  const sliders = Object.entries(values).map(([name, value]) => [
    name,
    { ...createSlider(definition.parameters[name]), value },
  ]);
  const stageValues = evaluateStage(
    modulator,
    'stage',
    definition,
    Object.fromEntries(sliders),
  );
  const chainFields: Pick<LayerDraw, 'input' | 'effects'> =
    'category' in definition
      ? {
          input: { kind: 'frames' },
          effects: [{ id: 'stage', definition, values: stageValues }],
        }
      : {
          input: { kind: 'generator', definition, values: stageValues },
          effects: [],
        };
  return {
    ...chainFields,
    frame: { image, rotationDeg: 0, isMirrored: false, isOpaque: false },
    fitMode: 'stretch',
    neutralStageIds: ['margins'],
    loadId: 'stage',
    signature: '',
    blendMode: 'normal',
    opacity: 1,
    hue: 0,
    colorizeAmount: 0,
    transform: { tx: 0, ty: 0, scale: 1, rotationDeg: 0 },
    playback: {
      isPaused: false,
      speed: 1,
      inPoint: 0,
      outPoint: 1,
      restartCount: 0,
    },
  };
}

/**
 * Renders one stage through the engine's chain, one frame per input. Unlike the
 * mix, the pictures keep their alpha, and their colours are premultiplied.
 * Programs are cached by `type`, so a modified definition needs its own type.
 */
export function renderStage(
  definition: StageDefinition,
  { inputs, size, values = {}, region = { x: 0, y: 0, ...size } }: StageRequest,
): Picture[] {
  const { width, height } = region;
  context.aspect = size.width / size.height;
  releaseResourcesBefore(context, Infinity);
  return inputs.map((input, frameIndex) => {
    context.timeMs = START_TIME_MS + frameIndex * FRAME_INTERVAL_MS;
    const layer = buildLayer(definition, values, input);
    const paint = createPaint(
      context,
      createChainShader(context, renderEffectChain(context, layer, size)),
    );
    paint.setBlendMode(BlendMode.Src);
    const { canvas, surface } = beginTarget(
      context,
      'mix',
      region,
      'transparent',
    );
    canvas.save();
    canvas.translate(-region.x, -region.y);
    canvas.scale(size.width, size.height);
    canvas.drawRect({ x: 0, y: 0, width: 1, height: 1 }, paint);
    canvas.restore();
    const data = trackTemporary(
      context,
      surface.makeImageSnapshot(),
    ).readPixels(0, 0, {
      width,
      height,
      alphaType: AlphaType.Premul,
      colorType: ColorType.RGBA_8888,
    });
    releaseTemporaries(context);
    return { width, height, data: Uint8Array.from(data ?? []) };
  });
}
