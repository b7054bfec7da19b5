import { BlendMode, type SkImage, type SkShader } from 'react-native-skia';
import { clamp } from '@/src/libs/math/clamp';
import type { Size } from '@/src/types/common.type';
import type {
  ImageFilterStage,
  ShaderStage,
} from '@/src/types/effect-definition.type';
import { hasFeedback } from '../plan/catalog';
import { FULL_FRAME, getFittedSize } from '../plan/layer-geometry';
import type { EffectPlan, LayerDraw } from '../plan/plan.type';
import { toRect } from './draw-image';
import { createFrameShader, createImageShader } from './frame-shader';
import {
  beginTarget,
  createPaint,
  getProgram,
  trackTemporary,
  type RenderContext,
} from './render-context';
import {
  buildEffectSksl,
  buildGeneratorSksl,
  COLOR_MATRIX_SKSL,
} from './stage-sksl';

/** A multi-sample effect that would evaluate more stages per pixel reads an intermediate image. */
const MAX_NESTED_EVALUATIONS = 12;
/** A generator costs about as much as this many stages. */
const GENERATOR_EVALUATIONS = 4;
/** A filter runs at the smallest power-of-two reduction that keeps this radius. */
const MIN_FILTER_RADIUS_PX = 2;
const MAX_FILTER_REDUCTION = 16;
const MAX_FEEDBACK_DELTA_SEC = 0.25;

/** Nested stages in coordinates 0..1, and the number of stages that one sample evaluates. */
interface Chain {
  shader: SkShader;
  evaluationCount: number;
}

function createImageChain(context: RenderContext, image: SkImage): Chain {
  'worklet';
  return { shader: createImageShader(context, image), evaluationCount: 1 };
}

/** The caller owns the returned image. */
function renderPass(
  context: RenderContext,
  shader: SkShader,
  size: Size,
): SkImage {
  'worklet';
  const paint = createPaint(context, shader);
  paint.setBlendMode(BlendMode.Src);
  const { canvas, surface } = beginTarget(context, 'pass', size, 'transparent');
  canvas.save();
  canvas.scale(size.width, size.height);
  canvas.drawRect(toRect(FULL_FRAME), paint);
  canvas.restore();
  return surface.makeImageSnapshot();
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
  const image = trackTemporary(
    context,
    renderPass(context, input.shader, passSize),
  );
  const paint = createPaint(context, null);
  paint.setImageFilter(
    trackTemporary(context, stage.createFilter(radius * passSize.height)),
  );
  const target = beginTarget(context, 'pass', passSize, 'transparent');
  target.canvas.drawImage(image, 0, 0, paint);
  return createImageChain(
    context,
    trackTemporary(context, target.surface.makeImageSnapshot()),
  );
}

function createBlankImage(context: RenderContext): SkImage {
  'worklet';
  const size = { width: 1, height: 1 };
  const { surface } = beginTarget(context, 'pass', size, 'transparent');
  return surface.makeImageSnapshot();
}

function applyShader(
  context: RenderContext,
  input: Chain,
  { id, definition, values }: EffectPlan,
  stage: ShaderStage,
  size: Size,
): Chain {
  'worklet';
  const { sampleCount } = definition;
  const needsPass =
    sampleCount > 1 &&
    input.evaluationCount > 1 &&
    sampleCount * input.evaluationCount > MAX_NESTED_EVALUATIONS;
  const source = needsPass
    ? createImageChain(
        context,
        trackTemporary(context, renderPass(context, input.shader, size)),
      )
    : input;
  const program = getProgram(context, `effect ${definition.type}`, () =>
    buildEffectSksl(definition, stage),
  );
  const uniforms = [context.aspect, ...values];
  if (!hasFeedback(definition)) {
    return {
      shader: trackTemporary(
        context,
        program.makeShaderWithChildren(uniforms, [source.shader]),
      ),
      evaluationCount: 1 + sampleCount * source.evaluationCount,
    };
  }

  const previous = context.feedback.get(id) ?? {
    image: createBlankImage(context),
    timeMs: context.timeMs,
  };
  context.feedback.set(id, previous);
  const deltaSec = (context.timeMs - previous.timeMs) / 1000;
  const shader = trackTemporary(
    context,
    program.makeShaderWithChildren(
      [...uniforms, Math.min(deltaSec, MAX_FEEDBACK_DELTA_SEC)],
      [source.shader, createImageShader(context, previous.image)],
    ),
  );
  const image = renderPass(context, shader, size);
  previous.image.dispose();
  context.feedback.set(id, { image, timeMs: context.timeMs });
  return createImageChain(context, image);
}

function applyEffect(
  context: RenderContext,
  input: Chain,
  effect: EffectPlan,
  size: Size,
): Chain {
  'worklet';
  const { stage } = effect.definition;
  switch (stage.kind) {
    case 'shader':
      return applyShader(context, input, effect, stage, size);
    case 'imageFilter':
      return applyImageFilter(context, input, stage, effect.values[0], size);
    case 'colorMatrix':
      return {
        shader: trackTemporary(
          context,
          getProgram(
            context,
            'colorMatrix',
            () => COLOR_MATRIX_SKSL,
          ).makeShaderWithChildren(effect.values, [input.shader]),
        ),
        evaluationCount: 1 + input.evaluationCount,
      };
  }
}

function createInputChain(
  context: RenderContext,
  { input, frame, fitMode }: LayerDraw,
  size: Size,
): Chain {
  'worklet';
  if (input.kind === 'generator') {
    const { definition, values } = input;
    const program = getProgram(context, `generator ${definition.type}`, () =>
      buildGeneratorSksl(definition),
    );
    return {
      shader: trackTemporary(
        context,
        program.makeShader([context.aspect, ...values]),
      ),
      evaluationCount: GENERATOR_EVALUATIONS,
    };
  }
  if (!frame) {
    throw new Error(`A layer with input kind ${input.kind} needs a frame`);
  }
  const fittedSize = getFittedSize(frame, fitMode, context.aspect);
  return {
    shader: createFrameShader(context, frame, fittedSize, size),
    evaluationCount: 1,
  };
}

/**
 * The layer's source, fit and effects as one shader in coordinates 0..1. It
 * draws the intermediate passes, at `size`. A feedback effect runs once per
 * frame, and a later chain in the same frame starts from its output.
 */
export function createChainShader(
  context: RenderContext,
  layer: LayerDraw,
  size: Size,
): SkShader {
  'worklet';
  let chain: Chain | null = null;
  let startIndex = layer.effects.length;
  while (startIndex > 0 && !chain) {
    const output = context.feedback.get(layer.effects[startIndex - 1].id);
    if (output?.timeMs === context.timeMs) {
      chain = createImageChain(context, output.image);
    } else {
      startIndex--;
    }
  }
  return layer.effects
    .slice(startIndex)
    .reduce(
      (input, effect) => applyEffect(context, input, effect, size),
      chain ?? createInputChain(context, layer, size),
    ).shader;
}
