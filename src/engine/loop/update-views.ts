import { BlendMode, ImageFormat, Skia, type SkImage } from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import type { ThrottleLevel } from '@/src/types/engine.type';
import { selectMixChannels } from '../plan/channel-draws';
import type { ChannelDraw } from '../plan/plan.type';
import {
  createChannelPreview,
  createEffectTile,
  createGeneratorTile,
  processesMix,
} from '../plan/preview-draws';
import { drawScaledImage } from '../render/draw-image';
import { createUprightFrame } from '../render/chain-shader';
import { createPaint, trackTemporary } from '../render/render-context';
import { renderChannels, renderLayer } from '../render/render-preview';
import { scaleOutputSize } from './composite-size';
import { runGuarded, sendMessage } from './loop-messages';
import type { Loop, ViewSlot } from './loop.type';

export const MAX_THUMBNAIL_WIDTH_PX = 384;
const CAPTURE_WIDTH_PX = 224;
const CAPTURE_JPEG_QUALITY = 60;
/** Each view costs a buffer swap on the main thread, so a frame updates only this many thumbnails. */
const MAX_THUMBNAILS_PER_FRAME = 6;
/** Slightly under the frame intervals of 15 and 4 fps, so timing jitter skips no update. */
const THUMBNAIL_INTERVALS_MS: Record<ThrottleLevel, number> = {
  0: 60,
  1: 240,
  2: 240,
};
const MASTER_INTERVALS_MS: Record<ThrottleLevel, number> = {
  0: 0,
  1: 0,
  2: 60,
};

interface Thumbnail {
  signature: string;
  render(size: Size): SkImage;
}

/** Centres `image` in the view. The master is letterboxed, and a thumbnail is cropped. */
function presentImage(
  loop: Loop,
  view: ViewSlot,
  image: SkImage,
  signature: string,
): void {
  'worklet';
  const { size } = view;
  const selectWidth = view.target.kind === 'master' ? Math.min : Math.max;
  const width = selectWidth(size.width, size.height * loop.render.aspect);
  const height = width / loop.render.aspect;
  const x = (size.width - width) / 2;
  const y = (size.height - height) / 2;
  view.signature = signature;
  view.updateTimeMs = loop.time.timeMs;
  // Every presented image is opaque, so it needs no blending.
  const paint = createPaint(loop.render, null);
  paint.setBlendMode(BlendMode.Src);
  view.presenter.presentPicture(canvas => {
    canvas.drawColor(Skia.Color('black'));
    drawScaledImage(
      canvas,
      image,
      { x, y, width, height },
      paint,
      view.pixelRatio,
    );
  });
}

export function updateMasterViews(loop: Loop, image: SkImage): void {
  'worklet';
  const signature = `${loop.output.version}`;
  const intervalMs = MASTER_INTERVALS_MS[loop.throttleLevel];
  loop.views.forEach(view => {
    if (
      view.target.kind === 'master' &&
      view.signature !== signature &&
      loop.time.timeMs - view.updateTimeMs >= intervalMs
    ) {
      runGuarded(loop, () => presentImage(loop, view, image, signature));
    }
  });
}

/** What the preview of a channel draws. The input of an effect tile falls back to the mix below. */
function listPreviewChannels(
  loop: Loop,
  channelId: string,
  purpose: 'thumbnail' | 'effectInput',
): ChannelDraw[] {
  'worklet';
  const index = loop.channels.findIndex(draw => draw.channelId === channelId);
  if (index < 0) {
    return [];
  }
  const channel = loop.channels[index];
  const showsMixBelow =
    processesMix(channel) || (purpose === 'effectInput' && !channel.layer);
  const channelsBelow = showsMixBelow
    ? selectMixChannels(loop.channels.slice(0, index), loop.render.aspect)
    : [];
  return [...channelsBelow, createChannelPreview(channel)];
}

function joinSignatures(channels: ChannelDraw[]): string {
  'worklet';
  return channels.map(channel => channel.signature).join();
}

/** `effectInputs` holds the input image of each channel's effect tiles for one frame. */
function describeThumbnail(
  loop: Loop,
  nativeId: number,
  { target }: ViewSlot,
  effectInputs: Map<string, SkImage>,
): Thumbnail | null {
  'worklet';
  const { render, time, inputs } = loop;
  const context = { catalog: loop.options.catalog, time, inputs };
  const tileId = `view ${nativeId}`;

  if (target.kind === 'channel') {
    const channels = listPreviewChannels(loop, target.channelId, 'thumbnail');
    return {
      signature: joinSignatures(channels),
      render: size => renderChannels(render, channels, size, 'black'),
    };
  }
  if (target.kind === 'generator') {
    const generator = createGeneratorTile(
      context,
      tileId,
      target.generatorType,
    );
    return (
      generator && {
        signature: generator.signature,
        render: size => renderLayer(render, generator, size),
      }
    );
  }
  if (target.kind === 'effect') {
    const { channelId, effectType } = target;
    const tile = createEffectTile(context, tileId, effectType);
    const inputChannels = listPreviewChannels(loop, channelId, 'effectInput');
    const background = inputChannels.length > 1 ? 'black' : 'transparent';
    // The tile reads an image, so its GPU program is the same for every channel.
    return (
      tile && {
        signature: joinSignatures(inputChannels) + tile.signature,
        render: size => {
          const image =
            effectInputs.get(channelId) ??
            renderChannels(render, inputChannels, size, background);
          effectInputs.set(channelId, image);
          const frame = createUprightFrame(image);
          return renderLayer(render, { ...tile, frame }, size);
        },
      }
    );
  }
  return null;
}

/** Redraws the changed thumbnails that have waited longest. */
export function updateThumbnails(loop: Loop, outputSize: Size): void {
  'worklet';
  const intervalMs = THUMBNAIL_INTERVALS_MS[loop.throttleLevel];
  const effectInputs = new Map<string, SkImage>();
  let remainingCount = MAX_THUMBNAILS_PER_FRAME;

  const updateThumbnail = (nativeId: number, view: ViewSlot) => {
    const thumbnail = describeThumbnail(loop, nativeId, view, effectInputs);
    if (!thumbnail || thumbnail.signature === view.signature) {
      return;
    }
    // A first draw may compile a GPU program, so it is the only one of its frame.
    const mayCompile =
      view.signature === null && view.target.kind !== 'channel';
    remainingCount = mayCompile ? 0 : remainingCount - 1;
    const { width, height } = view.size;
    const widthPx =
      Math.max(width, height * loop.render.aspect) * view.pixelRatio;
    const size = scaleOutputSize(
      outputSize,
      Math.min(widthPx, MAX_THUMBNAIL_WIDTH_PX),
    );
    presentImage(loop, view, thumbnail.render(size), thumbnail.signature);
  };

  Array.from(loop.views)
    .filter(([, view]) => loop.time.timeMs - view.updateTimeMs >= intervalMs)
    .sort(([, first], [, second]) => first.updateTimeMs - second.updateTimeMs)
    .forEach(([nativeId, view]) => {
      if (remainingCount > 0) {
        runGuarded(loop, () => updateThumbnail(nativeId, view));
      }
    });
}

function encodeThumbnail(
  loop: Loop,
  channelId: string,
  outputSize: Size,
): string | null {
  'worklet';
  const channels = listPreviewChannels(loop, channelId, 'thumbnail');
  if (!channels[channels.length - 1]?.layer) {
    return null;
  }
  const size = scaleOutputSize(outputSize, CAPTURE_WIDTH_PX);
  const image = renderChannels(loop.render, channels, size, 'black');
  const rasterImage = image.makeNonTextureImage();
  return (
    rasterImage &&
    trackTemporary(loop.render, rasterImage).encodeToBase64(
      ImageFormat.JPEG,
      CAPTURE_JPEG_QUALITY,
    )
  );
}

export function answerThumbnailRequests(loop: Loop, outputSize: Size): void {
  'worklet';
  loop.thumbnailRequests.splice(0).forEach(({ requestId, channelId }) => {
    let base64: string | null = null;
    runGuarded(loop, () => {
      base64 = encodeThumbnail(loop, channelId, outputSize);
    });
    sendMessage(loop, { kind: 'thumbnail', requestId, base64 });
  });
}
