import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import {
  createFakeMidiInput,
  FAKE_CONTROLLER,
} from '@/dev/fakes/midi/fake-midi-input';
import { createLayer } from '@/src/libs/channel/layer';
import { createMidi } from '@/src/libs/midi/midi';
import { createRecordReader } from '@/src/libs/storage/record-reader';
import { addChannel } from '@/src/store/channel.actions';
import { addLauncherItem } from '@/src/store/launcher.actions';
import { selectBpmSource } from '@/src/store/tempo.actions';
import { editChannel, useChannelStore } from '@/src/store/useChannelStore';
import { useMasterStore } from '@/src/store/useMasterStore';
import { startLearn, useMidiLearnStore } from '@/src/store/useMidiLearnStore';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import {
  bindNote,
  midiPersistence,
  useMidiStore,
} from '@/src/store/useMidiStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import { ACTIVITY_INTERVAL_MS, connectMidi } from './midi-connection';

const PAD = { kind: 'noteOn', midiChannel: 1, note: 36 } as const;
const PAD_PRESS = [0x90, 36, 127, 36, 0];

function createHarness() {
  const clock = createFakeClock();
  const input = createFakeMidiInput(clock);
  const setInputs = jest.fn();
  connectMidi(createMidi(input), { setInputs }, clock);

  function repeatBytes(bytes: number[], count: number, intervalMs: number) {
    for (let index = 0; index < count; index++) {
      input.sendBytes(bytes);
      clock.advanceTime(intervalMs);
    }
  }
  return { clock, input, setInputs, repeatBytes };
}

beforeEach(() => {
  useChannelStore.setState(useChannelStore.getInitialState());
  useMasterStore.setState(useMasterStore.getInitialState());
  useMidiLearnStore.setState(useMidiLearnStore.getInitialState());
  useMidiStore.setState(useMidiStore.getInitialState());
  useTempoStore.setState(useTempoStore.getInitialState());
});

it('hands a burst of controls to the engine once, as value / 127', () => {
  const { clock, input, setInputs } = createHarness();

  input.sendBytes([0xb0, 20, 5, 20, 127, 0xb1, 7, 64]);
  clock.advanceTime(0);

  expect(setInputs.mock.calls).toEqual([
    [{ midi: { '1:20': 1, '2:7': 64 / 127 } }],
  ]);
});

it('sets the tempo from MIDI clock', () => {
  const { repeatBytes } = createHarness();
  selectBpmSource('midiClock');

  repeatBytes([0xf8], 24 * 8, 60_000 / 140 / 24);

  expect(useTempoStore.getState().beatClock.bpm).toBeCloseTo(140, 1);
});

it('lights a device while it sends', () => {
  const { clock, input } = createHarness();
  const isActive = () =>
    useMidiStatusStore.getState().activities[FAKE_CONTROLLER.id]?.isActive;

  input.sendBytes([0xb0, 20, 5]);
  expect(isActive()).toBe(true);

  clock.advanceTime(ACTIVITY_INTERVAL_MS);
  expect(isActive()).toBe(false);
});

describe('a bound note', () => {
  it('toggles blackout once per press', () => {
    bindNote({ kind: 'blackout' }, PAD);

    createHarness().input.sendBytes(PAD_PRESS);

    expect(useMasterStore.getState().isBlackout).toBe(true);
  });

  it('taps the tempo', () => {
    bindNote({ kind: 'tapTempo' }, PAD);

    createHarness().repeatBytes(PAD_PRESS, 4, 400);

    expect(useTempoStore.getState().beatClock.bpm).toBeCloseTo(150);
  });

  it('mutes a channel', () => {
    bindNote({ kind: 'muteChannel', channelId: addChannel()! }, PAD);

    createHarness().input.sendBytes(PAD_PRESS);

    expect(useChannelStore.getState().channels[0].muted).toBe(true);
  });

  it('bypasses an effect', () => {
    editChannel(addChannel()!, ({ layer }) => {
      layer.effects.push({
        id: 'effect',
        type: 'mirror',
        category: 'parametric',
        params: {},
        bypass: false,
        cost: 1,
      });
    });
    bindNote({ kind: 'bypassEffect', effectId: 'effect' }, PAD);

    createHarness().input.sendBytes(PAD_PRESS);

    const [effect] = useChannelStore.getState().channels[0].layer.effects;
    expect(effect.bypass).toBe(true);
  });

  it('loads a launcher item', () => {
    const layer = createLayer();
    layer.blendMode = 'screen';
    addLauncherItem(
      'item',
      'Drop',
      { kind: 'channelPreset', payload: { layer } },
      0,
    );
    bindNote({ kind: 'loadLauncherItem', itemId: 'item' }, PAD);

    createHarness().input.sendBytes(PAD_PRESS);

    expect(useChannelStore.getState().channels).toMatchObject([
      { layer: { blendMode: 'screen' } },
    ]);
  });

  it('does nothing on another MIDI channel', () => {
    bindNote({ kind: 'blackout' }, { ...PAD, midiChannel: 2 });

    createHarness().input.sendBytes(PAD_PRESS);

    expect(useMasterStore.getState().isBlackout).toBe(false);
  });

  it('works after the controller returns with another id', () => {
    const { input } = createHarness();
    bindNote({ kind: 'blackout' }, PAD);

    input.setDevices([{ ...FAKE_CONTROLLER, id: 'replugged' }]);
    input.sendBytes(PAD_PRESS, 'replugged');

    expect(useMasterStore.getState().isBlackout).toBe(true);
  });

  it('works after it was saved and restored', () => {
    bindNote({ kind: 'blackout' }, PAD);
    const json = JSON.stringify(midiPersistence.serializeFields());
    useMidiStore.setState(useMidiStore.getInitialState());

    midiPersistence.restoreFields(createRecordReader(JSON.parse(json)));
    createHarness().input.sendBytes(PAD_PRESS);

    expect(useMasterStore.getState().isBlackout).toBe(true);
  });

  it('loses its old action when it is learned for another', () => {
    bindNote({ kind: 'blackout' }, PAD);
    bindNote({ kind: 'tapTempo' }, PAD);

    createHarness().input.sendBytes(PAD_PRESS);

    expect(useMasterStore.getState().isBlackout).toBe(false);
  });
});

describe('learning', () => {
  it('takes the first control and ignores notes', () => {
    const { clock, input } = createHarness();
    const onLearn = jest.fn();
    startLearn('form', { kind: 'controlChange', onLearn }, clock);

    input.sendBytes([...PAD_PRESS, 0xb2, 20, 1, 21, 1]);

    expect(onLearn.mock.calls).toMatchObject([[{ midiChannel: 3, cc: 20 }]]);
  });

  it.each([
    [9999, 1],
    [10_000, 0],
  ])('after %d ms takes %d controls', (waitMs, expectedCount) => {
    const { clock, input } = createHarness();
    const onLearn = jest.fn();
    startLearn('form', { kind: 'controlChange', onLearn }, clock);

    clock.advanceTime(waitMs);
    input.sendBytes([0xb0, 20, 1]);

    expect(onLearn).toHaveBeenCalledTimes(expectedCount);
  });

  it('does not run the action of the note that it takes', () => {
    const { clock, input } = createHarness();
    bindNote({ kind: 'blackout' }, PAD);
    startLearn('row', { kind: 'noteOn', onLearn: jest.fn() }, clock);

    input.sendBytes(PAD_PRESS);

    expect(useMasterStore.getState().isBlackout).toBe(false);
  });

  it('restarts the countdown for a second control', () => {
    const { clock } = createHarness();
    startLearn('first', { kind: 'noteOn', onLearn: jest.fn() }, clock);
    clock.advanceTime(6500);

    startLearn('second', { kind: 'noteOn', onLearn: jest.fn() }, clock);
    clock.advanceTime(3700);

    expect(useMidiLearnStore.getState().request).toMatchObject({
      ownerId: 'second',
      remainingSec: 7,
    });
  });
});
