import { createSignal } from '@/src/libs/events/signal';
import type { Clock } from '@/src/types/platform.type';
import type { Microphone } from '@/src/types/sensor.type';
import { DRUM_PATTERNS, renderDrumLoop } from './drum-loop';

const SAMPLE_RATE = 48_000;
const BUFFER_MS = 20;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

export const MICROPHONE_SIGNALS = ['drums', 'silence', 'interrupted'] as const;

export type MicrophoneSignal = (typeof MICROPHONE_SIGNALS)[number];

export interface FakeMicrophone extends Microphone {
  /** An interruption ends every capture that it overlaps, as a phone call does. */
  setSignal(signal: MicrophoneSignal): void;
  /** The drum loop has a beat at `Clock` time 0. */
  setBpm(bpm: number): void;
  getCaptureCount(): number;
}

export function createFakeMicrophone(clock: Clock): FakeMicrophone {
  const interruption = createSignal();
  let signal: MicrophoneSignal = 'drums';
  let bpm = 128;

  function renderBuffer(startIndex: number, sampleCount: number) {
    return signal === 'drums'
      ? renderDrumLoop({
          pattern: DRUM_PATTERNS.house,
          bpm,
          sampleRate: SAMPLE_RATE,
          startIndex,
          sampleCount,
        })
      : new Float32Array(sampleCount);
  }

  return {
    startCapture(onSamples) {
      let startIndex = Math.round(clock.getTimeMs() * SAMPLES_PER_MS);
      const stopTimer = clock.setInterval(() => {
        const endIndex = Math.round(clock.getTimeMs() * SAMPLES_PER_MS);
        onSamples(renderBuffer(startIndex, endIndex - startIndex), SAMPLE_RATE);
        startIndex = endIndex;
      }, BUFFER_MS);
      const removeListener = interruption.addListener(stopTimer);
      if (signal === 'interrupted') {
        stopTimer();
      }
      return () => {
        stopTimer();
        removeListener();
      };
    },
    setSignal(nextSignal) {
      signal = nextSignal;
      if (signal === 'interrupted') {
        interruption.emit();
      }
    },
    setBpm(nextBpm) {
      bpm = nextBpm;
    },
    getCaptureCount: interruption.getListenerCount,
  };
}
