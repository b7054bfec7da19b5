import { BlendMode, type SkShader } from 'react-native-skia';
import { clamp } from '@/src/libs/math/clamp';
import { wrap } from '@/src/libs/math/wrap';
import type { BlendMode as LayerBlendMode } from '@/src/types/channel.type';
import type { Size } from '@/src/types/common.type';
import { hasFeedback } from '../plan/catalog';
import { buildLayerMatrix, getLayerBounds } from '../plan/layer-geometry';
import type { LayerDraw } from '../plan/plan.type';
import { createChainShader } from './effect-chain';
import { createUprightFrame } from './frame-shader';
import {
  createPaint,
  getProgram,
  trackTemporary,
  type RenderContext,
  type RenderTarget,
} from './render-context';
import { LOOK_SKSL } from './stage-sksl';

/** Skia's Multiply reads the destination in the shader. Over the opaque mix, Modulate needs no read. */
const SKIA_BLEND_MODES: Record<LayerBlendMode, BlendMode> = {
  normal: BlendMode.SrcOver,
  add: BlendMode.Plus,
  multiply: BlendMode.Modulate,
  screen: BlendMode.Screen,
  difference: BlendMode.Difference,
};

/** The `chroma` and `chromaLimits` uniforms of `LOOK_SKSL`. */
function listHueUniforms(hue: number): number[] {
  'worklet';
  const [red, green, blue] = [0, 4, 2].map(offset =>
    clamp(Math.abs(wrap(hue / 60 + offset, 6) - 3) - 1, 0, 1),
  );
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return [red - luma, green - luma, blue - luma, 1 / luma, 1 / (1 - luma)];
}

function createLookShader(
  context: RenderContext,
  layer: LayerDraw,
  source: SkShader,
  sizePx: Size,
): SkShader {
  'worklet';
  const uniforms = [
    sizePx.width,
    sizePx.height,
    ...listHueUniforms(layer.hue),
    layer.colorizeAmount,
    layer.opacity,
    layer.blendMode === 'multiply' ? 1 : 0,
  ];
  const program = getProgram(context, 'look', () => LOOK_SKSL);
  return trackTemporary(
    context,
    program.makeShaderWithChildren(uniforms, [source]),
  );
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
  return { ...layer, frame: createUprightFrame(image), fitMode: 'stretch' };
}

/** Blends the layer onto `target` in one draw. An error disables the layer and no other. */
export function drawLayer(
  context: RenderContext,
  target: RenderTarget,
  layer: LayerDraw,
): void {
  'worklet';
  const { canvas, size } = target;
  canvas.save();
  try {
    const { scale } = layer.transform;
    const sizePx = { width: size.width * scale, height: size.height * scale };
    const chainShader = createChainShader(
      context,
      bindMixInput(context, target, layer),
      size,
    );
    const paint = createPaint(
      context,
      createLookShader(context, layer, chainShader, sizePx),
    );
    paint.setBlendMode(SKIA_BLEND_MODES[layer.blendMode]);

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
  } catch (error) {
    context.onLayerError(layer.loadId, error);
  } finally {
    canvas.restore();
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
    createChainShader(context, { ...layer, effects }, size);
  } catch (error) {
    context.onLayerError(layer.loadId, error);
  }
}
