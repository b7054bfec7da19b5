import { BlendMode, type SkImage } from 'react-native-skia';
import { clamp } from '@/src/libs/math/clamp';
import { wrap } from '@/src/libs/math/wrap';
import type { BlendMode as LayerBlendMode } from '@/src/types/channel.type';
import type { Size } from '@/src/types/common.type';
import { hasFeedback } from '../plan/catalog';
import { buildLayerMatrix, getLayerBounds } from '../plan/layer-geometry';
import { COLORIZE_STAGE_ID, TRANSFORM_STAGE_ID } from '../plan/neutral-stages';
import type { LayerDraw } from '../plan/plan.type';
import {
  createChainShader,
  createEngineStage,
  createOpaqueFrame,
  type Stage,
} from './chain-shader';
import { drawScaledImage, toRect } from './draw-image';
import { renderEffectChain } from './effect-chain';
import {
  createPaint,
  trackTemporary,
  type RenderContext,
  type RenderTarget,
} from './render-context';

/** Skia's Multiply reads the destination in the shader. Over the opaque mix, Modulate needs no read. */
const SKIA_BLEND_MODES: Record<LayerBlendMode, BlendMode> = {
  normal: BlendMode.SrcOver,
  add: BlendMode.Plus,
  multiply: BlendMode.Modulate,
  screen: BlendMode.Screen,
  difference: BlendMode.Difference,
};

/** The `chroma` and `limits` values of the colorize stage. */
function listHueValues(hue: number): number[] {
  'worklet';
  const [red, green, blue] = [0, 4, 2].map(offset =>
    clamp(Math.abs(wrap(hue / 60 + offset, 6) - 3) - 1, 0, 1),
  );
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return [red - luma, green - luma, blue - luma, 1 / luma, 1 / (1 - luma)];
}

function listLookStages(layer: LayerDraw, sizePx: Size): Stage[] {
  'worklet';
  const stages: Stage[] = [];
  if (!layer.neutralStageIds.includes(COLORIZE_STAGE_ID)) {
    const values = [...listHueValues(layer.hue), layer.colorizeAmount];
    stages.push(createEngineStage('colorize', values));
  }
  if (!layer.neutralStageIds.includes(TRANSFORM_STAGE_ID)) {
    stages.push(createEngineStage('edges', [sizePx.width, sizePx.height]));
  }
  stages.push(createEngineStage('opacity', [layer.opacity]));
  if (layer.blendMode === 'multiply') {
    stages.push(createEngineStage('overWhite', []));
  }
  return stages;
}

/** The image of a chain that only stretches it and applies opacity. Skia draws that without a shader of ours. */
function findPlainImage(stages: Stage[]): SkImage | null {
  'worklet';
  const { image } = stages[0];
  const isPlain =
    stages.length === 2 &&
    image?.fittedSize.width === 1 &&
    image.fittedSize.height === 1 &&
    image.frame.rotationDeg === 0 &&
    !image.frame.isMirrored;
  return isPlain ? image.frame.image : null;
}

/** Gives a layer that processes the mix what `target` holds so far as its frame. */
function bindMixInput(
  context: RenderContext,
  target: RenderTarget,
  layer: LayerDraw,
): LayerDraw {
  'worklet';
  if (layer.input.kind !== 'mix') {
    return layer;
  }
  const image = trackTemporary(context, target.surface.makeImageSnapshot());
  return { ...layer, frame: createOpaqueFrame(image), fitMode: 'stretch' };
}

function drawStages(
  context: RenderContext,
  target: RenderTarget,
  layer: LayerDraw,
): void {
  'worklet';
  const { canvas, size } = target;
  const { scale } = layer.transform;
  const sizePx = { width: size.width * scale, height: size.height * scale };
  const stages = [
    ...renderEffectChain(context, bindMixInput(context, target, layer), size),
    ...listLookStages(layer, sizePx),
  ];
  const plainImage = findPlainImage(stages);
  const shader = plainImage ? null : createChainShader(context, stages);
  const paint = createPaint(context, shader);
  paint.setBlendMode(SKIA_BLEND_MODES[layer.blendMode]);
  if (plainImage) {
    paint.setAlphaf(layer.opacity);
    drawScaledImage(canvas, plainImage, toRect(size), paint);
    return;
  }

  // The padding holds the antialiased edges of the frame and of the margins.
  const bounds = getLayerBounds(layer, context.aspect);
  const paddingPx = Math.max(1, scale);
  const width = bounds.width + (2 * paddingPx) / sizePx.width;
  const height = bounds.height + (2 * paddingPx) / sizePx.height;
  canvas.concat(buildLayerMatrix(layer.transform, size));
  canvas.drawRect(
    { x: (1 - width) / 2, y: (1 - height) / 2, width, height },
    paint,
  );
}

/** Blends the layer onto `target` in one draw. An error disables the layer and no other. */
export function drawLayer(
  context: RenderContext,
  target: RenderTarget,
  layer: LayerDraw,
): void {
  'worklet';
  target.canvas.save();
  try {
    drawStages(context, target, layer);
  } catch (error) {
    context.onLayerError(layer.loadId, error);
  } finally {
    target.canvas.restore();
  }
}

/** Runs the feedback effects of a layer that this frame has not drawn, so their state stays current. */
export function advanceFeedback(
  context: RenderContext,
  layer: LayerDraw,
  size: Size,
): void {
  'worklet';
  const effectCount =
    layer.effects
      .map(effect => hasFeedback(effect.definition))
      .lastIndexOf(true) + 1;
  if (effectCount === 0 || layer.input.kind === 'mix') {
    return;
  }
  try {
    const effects = layer.effects.slice(0, effectCount);
    renderEffectChain(context, { ...layer, effects }, size);
  } catch (error) {
    context.onLayerError(layer.loadId, error);
  }
}
