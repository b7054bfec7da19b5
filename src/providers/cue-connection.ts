import { useLauncherStore } from '@/src/store/useLauncherStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine, EngineEvents } from '@/src/types/engine.type';
import type { Clock } from '@/src/types/platform.type';
import type { SourceStatus } from '@/src/types/source.type';
import { commitCue } from '@/src/store/load.actions';
import {
  advanceSlideshow,
  skipDeletedItem,
  skipFailedItem,
  stopSlideshow,
} from '@/src/store/slideshow-run.actions';
import {
  useChannelStore,
  type ChannelState,
} from '@/src/store/useChannelStore';
import { useCameraStore } from '@/src/store/useCameraStore';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';

const UNPLAYABLE_STATES: SourceStatus['state'][] = [
  'missing',
  'failed',
  'permissionDenied',
  'deviceUnavailable',
  'accessCodeRejected',
];

/** A cue for the other camera is unavailable until it starts and takes the camera over. */
function isWaitingForCamera(channelId: string): boolean {
  const source = useChannelStore.getState().cues[channelId]?.layer.source;
  return (
    source?.kind === 'playable' &&
    source.playable.type === 'camera' &&
    source.playable.config.position !==
      useCameraStore.getState().request?.position
  );
}

function handleSourceStatus({
  loadId,
  status,
}: EngineEvents['sourceStatus']): void {
  const { run } = useSlideshowStore.getState();
  if (
    run?.cuedLoadId === loadId &&
    UNPLAYABLE_STATES.includes(status.state) &&
    !isWaitingForCamera(run.channelId)
  ) {
    skipFailedItem(run);
  }
}

/** A manual load or the deletion of its channel removes the slideshow's cue, which ends it. */
function handleChannelChange({ channels, cues }: ChannelState): void {
  const { run } = useSlideshowStore.getState();
  if (!run) {
    return;
  }
  const isCued = cues[run.channelId]?.layer.loadId === run.cuedLoadId;
  const hasStarted = channels.some(
    ({ layer }) => layer.loadId === run.cuedLoadId,
  );
  if (!isCued && !hasStarted) {
    stopSlideshow();
  }
}

/** Commits each cue that the engine starts, and keeps a running slideshow one item ahead. */
export function connectCues(
  engine: Pick<Engine, 'addListener'>,
  clock: Clock,
): Unsubscribe {
  function handleCueStart({
    channelId,
    loadId,
  }: EngineEvents['cueStarted']): void {
    const { run } = useSlideshowStore.getState();
    const isSlideshowCue = run?.cuedLoadId === loadId;
    commitCue(channelId, loadId, !isSlideshowCue);
    if (isSlideshowCue) {
      advanceSlideshow(run, clock.getTimeMs());
    }
  }

  const subscriptions = [
    engine.addListener('cueStarted', handleCueStart),
    engine.addListener('sourceStatus', handleSourceStatus),
    useChannelStore.subscribe(handleChannelChange),
    useLauncherStore.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        skipDeletedItem();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
