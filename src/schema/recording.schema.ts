import { z } from 'zod';
import { RECORDINGS_DIRECTORY } from '@/src/libs/recording/recording';
import type {
  Recording,
  UnfinishedRecording,
} from '@/src/types/recording.type';
import { RESOLUTIONS } from '@/src/types/settings.type';

export const unfinishedRecordingSchema = z.object({
  id: z.string(),
  filePath: z
    .string()
    .regex(new RegExp(`^${RECORDINGS_DIRECTORY}/[\\w-]+\\.mp4$`)),
  startedAt: z.iso.datetime(),
  resolution: z.enum(RESOLUTIONS),
}) satisfies z.ZodType<UnfinishedRecording>;

export const recordingSchema: z.ZodType<Recording> =
  unfinishedRecordingSchema.extend({ durationSec: z.number().nonnegative() });
