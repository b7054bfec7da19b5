import type { SkImage } from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import type { ChannelDraw, LayerDraw } from '../plan/plan.type';
import { drawChannel } from './draw-channel';
import { drawLayer } from './draw-layer';
import {
  beginTarget,
  trackTemporary,
  type RenderContext,
} from './render-context';

/** Draws `channels` in order. The image is valid until the temporaries are released. */
export function renderChannels(
  context: RenderContext,
  channels: ChannelDraw[],
  size: Size,
  background: 'black' | 'transparent',
): SkImage {
  'worklet';
  const target = beginTarget(context, 'mix', size, background);
  channels.forEach(channel => drawChannel(context, target, channel));
  return trackTemporary(context, target.surface.makeImageSnapshot());
}

/** Draws `layer` over black. The image is valid until the temporaries are released. */
export function renderLayer(
  context: RenderContext,
  layer: LayerDraw,
  size: Size,
): SkImage {
  'worklet';
  const target = beginTarget(context, 'mix', size, 'black');
  drawLayer(context, target, layer);
  return trackTemporary(context, target.surface.makeImageSnapshot());
}
