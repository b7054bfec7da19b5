import { combineLayers } from '@/src/libs/channel/layer';
import type { FrameTime } from '@/src/libs/modulation/modulation';
import type { Channel, Cue, Layer } from '@/src/types/channel.type';
import { hasFrameSource } from './evaluate-layer';
import { selectNeutralStageIds } from './neutral-stages';
import type {
  Catalog,
  ChannelPlayhead,
  EvaluationState,
  RunningTransition,
} from './plan.type';

export interface PlayheadContext {
  catalog: Catalog;
  time: FrameTime;
  /** Sources that have a frame, or whose status says that none will come. */
  loadedSourceIds: ReadonlySet<string>;
  previousState: EvaluationState;
}

function isLoaded(context: PlayheadContext, layer: Layer): boolean {
  'worklet';
  return !hasFrameSource(layer) || context.loadedSourceIds.has(layer.loadId);
}

/** A cue that is due waits for its first frame, so it never starts on black. */
function canStartCue(context: PlayheadContext, { start, layer }: Cue): boolean {
  'worklet';
  const isDue =
    start.unit === 'time'
      ? context.time.timeMs >= start.timeMs
      : context.time.beatPosition >= start.beat;
  return isDue && isLoaded(context, layer);
}

export function getTransitionProgress(
  { type, durationSec, startTimeMs }: RunningTransition,
  timeMs: number,
): number {
  'worklet';
  return type === 'cut' || durationSec <= 0
    ? 1
    : (timeMs - startTimeMs) / (durationSec * 1000);
}

export function advancePlayhead(
  context: PlayheadContext,
  channel: Channel,
  cue: Cue | undefined,
): ChannelPlayhead {
  'worklet';
  const { catalog, time, previousState } = context;
  const previous = previousState.playheads.get(channel.id);
  let transition = previous?.transition ?? null;
  let startedCue: Cue | undefined;

  if (cue && cue.layer.loadId === previous?.startedCueLoadId) {
    startedCue = cue;
  } else if (cue && previous && canStartCue(context, cue)) {
    startedCue = cue;
    transition = {
      ...cue.transition,
      startTimeMs: time.timeMs,
      outgoing: previous.shown,
      outgoingPhases: previousState.phases,
    };
  }

  const sceneLayer = startedCue?.layer ?? channel.layer;
  const isAwaitingSource =
    previous !== undefined &&
    previous.shown.layer.loadId !== sceneLayer.loadId &&
    !isLoaded(context, sceneLayer);
  // The look follows edits while the previous source fills in.
  const layer = isAwaitingSource
    ? combineLayers(sceneLayer, previous.shown.layer)
    : sceneLayer;

  // An undo during a transition makes the outgoing layer the shown one again.
  if (
    transition &&
    (getTransitionProgress(transition, time.timeMs) >= 1 ||
      transition.outgoing.layer.loadId === layer.loadId)
  ) {
    transition = null;
  }

  const isStarting = transition?.startTimeMs === time.timeMs;
  return {
    shown: {
      layer,
      isPaused: channel.isPaused && !startedCue,
      restartCount: channel.restartCount,
      neutralStageIds: selectNeutralStageIds(catalog, layer, previous?.shown),
    },
    startedCueLoadId: startedCue?.layer.loadId ?? null,
    transition,
    transitionCount: (previous?.transitionCount ?? 0) + (isStarting ? 1 : 0),
  };
}
