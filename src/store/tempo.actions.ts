import {
  alignToBar,
  changeBpm,
  computePhaseError,
  getBeatPosition,
  MAX_BPM,
  MIN_BPM,
  shiftBeats,
} from '@/src/libs/tempo/beat-clock';
import {
  CONFIDENCE_THRESHOLD,
  followEstimate,
  NO_ADJUSTMENT,
  updateAdjustment,
} from '@/src/libs/tempo/follow-estimate';
import { createMidiClockTracker } from '@/src/libs/tempo/midi-clock-tracker';
import { fitPulseTimes } from '@/src/libs/tempo/pulse-grid';
import {
  appendSwitch,
  estimateSwitcherTempo,
} from '@/src/libs/tempo/switcher-tempo';
import { appendTap } from '@/src/libs/tempo/tap-tempo';
import type { ClockEvent } from '@/src/types/midi.type';
import type { BpmSource, TempoEstimate } from '@/src/types/tempo.type';
import type { SwitchTrigger } from './useChannelStore';
import { useTempoStore } from './useTempoStore';

export const NUDGE_STEP_MS = 20;

/** Two beats at `MIN_BPM`. */
const ESTIMATE_TIMEOUT_MS = 3000;

export type BpmFactor = 0.5 | 2;

// Outside the store, because it changes 24 times per beat.
const midiClockTracker = createMidiClockTracker();

export function selectBpmSource(bpmSource: BpmSource): void {
  if (bpmSource !== useTempoStore.getState().bpmSource) {
    useTempoStore.setState({
      bpmSource,
      confidence: 0,
      adjustment: NO_ADJUSTMENT,
      switchTimesMs: [],
    });
  }
}

export function enterBpm(bpm: number, timeMs: number): void {
  selectBpmSource('manual');
  useTempoStore.setState(({ beatClock }) => ({
    beatClock: changeBpm(beatClock, bpm, timeMs),
  }));
}

/** One tap aligns the nearest beat. Each further tap also refines the tempo. */
export function tapTempo(timeMs: number): void {
  const state = useTempoStore.getState();
  const tapTimesMs = appendTap(state.tapTimesMs, timeMs);
  if (tapTimesMs === state.tapTimesMs) {
    return;
  }
  const grid = tapTimesMs.length > 1 ? fitPulseTimes(tapTimesMs) : null;
  const clock = grid
    ? changeBpm(state.beatClock, 60_000 / grid.periodMs, timeMs)
    : state.beatClock;
  const errorBeats = computePhaseError(clock, grid?.lastTimeMs ?? timeMs, 1);
  selectBpmSource('manual');
  useTempoStore.setState({
    tapTimesMs,
    beatClock: shiftBeats(clock, errorBeats),
  });
}

/** Makes `timeMs` the first beat of a bar. */
export function resyncTempo(timeMs: number): void {
  useTempoStore.setState(({ beatClock, bpmSource, adjustment }) => ({
    beatClock: alignToBar(beatClock, timeMs),
    adjustment: { ...adjustment, isBeatConfirmed: bpmSource === 'mic' },
  }));
}

/** A positive `leadMs` makes beats come earlier. Automatic sources keep the offset. */
export function nudgeTempo(leadMs: number): void {
  useTempoStore.setState(({ beatClock, adjustment }) => ({
    beatClock: shiftBeats(beatClock, (leadMs * beatClock.bpm) / 60_000),
    adjustment: { ...adjustment, leadMs: adjustment.leadMs + leadMs },
  }));
}

export function canMultiplyBpm(bpm: number, factor: BpmFactor): boolean {
  return bpm * factor >= MIN_BPM && bpm * factor <= MAX_BPM;
}

/** Halves or doubles the tempo. Automatic sources keep the factor. */
export function multiplyBpm(factor: BpmFactor, timeMs: number): void {
  const { beatClock, adjustment } = useTempoStore.getState();
  if (!canMultiplyBpm(beatClock.bpm, factor)) {
    return;
  }
  // Pivots on the last beat, so that beats stay on the music's beats.
  const lastBeatTimeMs =
    timeMs -
    ((getBeatPosition(beatClock, timeMs) % 1) * 60_000) / beatClock.bpm;
  useTempoStore.setState({
    beatClock: changeBpm(beatClock, beatClock.bpm * factor, lastBeatTimeMs),
    adjustment: { ...adjustment, bpmFactor: adjustment.bpmFactor * factor },
  });
}

/** Ignores a source that is not selected. Low confidence keeps the last tempo. */
export function reportTempoEstimate(
  source: BpmSource,
  estimate: TempoEstimate,
  timeMs: number,
): void {
  const { bpmSource, beatClock, adjustment } = useTempoStore.getState();
  if (source !== bpmSource) {
    return;
  }
  const nextAdjustment = updateAdjustment(adjustment, beatClock, estimate);
  useTempoStore.setState({
    confidence: estimate.confidence,
    estimateTimeMs: timeMs,
    adjustment: nextAdjustment,
    beatClock:
      estimate.confidence > CONFIDENCE_THRESHOLD
        ? followEstimate(beatClock, estimate, nextAdjustment, timeMs)
        : beatClock,
  });
}

/** Clears the confidence of a source that has stopped reporting. The tempo stays. */
export function expireTempoEstimate(timeMs: number): void {
  const { confidence, estimateTimeMs } = useTempoStore.getState();
  if (confidence > 0 && timeMs - estimateTimeMs > ESTIMATE_TIMEOUT_MS) {
    useTempoStore.setState({ confidence: 0 });
  }
}

export function reportMidiClock(message: ClockEvent, timeMs: number): void {
  const { estimate, isSongStart } = midiClockTracker.processMessage(
    message,
    timeMs,
  );
  if (isSongStart && useTempoStore.getState().bpmSource === 'midiClock') {
    resyncTempo(timeMs);
  }
  if (estimate) {
    reportTempoEstimate('midiClock', estimate, timeMs);
  }
}

/** Slideshows timed in beats are ignored, because they follow the tempo. */
export function reportSwitchTime(trigger: SwitchTrigger, timeMs: number): void {
  const state = useTempoStore.getState();
  if (state.bpmSource !== 'switcher' || trigger === 'beatSlideshow') {
    return;
  }
  const switchTimesMs = appendSwitch(state.switchTimesMs, timeMs);
  useTempoStore.setState({ switchTimesMs });
  const estimate = estimateSwitcherTempo(switchTimesMs);
  if (estimate) {
    reportTempoEstimate('switcher', estimate, timeMs);
  }
}
