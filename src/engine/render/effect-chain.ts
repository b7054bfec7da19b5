import { BlendMode, type SkImage } from 'react-native-skia';
import { clamp } from '@/src/libs/math/clamp';
import type { Size } from '@/src/types/common.type';
import type {
  ImageFilterStage,
  ShaderStage,
} from '@/src/types/effect-definition.type';
import { hasFeedback } from '../plan/catalog';
import { FULL_FRAME, getFittedSize } from '../plan/layer-geometry';
import { MARGINS_STAGE_ID } from '../plan/neutral-stages';
import type { EffectPlan, LayerDraw } from '../plan/plan.type';
import {
  createChainShader,
  createEngineStage,
  stretchImage,
  type Stage,
} from './chain-shader';
import { toRect } from './draw-image';
import {
  beginTarget,
  createPaint,
  trackTemporary,
  type RenderContext,
} from './render-context';
import { buildStageSource } from './stage-sources';

/** A multi-sample effect that would evaluate more stages per pixel reads an intermediate image. */
const MAX_NESTED_EVALUATIONS = 12;
/** OpenGL ES 3 guarantees only 224 uniform vectors, and a colour matrix takes three. */
const MAX_STAGE_COUNT = 16;
/** A generator costs about as much as this many stages. */
const GENERATOR_EVALUATIONS = 4;
/** A filter runs at the smallest power-of-two fraction of the size that keeps this radius. */
const MIN_FILTER_RADIUS_PX = 2;
const MAX_FILTER_REDUCTION = 16;
const MAX_FEEDBACK_DELTA_SEC = 0.25;

/** The stages of one draw, and how many stage evaluations one sample of it takes. */
interface Chain {
  stages: Stage[];
  evaluationCount: number;
}

function createImageChain(image: SkImage): Chain {
  'worklet';
  const stage = createEngineStage('image', [], stretchImage(image));
  return { stages: [stage], evaluationCount: 1 };
}

function appendStage(chain: Chain, stage: Stage, sampleCount: number): Chain {
  'worklet';
  return {
    stages: [...chain.stages, stage],
    evaluationCount: 1 + sampleCount * chain.evaluationCount,
  };
}

/** The caller owns the returned image. */
function renderPass(context: RenderContext, chain: Chain, size: Size): SkImage {
  'worklet';
  const paint = createPaint(context, createChainShader(context, chain.stages));
  paint.setBlendMode(BlendMode.Src);
  const { canvas, surface } = beginTarget(context, 'pass', size, 'transparent');
  canvas.save();
  canvas.scale(size.width, size.height);
  canvas.drawRect(toRect(FULL_FRAME), paint);
  canvas.restore();
  return surface.makeImageSnapshot();
}

function flattenChain(context: RenderContext, chain: Chain, size: Size): Chain {
  'worklet';
  return createImageChain(
    trackTemporary(context, renderPass(context, chain, size)),
  );
}

function applyImageFilter(
  context: RenderContext,
  input: Chain,
  stage: ImageFilterStage,
  radius: number,
  size: Size,
): Chain {
  'worklet';
  const reduction = clamp(
    2 ** Math.floor(Math.log2((radius * size.height) / MIN_FILTER_RADIUS_PX)),
    1,
    MAX_FILTER_REDUCTION,
  );
  const passSize = {
    width: Math.ceil(size.width / reduction),
    height: Math.ceil(size.height / reduction),
  };
  const image = trackTemporary(context, renderPass(context, input, passSize));
  const paint = createPaint(context, null);
  paint.setImageFilter(
    trackTemporary(context, stage.createFilter(radius * passSize.height)),
  );
  const target = beginTarget(context, 'pass', passSize, 'transparent');
  target.canvas.drawImage(image, 0, 0, paint);
  return createImageChain(
    trackTemporary(context, target.surface.makeImageSnapshot()),
  );
}

function createBlankImage(context: RenderContext): SkImage {
  'worklet';
  const size = { width: 1, height: 1 };
  const { surface } = beginTarget(context, 'pass', size, 'transparent');
  return surface.makeImageSnapshot();
}

/** Renders `stage` over its own last output, and keeps the result for the next frame. */
function applyFeedback(
  context: RenderContext,
  input: Chain,
  effectId: string,
  stage: Stage,
  size: Size,
): Chain {
  'worklet';
  const { feedback, timeMs } = context;
  const previous = feedback.get(effectId) ?? {
    image: createBlankImage(context),
    timeMs,
  };
  feedback.delete(effectId);
  trackTemporary(context, previous.image);
  const deltaSec = (timeMs - previous.timeMs) / 1000;
  const feedbackStage = {
    ...stage,
    values: [...stage.values, Math.min(deltaSec, MAX_FEEDBACK_DELTA_SEC)],
    image: stretchImage(previous.image),
  };
  const image = renderPass(context, appendStage(input, feedbackStage, 1), size);
  feedback.set(effectId, { image, timeMs });
  return createImageChain(image);
}

function applyShader(
  context: RenderContext,
  input: Chain,
  { id, definition, values }: EffectPlan,
  shaderStage: ShaderStage,
  size: Size,
): Chain {
  'worklet';
  const stage = {
    key: `effect ${definition.type}`,
    getSource: () => buildStageSource(definition, shaderStage),
    values,
  };
  return hasFeedback(definition)
    ? applyFeedback(context, input, id, stage, size)
    : appendStage(input, stage, definition.sampleCount);
}

function needsIntermediatePass(
  { stages, evaluationCount }: Chain,
  sampleCount: number,
): boolean {
  'worklet';
  return (
    stages.length >= MAX_STAGE_COUNT ||
    (sampleCount > 1 &&
      evaluationCount > 1 &&
      sampleCount * evaluationCount > MAX_NESTED_EVALUATIONS)
  );
}

function applyEffect(
  context: RenderContext,
  chain: Chain,
  effect: EffectPlan,
  size: Size,
): Chain {
  'worklet';
  const { stage, sampleCount } = effect.definition;
  const { values } = effect;
  const input = needsIntermediatePass(chain, sampleCount)
    ? flattenChain(context, chain, size)
    : chain;
  switch (stage.kind) {
    case 'shader':
      return applyShader(context, input, effect, stage, size);
    case 'imageFilter':
      return applyImageFilter(context, input, stage, values[0], size);
    case 'colorMatrix':
      return appendStage(input, createEngineStage('colorMatrix', values), 1);
  }
}

/** An axis that the frame fills gets no edge, so its border pixels stay opaque. */
function createMarginsStage(fittedSize: Size, size: Size): Stage {
  'worklet';
  const slopeX = fittedSize.width < 1 ? size.width : 0;
  const slopeY = fittedSize.height < 1 ? size.height : 0;
  return createEngineStage('margins', [
    slopeX > 0 ? (fittedSize.width * slopeX + 1) / 2 : 1,
    slopeY > 0 ? (fittedSize.height * slopeY + 1) / 2 : 1,
    slopeX,
    slopeY,
  ]);
}

function createInputChain(
  context: RenderContext,
  { input, frame, fitMode, neutralStageIds }: LayerDraw,
  size: Size,
): Chain {
  'worklet';
  if (input.kind === 'generator') {
    const { definition, values } = input;
    const stage = {
      key: `generator ${definition.type}`,
      getSource: () => buildStageSource(definition, definition.stage),
      values,
    };
    return { stages: [stage], evaluationCount: GENERATOR_EVALUATIONS };
  }
  if (!frame) {
    throw new Error(`A layer with input kind ${input.kind} needs a frame`);
  }
  const fittedSize = getFittedSize(frame, fitMode, context.aspect);
  const image = { frame, fittedSize };
  const stages = neutralStageIds.includes(MARGINS_STAGE_ID)
    ? [createEngineStage(frame.isOpaque ? 'opaqueImage' : 'image', [], image)]
    : [
        createEngineStage('image', [], image),
        createMarginsStage(fittedSize, size),
      ];
  return { stages, evaluationCount: 1 };
}

/**
 * Draws the intermediate passes of the layer's source, fit and effects at
 * `size`, and returns the stages that remain. A feedback effect runs once per
 * frame, and a later chain in the same frame starts from its output.
 */
export function renderEffectChain(
  context: RenderContext,
  layer: LayerDraw,
  size: Size,
): Stage[] {
  'worklet';
  const { feedback, timeMs } = context;
  const renderedCount =
    layer.effects
      .map(({ id }) => feedback.get(id)?.timeMs === timeMs)
      .lastIndexOf(true) + 1;
  const output = feedback.get(layer.effects[renderedCount - 1]?.id);
  const input = output
    ? createImageChain(output.image)
    : createInputChain(context, layer, size);
  return layer.effects
    .slice(renderedCount)
    .reduce((chain, effect) => applyEffect(context, chain, effect, size), input)
    .stages;
}
