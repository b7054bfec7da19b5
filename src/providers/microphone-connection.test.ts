import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createFakeMicrophone } from '@/dev/fakes/sensor/fake-microphone';
import { SILENT_LEVELS } from '@/src/libs/audio/band-analyser';
import { computePhaseError } from '@/src/libs/tempo/beat-clock';
import { connectMicrophone } from './microphone-connection';
import { selectBpmSource } from '@/src/store/tempo.actions';
import { audioLevelStore } from '@/src/store/useSensorStore';
import { useTempoStore } from '@/src/store/useTempoStore';

const BPM = 137;
const BEAT_MS = 60_000 / BPM;

function playDrums(durationMs: number) {
  const clock = createFakeClock();
  const microphone = createFakeMicrophone(clock);
  microphone.setBpm(BPM);
  clock.advanceTime(1234);
  const disconnect = connectMicrophone(microphone, clock);
  clock.advanceTime(durationMs);
  return { clock, microphone, disconnect };
}

beforeEach(() => useTempoStore.setState(useTempoStore.getInitialState()));

it('puts the beat clock within 30 ms of the kick drum', () => {
  selectBpmSource('mic');

  playDrums(8000);

  const { beatClock } = useTempoStore.getState();
  const errorBeats = computePhaseError(beatClock, 22 * BEAT_MS, 1);
  expect(Math.abs(errorBeats) * BEAT_MS).toBeLessThan(30);
});

it('keeps the tempo after the music stops', () => {
  selectBpmSource('mic');
  const { clock, microphone } = playDrums(6000);

  microphone.setSignal('silence');
  clock.advanceTime(10_000);

  expect(useTempoStore.getState().beatClock.bpm).toBeCloseTo(BPM, 0);
});

it('leaves a manual tempo alone', () => {
  playDrums(6000);

  expect(useTempoStore.getState().beatClock.bpm).toBe(120);
});

it('clears the levels when it disconnects', () => {
  const { disconnect } = playDrums(1000);

  disconnect();

  expect(audioLevelStore.getState()).toEqual(SILENT_LEVELS);
});
