import type { Channel, Cue, Layer } from '@/src/types/channel.type';
import type { PlayableType } from '@/src/types/playable.type';
import type { OutputFormat } from '@/src/types/settings.type';

const BASE_BUDGET = 100;
export const CHANNEL_COST = 10;

/** Each replaces `CHANNEL_COST`. */
export const PLAYABLE_COSTS: Record<PlayableType, number> = {
  camera: 15,
  network: 20,
  text: CHANNEL_COST,
  countdown: CHANNEL_COST,
  generator: CHANNEL_COST,
};

export function computeBudgetLimit({ resolution, fps }: OutputFormat): number {
  return BASE_BUDGET * (resolution === '4k' ? 0.5 : 1) * (fps === 60 ? 0.8 : 1);
}

/** Bypassed effects count, so enabling one never fails. */
export function computeLayerCost({ source, effects }: Layer): number {
  const sourceCost =
    source.kind === 'playable'
      ? PLAYABLE_COSTS[source.playable.type]
      : CHANNEL_COST;
  return effects.reduce((total, effect) => total + effect.cost, sourceCost);
}

/** A channel with a cue reserves the larger of its two costs, so starting the cue never fails. */
export function computeShowCost(
  channels: Channel[],
  cues: Record<string, Cue> = {},
): number {
  return channels.reduce((total, channel) => {
    const cue = cues[channel.id];
    const cueCost = cue ? computeLayerCost(cue.layer) : 0;
    return total + Math.max(computeLayerCost(channel.layer), cueCost);
  }, 0);
}

/** 0 when `cost` fits. Reaching the limit exactly is allowed. */
export function computeMissingUnits(
  cost: number,
  format: OutputFormat,
): number {
  return Math.max(0, cost - computeBudgetLimit(format));
}
