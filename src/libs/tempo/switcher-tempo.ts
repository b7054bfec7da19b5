import { clamp } from '@/src/libs/math/clamp';
import type { TempoEstimate } from '@/src/types/tempo.type';
import { fitPulseGrid, type Pulse } from './pulse-grid';

/** Closer switches are one cut on several channels. */
const MIN_INTERVAL_MS = 200;
const SWITCH_TIMEOUT_MS = 65_000;
const MAX_SWITCH_COUNT = 8;
const MIN_SWITCH_COUNT = 4;
/** Cuts give the tempo up to a power of two. It is reported in the octave from here. */
const OCTAVE_START_BPM = 85;
/** The jitter, in beats, at which the confidence reaches 0. */
const MAX_JITTER_BEATS = 0.2;

export function appendSwitch(
  switchTimesMs: number[],
  timeMs: number,
): number[] {
  const intervalMs = timeMs - switchTimesMs[switchTimesMs.length - 1];
  if (intervalMs < MIN_INTERVAL_MS) {
    return switchTimesMs;
  }
  return intervalMs > SWITCH_TIMEOUT_MS
    ? [timeMs]
    : [...switchTimesMs, timeMs].slice(-MAX_SWITCH_COUNT);
}

/** Assumes that cuts are 1, 2, 4 or more beats apart. Null with too few cuts. */
export function estimateSwitcherTempo(
  switchTimesMs: number[],
): TempoEstimate | null {
  if (switchTimesMs.length < MIN_SWITCH_COUNT) {
    return null;
  }
  const intervalsMs = switchTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - switchTimesMs[index]);
  const medianMs = [...intervalsMs].sort((first, second) => first - second)[
    intervalsMs.length >> 1
  ];
  const octave = Math.ceil(Math.log2((medianMs * OCTAVE_START_BPM) / 60_000));
  const beatMs = medianMs / 2 ** octave;

  const pulses: Pulse[] = [{ index: 0, timeMs: switchTimesMs[0] }];
  intervalsMs.forEach((intervalMs, index) => {
    const beatCount = 2 ** Math.round(Math.log2(intervalMs / beatMs));
    pulses.push({
      index: pulses[index].index + beatCount,
      timeMs: switchTimesMs[index + 1],
    });
  });
  const { periodMs, lastTimeMs, jitterMs } = fitPulseGrid(pulses);
  return {
    bpm: 60_000 / periodMs,
    confidence: clamp(1 - jitterMs / periodMs / MAX_JITTER_BEATS, 0, 1),
    beatTimeMs: lastTimeMs,
  };
}
