import { copyLayer, replaceLayerSource } from '@/src/libs/channel/layer';
import { BEATS_PER_BAR, getBeatPosition } from '@/src/libs/tempo/beat-clock';
import type { BeatClock } from '@/src/types/beat-clock.type';
import type {
  Cue,
  CueStart,
  Layer,
  Transition,
} from '@/src/types/channel.type';
import type { LauncherContent, LaunchTiming } from '@/src/types/launcher.type';

export function findItemAssetId(item: LauncherContent): string | undefined {
  if (item.kind === 'asset') {
    return item.payload.assetId;
  }
  const { source } = item.payload.layer;
  return source.kind === 'asset' ? source.assetId : undefined;
}

/** An asset replaces only the source of `currentLayer`. A preset replaces all of it. */
export function buildItemLayer(
  item: LauncherContent,
  currentLayer: Layer,
): Layer {
  return item.kind === 'asset'
    ? replaceLayerSource(currentLayer, {
        kind: 'asset',
        assetId: item.payload.assetId,
      })
    : copyLayer(item.payload.layer);
}

export function buildItemCue(
  item: LauncherContent,
  currentLayer: Layer,
  start: CueStart,
  transition: Transition,
): Cue {
  return {
    layer: buildItemLayer(item, currentLayer),
    start,
    transition,
    keepsLook: item.kind === 'asset',
  };
}

export function computeLaunchStart(
  timing: LaunchTiming,
  beatClock: BeatClock,
  timeMs: number,
): CueStart {
  if (timing === 'now') {
    return { unit: 'time', timeMs };
  }
  const gridBeats = timing === 'bar' ? BEATS_PER_BAR : 1;
  return {
    unit: 'beat',
    beat: Math.ceil(getBeatPosition(beatClock, timeMs) / gridBeats) * gridBeats,
  };
}
