import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { DRUM_PATTERNS } from '@/dev/fakes/sensor/drum-loop';
import type { TempoEstimate } from '@/src/types/tempo.type';
import { createDrums } from '@/test/support/audio-signals';
import { createMicrophoneTempo } from './microphone-tempo';

const SAMPLE_RATE = 48_000;
const BUFFER_LENGTH = 960;
const BURST_LENGTH = 4 * BUFFER_LENGTH;

it('dates the beat within 30 ms when buffers arrive in late bursts', () => {
  const clock = createFakeClock();
  const estimates: TempoEstimate[] = [];
  const processBuffer = createMicrophoneTempo(clock, estimate =>
    estimates.push(estimate),
  );
  const drums = createDrums(DRUM_PATTERNS.house, 120, 8, SAMPLE_RATE);

  for (let start = 0; start < drums.length; start += BUFFER_LENGTH) {
    if (start % BURST_LENGTH === 0) {
      clock.advanceTime((1000 * BURST_LENGTH) / SAMPLE_RATE);
    }
    processBuffer(drums.subarray(start, start + BUFFER_LENGTH), SAMPLE_RATE);
  }

  const errorsMs = estimates
    .slice(-4)
    .map(({ beatTimeMs }) => Math.abs(((beatTimeMs! + 250) % 500) - 250));
  expect(errorsMs).toHaveLength(4);
  expect(Math.max(...errorsMs)).toBeLessThan(30);
});
