import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createLayer } from '@/src/libs/channel/layer';
import { createSignal } from '@/src/libs/events/signal';
import { getBeatPosition } from '@/src/libs/tempo/beat-clock';
import { connectCues } from '@/src/providers/cue-connection';
import { addChannel } from '@/src/store/channel.actions';
import { saveAsset } from '@/src/store/useAssetStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useLauncherStore } from '@/src/store/useLauncherStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine, EngineEvents } from '@/src/types/engine.type';
import {
  createAssetRecords,
  createPresetRecord,
} from '@/test/support/launcher';
import { createColorAsset } from '@/test/support/show';
import {
  createUnknownEffect,
  getChannels,
  resetShowStores,
} from '@/test/support/stores';

export const FRAME_MS = 1000 / 30;
const assets = ['A', 'B', 'C'].map(name => ({
  ...createColorAsset(name, [0, 0, 0]),
  id: name,
}));
export const assetRecords = createAssetRecords(assets);
export const heavyRecord = createPresetRecord('Heavy', 9, {
  ...createLayer(),
  effects: [createUnknownEffect(80)],
});
export const signals = {
  cueStarted: createSignal<[EngineEvents['cueStarted']]>(),
  sourceStatus: createSignal<[EngineEvents['sourceStatus']]>(),
};
let clock = createFakeClock();

export const getClock = () => clock;
export const getBeatClock = () => useTempoStore.getState().beatClock;

function getShownAssetId(): string | undefined {
  const { source } = getChannels()[0].layer;
  return source.kind === 'asset' ? source.assetId : undefined;
}

/** Starts each cue in the first frame at or after its start, as the engine does. */
export function advanceFrames(
  frameCount: number,
  onCueStart?: () => void,
): void {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    clock.advanceTime(FRAME_MS);
    const timeMs = clock.getTimeMs();
    for (const [channelId, { start, layer }] of Object.entries(
      useChannelStore.getState().cues,
    )) {
      if (
        start.unit === 'time'
          ? timeMs >= start.timeMs
          : getBeatPosition(getBeatClock(), timeMs) >= start.beat
      ) {
        signals.cueStarted.emit({ channelId, loadId: layer.loadId });
        onCueStart?.();
      }
    }
  }
}

export function listShownAssetIds(frameCount: number): (string | undefined)[] {
  const assetIds: (string | undefined)[] = [];
  advanceFrames(frameCount, () => assetIds.push(getShownAssetId()));
  return assetIds;
}

/** Starts from one empty channel and a launcher with the assets A, B and C and `heavyRecord`. */
export function startCueHarness(): Unsubscribe {
  resetShowStores();
  clock = createFakeClock();
  assets.forEach(saveAsset);
  useLauncherStore.setState({
    records: Object.fromEntries(
      [...assetRecords, heavyRecord].map(record => [record.id, record]),
    ),
  });
  const addListener = (name: keyof typeof signals, listener: () => void) =>
    signals[name].addListener(listener);
  const disconnectCues = connectCues(
    { addListener } as Pick<Engine, 'addListener'>,
    clock,
  );
  addChannel();
  return disconnectCues;
}
