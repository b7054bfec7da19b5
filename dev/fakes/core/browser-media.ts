import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  Input,
  type InputVideoTrack,
} from 'mediabunny';
import { Skia } from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import { MediaError, type MediaInfo } from '@/src/types/media.type';

export async function openVideoTrack(content: Blob): Promise<InputVideoTrack> {
  const input = new Input({
    source: new BlobSource(content),
    formats: ALL_FORMATS,
  });
  const track = await input.getPrimaryVideoTrack().catch(() => null);
  if (!track || !(await track.canDecode())) {
    throw new MediaError(
      'unsupportedFormat',
      'The file has no video track that this browser decodes',
    );
  }
  return track;
}

/** Null when `content` is not an image. The browser applies the EXIF orientation. */
function decodeImage(content: Blob): Promise<ImageBitmap | null> {
  return createImageBitmap(content).catch(() => null);
}

async function countImageFrames(content: Blob): Promise<number> {
  const data = Skia.Data.fromBytes(new Uint8Array(await content.arrayBuffer()));
  const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  const frameCount = animation?.getFrameCount() ?? 1;
  animation?.dispose();
  return frameCount;
}

export async function probeContent(content: Blob): Promise<MediaInfo> {
  const bitmap = await decodeImage(content);
  if (bitmap) {
    const kind = (await countImageFrames(content)) > 1 ? 'gif' : 'image';
    return {
      kind,
      size: { width: bitmap.width, height: bitmap.height },
      durationSec: null,
    };
  }
  const track = await openVideoTrack(content);
  const size = { width: track.displayWidth, height: track.displayHeight };
  return { kind: 'video', size, durationSec: await track.computeDuration() };
}

function encodePng(
  picture: ImageBitmap | HTMLCanvasElement | OffscreenCanvas,
  maxSize: Size,
): Promise<Blob> {
  const scale = Math.min(
    1,
    maxSize.width / picture.width,
    maxSize.height / picture.height,
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob();
}

export async function exportImage(content: Blob, maxSize: Size): Promise<Blob> {
  const bitmap = await decodeImage(content);
  if (!bitmap) {
    throw new MediaError(
      'unsupportedFormat',
      'The file is not an image that this browser decodes',
    );
  }
  return encodePng(bitmap, maxSize);
}

export async function exportThumbnail(
  content: Blob,
  maxSize: Size,
): Promise<Blob> {
  const bitmap = await decodeImage(content);
  if (bitmap) {
    return encodePng(bitmap, maxSize);
  }
  const track = await openVideoTrack(content);
  const firstFrame = await new CanvasSink(track).getCanvas(
    await track.getFirstTimestamp(),
  );
  if (!firstFrame) {
    throw new MediaError('corruptFile', 'The video track has no frame');
  }
  return encodePng(firstFrame.canvas, maxSize);
}
