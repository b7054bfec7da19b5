import { spawn } from 'node:child_process';
import {
  encodeAccessUnit,
  encodeFileHeader,
  encodeSequenceHeader,
} from '@/src/libs/stream/flv-writer';
import type { Size } from '@/src/types/common.type';
import type { AccessUnit, ParameterSets } from '@/src/types/stream-codec.type';
import { createFrameSplitter } from './frame-splitter';

export const BYTES_PER_PIXEL = 4;
/** Further behind than this, the decoder skips to the next keyframe. */
const MAX_PENDING_FRAME_COUNT = 15;

export interface FfmpegDecoderListener {
  /** `pixels` is RGBA and valid during the call. */
  onFrame(pixels: Uint8Array): void;
  onExit(): void;
}

export interface FfmpegDecoder {
  submitAccessUnit(accessUnit: AccessUnit): void;
  /** The listener is not called afterwards. */
  close(): void;
}

function buildArguments({ width, height }: Size): string[] {
  return [
    '-loglevel error',
    // Each of these removes a stage in which ffmpeg holds frames back.
    '-probesize 32 -analyzeduration 0 -flags low_delay -thread_type slice',
    '-f flv -i pipe:0',
    `-vf scale=${width}:${height}:in_color_matrix=bt709 -pix_fmt rgba`,
    '-fps_mode passthrough -threads 1 -flush_packets 1 -f rawvideo pipe:1',
  ].flatMap(group => group.split(' '));
}

/** Decodes H.264 to frames of `size`, whatever the size of the stream. */
export function startFfmpegDecoder(
  parameterSets: ParameterSets,
  size: Size,
  listener: FfmpegDecoderListener,
): FfmpegDecoder {
  const child = spawn('ffmpeg', buildArguments(size), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  let isOpen = true;
  let pendingFrameCount = 0;
  let isAwaitingKeyframe = false;

  const frameByteCount = size.width * size.height * BYTES_PER_PIXEL;
  child.stdout.on(
    'data',
    createFrameSplitter(frameByteCount, pixels => {
      pendingFrameCount = Math.max(0, pendingFrameCount - 1);
      if (isOpen) {
        listener.onFrame(pixels);
      }
    }),
  );
  child.on('close', () => isOpen && listener.onExit());
  // 'close' follows both a failed start and a broken pipe.
  child.on('error', () => {});
  child.stdin.on('error', () => {});
  child.stdin.write(encodeFileHeader());
  child.stdin.write(encodeSequenceHeader(parameterSets, 0));

  return {
    submitAccessUnit(accessUnit) {
      if (accessUnit.isKeyframe && !child.stdin.writableNeedDrain) {
        // Frames that ffmpeg discarded would otherwise count as pending for ever.
        pendingFrameCount = 0;
        isAwaitingKeyframe = false;
      }
      isAwaitingKeyframe ||= pendingFrameCount >= MAX_PENDING_FRAME_COUNT;
      if (!isAwaitingKeyframe) {
        pendingFrameCount += 1;
        child.stdin.write(encodeAccessUnit(accessUnit));
      }
    },
    close() {
      isOpen = false;
      child.kill('SIGKILL');
    },
  };
}
