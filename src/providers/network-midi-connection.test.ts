import { setImmediate as flushPromises } from 'node:timers/promises';
import '@/src/locales/i18n';
import fc from 'fast-check';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import {
  createFakeDiscovery,
  LOCAL_ADDRESS,
} from '@/dev/fakes/midi/fake-discovery';
import { createFakeMidiInput } from '@/dev/fakes/midi/fake-midi-input';
import {
  createFakeMidiPeer,
  FAKE_PEER_SSRC,
} from '@/dev/fakes/midi/fake-midi-peer';
import { createFakeUdpNetwork } from '@/dev/fakes/midi/fake-udp';
import { createMidi } from '@/src/libs/midi/midi';
import {
  APPLE_MIDI_SERVICE,
  CONTROL_PORTS,
} from '@/src/libs/rtp-midi/rtp-midi-listener';
import {
  encodeSyncPacket,
  parseSessionPacket,
} from '@/src/libs/rtp-midi/session-packet';
import {
  MAX_UNACCEPTED_SESSIONS,
  SESSION_TIMEOUT_MS,
} from '@/src/libs/rtp-midi/session-responder';
import { removePeer, useMidiStatusStore } from '@/src/store/useMidiStatusStore';
import { setPeerAccepted, useMidiStore } from '@/src/store/useMidiStore';
import { useNoticeStore } from '@/src/store/useNoticeStore';
import { connectNetworkMidi } from './network-midi-connection';

const LAPTOP = { name: 'Session 1', address: '192.0.2.20' };
const CONTROL_BYTES = [0xb0, 20, 127];

let disconnect: () => void;

async function createHarness(busyPorts: number[] = []) {
  const clock = createFakeClock();
  const network = createFakeUdpNetwork();
  const udp = network.createHost(LOCAL_ADDRESS);
  const discovery = createFakeDiscovery();
  const { appLifecycle, setIsForeground } = createFakeAppLifecycle();
  const midi = createMidi(createFakeMidiInput(clock));
  const onControlChange = jest.fn();
  midi.onControlChange(onControlChange);
  busyPorts.forEach(port =>
    udp.openSocket({ port, onBind: jest.fn(), onDatagram: jest.fn() }),
  );
  disconnect = connectNetworkMidi(midi, 'Beamdeck', {
    appLifecycle,
    clock,
    discovery,
    udp,
  });
  await flushPromises();

  async function connectPeer(identity = LAPTOP) {
    const peer = createFakeMidiPeer(network, identity);
    await flushPromises();
    peer.connect();
    const getLastAnswer = () =>
      parseSessionPacket(peer.receivedPackets.at(-1)!);
    return { ...peer, getLastAnswer };
  }

  async function fillPendingSessions() {
    for (let index = 0; index < MAX_UNACCEPTED_SESSIONS; index++) {
      await connectPeer({ name: 'Guest', address: `192.0.2.${100 + index}` });
    }
  }
  return {
    clock,
    discovery,
    setIsForeground,
    onControlChange,
    connectPeer,
    fillPendingSessions,
  };
}

afterEach(() => {
  disconnect();
  useMidiStore.setState(useMidiStore.getInitialState());
  useNoticeStore.setState({ notice: null });
});

describe('the listener', () => {
  it('publishes its control port until it stops', async () => {
    const { discovery } = await createHarness();
    expect(discovery.listServices(APPLE_MIDI_SERVICE)).toMatchObject([
      { name: 'Beamdeck', port: 5004 },
    ]);

    disconnect();

    expect(discovery.listServices(APPLE_MIDI_SERVICE)).toEqual([]);
  });

  it('moves to the next pair of ports when one port is in use', async () => {
    await createHarness([5005]);

    expect(useMidiStatusStore.getState().listenerStatus).toEqual({
      kind: 'listening',
      port: 5006,
    });
  });

  it('fails when every pair of ports is in use', async () => {
    await createHarness(CONTROL_PORTS);

    expect(useMidiStatusStore.getState().listenerStatus.kind).toBe('failed');
  });

  it('answers clock synchronization in units of 100 microseconds', async () => {
    const { clock, connectPeer } = await createHarness();
    const peer = await connectPeer();
    clock.advanceTime(250);

    peer.sendData(
      encodeSyncPacket({
        command: 'CK',
        ssrc: FAKE_PEER_SSRC,
        count: 0,
        timestamps: [77n, 0n, 0n],
      }),
    );

    expect(peer.getLastAnswer()).toMatchObject({
      count: 1,
      timestamps: [77n, 2500n, 0n],
    });
  });

  it('throws on no datagram', async () => {
    const peer = await (await createHarness()).connectPeer();
    const prefix = fc.constantFrom('', '\x80a', '\xff\xffIN', '\xff\xffCK');

    fc.assert(
      fc.property(prefix, fc.uint8Array({ size: 'medium' }), (start, rest) => {
        const bytes = Uint8Array.of(...Buffer.from(start, 'latin1'), ...rest);

        expect(() => peer.sendData(bytes)).not.toThrow();
      }),
      { numRuns: 1000 },
    );
  });
});

describe('a new peer', () => {
  it('controls nothing', async () => {
    const { connectPeer, onControlChange } = await createHarness();

    (await connectPeer()).sendBytes(CONTROL_BYTES);

    expect(onControlChange).not.toHaveBeenCalled();
  });

  it('controls the app once it is accepted', async () => {
    const { connectPeer, onControlChange } = await createHarness();
    const peer = await connectPeer();

    setPeerAccepted(LAPTOP, true);
    peer.sendBytes(CONTROL_BYTES);

    expect(onControlChange).toHaveBeenCalledTimes(1);
  });

  it('is not accepted for sharing its name with an accepted peer', async () => {
    const { connectPeer, onControlChange } = await createHarness();
    setPeerAccepted(LAPTOP, true);

    const other = await connectPeer({ ...LAPTOP, address: '192.0.2.21' });
    other.sendBytes(CONTROL_BYTES);

    expect(onControlChange).not.toHaveBeenCalled();
  });

  it('raises one notice however often it reconnects', async () => {
    const peer = await (await createHarness()).connectPeer();
    const { notice } = useNoticeStore.getState();

    peer.disconnect();
    peer.connect();

    expect(notice?.message).toContain('Session 1 wants to send MIDI');
    expect(useNoticeStore.getState().notice).toBe(notice);
  });

  it('is refused while too many others await acceptance', async () => {
    const { connectPeer, fillPendingSessions } = await createHarness();
    await fillPendingSessions();

    expect((await connectPeer()).getLastAnswer()?.command).toBe('NO');
  });
});

describe('an accepted peer', () => {
  beforeEach(() => setPeerAccepted(LAPTOP, true));

  it('connects while too many others await acceptance', async () => {
    const { connectPeer, fillPendingSessions } = await createHarness();
    await fillPendingSessions();

    expect((await connectPeer()).getLastAnswer()?.command).toBe('OK');
  });

  it('is told that its session has ended when it is removed', async () => {
    const peer = await (await createHarness()).connectPeer();

    removePeer(LAPTOP);

    expect(peer.getLastAnswer()?.command).toBe('BY');
  });

  it('needs acceptance again after it was removed', async () => {
    const { connectPeer, onControlChange } = await createHarness();
    const peer = await connectPeer();

    removePeer(LAPTOP);
    peer.connect();
    peer.sendBytes(CONTROL_BYTES);

    expect(onControlChange).not.toHaveBeenCalled();
  });

  it('counts as disconnected after it falls silent', async () => {
    const { clock, connectPeer } = await createHarness();
    await connectPeer();

    clock.advanceTime(SESSION_TIMEOUT_MS);

    expect(useMidiStatusStore.getState().connectedPeers).toEqual([]);
  });

  it('keeps its session when the app returns to the foreground', async () => {
    const harness = await createHarness();
    const peer = await harness.connectPeer();

    harness.setIsForeground(true);
    await flushPromises();
    peer.sendBytes(CONTROL_BYTES);

    expect(harness.onControlChange).toHaveBeenCalledTimes(1);
  });
});
