import type { Unsubscribe } from '@/src/types/common.type';
import type { Clock } from '@/src/types/platform.type';
import type { Microphone, SampleListener } from '@/src/types/sensor.type';
import {
  createBandAnalyser,
  type BandAnalyser,
  type BandLevels,
} from './band-analyser';

const WATCHDOG_INTERVAL_MS = 50;
/** A longer gap between buffers releases the levels. */
const GAP_TIMEOUT_MS = 200;
const RESTART_TIMEOUT_MS = 2000;

export interface AudioInputListener {
  onSamples: SampleListener;
  onLevels(levels: BandLevels): void;
  onInterruptionChange(isInterrupted: boolean): void;
}

/**
 * Captures until stopped. A call, another app or a route change shows as a gap in
 * the samples: the levels decay to 0, and the capture restarts until samples return.
 */
export function startAudioInput(
  microphone: Microphone,
  clock: Clock,
  listener: AudioInputListener,
): Unsubscribe {
  let analyser: BandAnalyser | undefined;
  let analyserSampleRate = 0;
  let gapMs = 0;
  let isInterrupted = false;

  function setInterrupted(nextIsInterrupted: boolean): void {
    if (nextIsInterrupted !== isInterrupted) {
      isInterrupted = nextIsInterrupted;
      listener.onInterruptionChange(isInterrupted);
    }
  }

  function processSamples(samples: Float32Array, sampleRate: number): void {
    if (!analyser || sampleRate !== analyserSampleRate) {
      analyser = createBandAnalyser(sampleRate);
      analyserSampleRate = sampleRate;
    }
    gapMs = 0;
    setInterrupted(false);
    analyser.processSamples(samples);
    listener.onLevels(analyser.getLevels());
    listener.onSamples(samples, sampleRate);
  }

  // The gap is counted in watchdog ticks, so a busy JavaScript thread is not a gap.
  function checkGap(): void {
    gapMs += WATCHDOG_INTERVAL_MS;
    if (analyser && gapMs > GAP_TIMEOUT_MS) {
      analyser.processGap(WATCHDOG_INTERVAL_MS / 1000);
      listener.onLevels(analyser.getLevels());
    }
    if (gapMs % RESTART_TIMEOUT_MS === 0) {
      setInterrupted(true);
      stopCapture();
      stopCapture = microphone.startCapture(processSamples);
    }
  }

  let stopCapture = microphone.startCapture(processSamples);
  const stopWatchdog = clock.setInterval(checkGap, WATCHDOG_INTERVAL_MS);
  return () => {
    stopWatchdog();
    stopCapture();
  };
}
