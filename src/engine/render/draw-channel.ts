import type { ChannelDraw, LayerDraw } from '../plan/plan.type';
import { toRect } from './draw-image';
import { drawLayer } from './draw-layer';
import {
  beginTarget,
  createPaint,
  trackTemporary,
  type RenderContext,
  type RenderTarget,
} from './render-context';

/** A zoom enlarges the outgoing layer by this factor, and the incoming one from its reciprocal. */
const ZOOM_FACTOR = 2;

function drawChannelLayer(
  context: RenderContext,
  target: RenderTarget,
  channel: ChannelDraw,
  layer: LayerDraw | null,
  zoom: number,
): void {
  'worklet';
  if (layer) {
    drawLayer(context, target, {
      ...layer,
      opacity: channel.isMuted ? 0 : layer.opacity,
      neutralStageIds: zoom === 1 ? layer.neutralStageIds : [],
      transform: { ...layer.transform, scale: layer.transform.scale * zoom },
    });
  }
}

/**
 * Blends the channel onto `target`. A transition blends each of its layers onto
 * the backdrop separately and mixes the results, which is right for any two
 * blend modes and for layers with transparency.
 */
export function drawChannel(
  context: RenderContext,
  target: RenderTarget,
  channel: ChannelDraw,
): void {
  'worklet';
  const { layer, transition } = channel;
  if (!transition) {
    drawChannelLayer(context, target, channel, layer, 1);
    return;
  }
  const { type, progress, outgoing } = transition;
  const zoomFactor = type === 'zoom' ? ZOOM_FACTOR : 1;

  const incoming = beginTarget(context, 'transition', target.size, 'black');
  const backdrop = trackTemporary(context, target.surface.makeImageSnapshot());
  incoming.canvas.drawImage(backdrop, 0, 0);
  const incomingZoom = zoomFactor ** (progress - 1);
  drawChannelLayer(context, incoming, channel, layer, incomingZoom);
  drawChannelLayer(context, target, channel, outgoing, zoomFactor ** progress);

  const paint = createPaint(context, null);
  paint.setAlphaf(type === 'wipe' ? 1 : progress);
  const { width, height } = target.size;
  const region = toRect({
    width: type === 'wipe' ? Math.round(width * progress) : width,
    height,
  });
  target.canvas.drawImageRect(
    trackTemporary(context, incoming.surface.makeImageSnapshot()),
    region,
    region,
    paint,
  );
}
