import { z } from 'zod';
import {
  BLEND_MODES,
  FIT_MODES,
  TRANSITION_TYPES,
  type Layer,
} from '@/src/types/channel.type';
import {
  LAUNCH_TIMINGS,
  type LauncherRecord,
  type LaunchOptions,
  type StoredLauncherRecord,
} from '@/src/types/launcher.type';
import { channelSlidersSchema } from './channel.schema';
import { effectSchema } from './effect.schema';
import { playableSchema } from './playable.schema';

export const MAX_TRANSITION_SEC = 10;

const layerSchema: z.ZodType<Layer> = z.object({
  loadId: z.string(),
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('none') }),
    z.object({ kind: z.literal('asset'), assetId: z.string() }),
    z.object({ kind: z.literal('playable'), playable: playableSchema }),
  ]),
  blendMode: z.enum(BLEND_MODES),
  fitMode: z.enum(FIT_MODES),
  sliders: channelSlidersSchema,
  effects: z.array(effectSchema),
});

const headerSchema = z.object({
  // The id also names the item's thumbnail file and its cloud key.
  id: z.string().regex(/^[\w-]{1,32}$/),
  generation: z.int().nonnegative(),
  updatedAt: z.iso.datetime({ precision: 3 }),
});

const itemSchema = headerSchema.extend({ name: z.string(), order: z.int() });

export const launcherRecordSchema: z.ZodType<LauncherRecord> =
  z.discriminatedUnion('kind', [
    headerSchema.extend({ kind: z.literal('deleted') }),
    itemSchema.extend({
      kind: z.literal('asset'),
      payload: z.object({ assetId: z.string() }),
    }),
    itemSchema.extend({
      kind: z.literal('channelPreset'),
      payload: z.object({ layer: layerSchema }),
    }),
  ]);

export const storedLauncherRecordSchema: z.ZodType<StoredLauncherRecord> =
  launcherRecordSchema.and(
    z.object({ syncState: z.enum(['synced', 'pending', 'unavailable']) }),
  );

export const transitionSecSchema = z.number().min(0).max(MAX_TRANSITION_SEC);

export const launchOptionsSchema: z.ZodType<LaunchOptions> = z.object({
  timing: z.enum(LAUNCH_TIMINGS),
  transition: z.object({
    type: z.enum(TRANSITION_TYPES),
    durationSec: transitionSecSchema,
  }),
});
