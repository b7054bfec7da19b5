import { clamp } from '@/src/libs/math/clamp';
import type { ClockEvent } from '@/src/types/midi.type';
import type { TempoEstimate } from '@/src/types/tempo.type';
import { fitPulseTimes } from './pulse-grid';

const TICKS_PER_BEAT = 24;
const MAX_TICK_COUNT = 4 * TICKS_PER_BEAT;
/** Four ticks at `MIN_BPM`. A longer gap means that the sender paused. */
const TICK_TIMEOUT_MS = 250;
/** The jitter, in beats, at which the confidence reaches 0. */
const MAX_JITTER_BEATS = 0.1;

export interface MidiClockResult {
  /** Present once per beat. */
  estimate?: TempoEstimate;
  /** True for the first tick after Start, which is the first beat of a bar. */
  isSongStart?: boolean;
}

export interface MidiClockTracker {
  processMessage(message: ClockEvent, timeMs: number): MidiClockResult;
}

export function createMidiClockTracker(): MidiClockTracker {
  let tickTimesMs: number[] = [];
  let receivedTickCount = 0;
  /** Ticks played since Start. Null until a Start tells where the beat is. */
  let songTickCount: number | null = null;
  let isPlaying = false;

  function estimateTempo(songTickIndex: number | null): TempoEstimate {
    const { periodMs, lastTimeMs, jitterMs } = fitPulseTimes(tickTimesMs);
    const beatMs = periodMs * TICKS_PER_BEAT;
    return {
      bpm: 60_000 / beatMs,
      confidence:
        beatMs > 0 ? clamp(1 - jitterMs / beatMs / MAX_JITTER_BEATS, 0, 1) : 0,
      beatTimeMs:
        songTickIndex === null
          ? null
          : lastTimeMs - (songTickIndex % TICKS_PER_BEAT) * periodMs,
    };
  }

  function processTick(timeMs: number): MidiClockResult {
    const gapMs = timeMs - tickTimesMs[tickTimesMs.length - 1];
    if (gapMs > TICK_TIMEOUT_MS) {
      tickTimesMs = [];
      receivedTickCount = 0;
    }
    tickTimesMs = [...tickTimesMs, timeMs].slice(-MAX_TICK_COUNT);
    receivedTickCount += 1;
    const songTickIndex = isPlaying ? songTickCount : null;
    if (songTickIndex !== null) {
      songTickCount = songTickIndex + 1;
    }
    const isEstimateDue = receivedTickCount % TICKS_PER_BEAT === 0;
    return {
      estimate: isEstimateDue ? estimateTempo(songTickIndex) : undefined,
      isSongStart: songTickIndex === 0,
    };
  }

  return {
    processMessage(message, timeMs) {
      if (message === 'tick') {
        return processTick(timeMs);
      }
      isPlaying = message !== 'stop';
      if (message === 'start') {
        // Senders restart their tick grid at Start.
        tickTimesMs = [];
        receivedTickCount = 0;
        songTickCount = 0;
      }
      return {};
    },
  };
}
