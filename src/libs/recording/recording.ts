import { createId } from '@/src/libs/identifier/create-id';
import {
  buildEncoderFormat,
  RESOLUTION_SIZES,
} from '@/src/libs/output-format/output-format';
import type { Asset } from '@/src/types/asset.type';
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

/** The asset shares the recording's id and file. */
export function createRecordingAsset(
  recording: Recording,
  name: string,
): Asset {
  return {
    id: recording.id,
    kind: 'video',
    origin: 'files',
    sourceRef: recording.filePath,
    name,
    durationSec: recording.durationSec,
    ...RESOLUTION_SIZES[recording.resolution],
    addedAt: recording.startedAt,
  };
}
