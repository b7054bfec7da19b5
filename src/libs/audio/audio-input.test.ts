import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createFakeMicrophone } from '@/dev/fakes/sensor/fake-microphone';
import { startAudioInput } from './audio-input';
import { SILENT_LEVELS } from './band-analyser';

function startInput() {
  const clock = createFakeClock();
  const microphone = createFakeMicrophone(clock);
  const latest = { levels: SILENT_LEVELS, isInterrupted: false };
  const stopInput = startAudioInput(microphone, clock, {
    onSamples: () => {},
    onLevels: levels => (latest.levels = levels),
    onInterruptionChange: value => (latest.isInterrupted = value),
  });
  clock.advanceTime(1000);
  return { clock, microphone, latest, stopInput };
}

it('decays the bands to 0 when an interruption begins', () => {
  const { clock, microphone, latest } = startInput();
  expect(latest.levels.low).toBeGreaterThan(0.5);

  microphone.setSignal('interrupted');
  clock.advanceTime(2000);

  expect(latest).toEqual({ levels: SILENT_LEVELS, isInterrupted: true });
});

it('resumes by itself when the interruption ends', () => {
  const { clock, microphone, latest } = startInput();
  microphone.setSignal('interrupted');
  clock.advanceTime(30_000);

  microphone.setSignal('drums');
  clock.advanceTime(2500);

  expect(latest.levels.level).toBeGreaterThan(0);
  expect(latest.isInterrupted).toBe(false);
});

it('leaves no capture or timer after a stop that follows restarts', () => {
  const { clock, microphone, stopInput } = startInput();
  microphone.setSignal('interrupted');
  clock.advanceTime(7000);

  stopInput();

  expect([microphone.getCaptureCount(), clock.getTimerCount()]).toEqual([0, 0]);
});
