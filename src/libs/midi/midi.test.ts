import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createFakeMidiInput } from '@/dev/fakes/midi/fake-midi-input';
import { CLOCK_SOURCE_TIMEOUT_MS, createMidi } from './midi';

const DEVICES = [
  { id: 'pads', name: 'Pads' },
  { id: 'mixer', name: 'Mixer' },
];

function createHarness() {
  const clock = createFakeClock();
  const input = createFakeMidiInput(clock);
  input.setDevices(DEVICES);
  const midi = createMidi(input);
  const onControlChange = jest.fn();
  const onClock = jest.fn();
  midi.onControlChange(onControlChange);
  midi.onClock(onClock);
  return { clock, input, onControlChange, onClock };
}

it('keeps the split messages of two devices apart', () => {
  const { input, onControlChange } = createHarness();

  input.sendBytes([0xb0, 20], 'pads');
  input.sendBytes([0xb1, 30], 'mixer');
  input.sendBytes([1], 'pads');

  expect(onControlChange.mock.calls).toEqual([
    [{ kind: 'controlChange', midiChannel: 1, cc: 20, value: 1 }],
  ]);
});

it('discards the partial message of an unplugged device', () => {
  const { input, onControlChange } = createHarness();
  input.sendBytes([0xb0, 20], 'pads');

  input.setDevices([]);
  input.setDevices(DEVICES);
  input.sendBytes([1], 'pads');

  expect(onControlChange).not.toHaveBeenCalled();
});

it('ignores a second clock while the first one runs', () => {
  const { input, onClock } = createHarness();

  input.sendBytes([0xf8], 'pads');
  input.sendBytes([0xfa], 'mixer');

  expect(onClock.mock.calls).toEqual([['tick', 0]]);
});

it('follows the second clock after the first one falls silent', () => {
  const { clock, input, onClock } = createHarness();
  input.sendBytes([0xf8], 'pads');

  clock.advanceTime(CLOCK_SOURCE_TIMEOUT_MS + 1);
  input.sendBytes([0xfa], 'mixer');

  expect(onClock).toHaveBeenLastCalledWith('start', clock.getTimeMs());
});
