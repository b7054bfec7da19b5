import type { Clock } from '@/src/types/platform.type';
import type { SampleListener } from '@/src/types/sensor.type';
import type { TempoEstimate } from '@/src/types/tempo.type';
import { createTempoDetector, type TempoDetector } from './tempo-detector';

const REPORT_INTERVAL_MS = 500;

/** Feeds a detector and reports its estimate, with the beat on the `Clock`. */
export function createMicrophoneTempo(
  clock: Clock,
  onEstimate: (estimate: TempoEstimate) => void,
): SampleListener {
  let detector: TempoDetector | undefined;
  let detectorSampleRate = 0;
  let intervalMs = 0;
  let intervalStartMs = Infinity;

  return (samples, sampleRate) => {
    if (!detector || sampleRate !== detectorSampleRate) {
      detector = createTempoDetector(sampleRate);
      detectorSampleRate = sampleRate;
    }
    intervalMs += (1000 * samples.length) / sampleRate;
    // Buffers arrive late by varying amounts. The least delayed one dates the samples.
    intervalStartMs = Math.min(intervalStartMs, clock.getTimeMs() - intervalMs);
    detector.processSamples(samples);
    if (intervalMs < REPORT_INTERVAL_MS) {
      return;
    }
    const { bpm, confidence, beatAgeSec } = detector.getEstimate();
    const beatTimeMs = intervalStartMs + intervalMs - 1000 * beatAgeSec;
    intervalMs = 0;
    intervalStartMs = Infinity;
    onEstimate({ bpm, confidence, beatTimeMs });
  };
}
