import { createId } from '@/src/libs/identifier/create-id';
import type { MediaDescription } from '@/src/libs/library/media-description';
import {
  buildEncoderFormat,
  RESOLUTION_SIZES,
} from '@/src/libs/output-format/output-format';
import type { EncoderFormat } from '@/src/types/output.type';
import type {
  Recording,
  UnfinishedRecording,
} from '@/src/types/recording.type';
import type { OutputFormat, Resolution } from '@/src/types/settings.type';

export const RECORDINGS_DIRECTORY = 'recordings';
export const MIN_FREE_BYTES = 500_000_000;

/** For 24 and 30 fps. */
const BITS_PER_SECOND: Record<Resolution, number> = {
  '720p': 8_000_000,
  '1080p': 16_000_000,
  '4k': 45_000_000,
};

export function selectRecordingFormat(format: OutputFormat): EncoderFormat {
  return buildEncoderFormat(format, BITS_PER_SECOND[format.resolution]);
}

export function createUnfinishedRecording(
  resolution: Resolution,
  epochMs: number,
): UnfinishedRecording {
  const id = createId();
  return {
    id,
    filePath: `${RECORDINGS_DIRECTORY}/${id}.mp4`,
    startedAt: new Date(epochMs).toISOString(),
    resolution,
  };
}

/** The recording's file, as media for a channel. */
export function describeRecording(
  recording: Recording,
  name: string,
): MediaDescription {
  return {
    kind: 'video',
    origin: 'files',
    sourceRef: recording.filePath,
    name,
    durationSec: recording.durationSec,
    ...RESOLUTION_SIZES[recording.resolution],
  };
}
