import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import {
  createFakeArtNetNode,
  FAKE_NODE_ADDRESS,
} from '@/dev/fakes/dmx/fake-artnet-node';
import { LOCAL_ADDRESS } from '@/dev/fakes/midi/fake-discovery';
import { createFakeUdpNetwork } from '@/dev/fakes/midi/fake-udp';
import { POLL_INTERVAL_MS } from '@/src/libs/artnet/artnet-dmx';
import {
  deleteFixture,
  removeNode,
  setDmxOutputOn,
} from '@/src/store/dmx.actions';
import { setPremium } from '@/src/store/useBillingStore';
import {
  setDmxPageVisible,
  useDmxStatusStore,
} from '@/src/store/useDmxStatusStore';
import { useDmxStore } from '@/src/store/useDmxStore';
import { useNoticeStore } from '@/src/store/useNoticeStore';
import { createSample, createTestFixture } from '@/test/support/dmx';
import { connectDmx, type DmxConnection } from './dmx-connection';

const AMBER = [200, 100, 40];
const FIXTURE = createTestFixture();

let connection: DmxConnection;

function createHarness() {
  const clock = createFakeClock();
  const network = createFakeUdpNetwork();
  const udp = network.createHost(LOCAL_ADDRESS);
  const node = createFakeArtNetNode(network);
  const { appLifecycle, setIsForeground } = createFakeAppLifecycle();

  function connect(): void {
    connection = connectDmx({ appLifecycle, clock, udp });
  }

  /** Waits for the sockets, writes one frame and lets one second pass. */
  async function showColor(color: number[]): Promise<void> {
    await flushPromises();
    connection.writeSample(createSample(() => color));
    clock.advanceTime(1000);
  }
  return { clock, network, udp, node, setIsForeground, connect, showColor };
}

async function startLitRig() {
  const harness = createHarness();
  harness.connect();
  await harness.showColor(AMBER);
  return harness;
}

beforeEach(() => {
  setPremium(true);
  setDmxPageVisible(false);
  useNoticeStore.setState({ notice: null });
  useDmxStore.setState({
    fixtures: [FIXTURE],
    nodeAddresses: [FAKE_NODE_ADDRESS],
    isOutputOn: true,
  });
});

afterEach(() => connection.disconnect());

it('sends the color of the output to a typed node address', async () => {
  const { node } = await startLitRig();

  expect(node.getChannels(0, 3)).toEqual(AMBER);
});

it('sends no packet without premium', async () => {
  setPremium(false);
  setDmxPageVisible(true);

  const { clock, node } = await startLitRig();
  clock.advanceTime(10_000);

  expect(node.getPacketCount()).toBe(0);
});

it('reaches a typed node address when the socket refuses broadcast', async () => {
  const { network, node, connect, showColor } = createHarness();
  network.setBroadcastRefused(true);
  setDmxPageVisible(true);

  connect();
  await showColor(AMBER);

  expect(node.getChannels(0, 3)).toEqual(AMBER);
});

it.each([
  ['the output is turned off', () => setDmxOutputOn(false)],
  ['the node is removed', () => removeNode(FAKE_NODE_ADDRESS)],
  ['the last fixture is deleted', () => deleteFixture(FIXTURE.id)],
  ['premium is refunded', () => setPremium(false)],
])('sends zeros and then nothing when %s', async (_, stopRig) => {
  const { node, showColor } = await startLitRig();

  stopRig();
  const packetCount = node.getPacketCount();
  await showColor(AMBER);

  expect(node.getChannels(0, 3)).toEqual([0, 0, 0]);
  expect(node.getPacketCount()).toBe(packetCount);
});

it('keeps sending after the app returns to the foreground', async () => {
  const { node, setIsForeground, showColor } = await startLitRig();

  setIsForeground(true);
  await showColor([1, 2, 3]);

  expect(node.getChannels(0, 3)).toEqual([1, 2, 3]);
});

it('shows a failed send in the status and raises no notice', async () => {
  const { node, showColor } = await startLitRig();

  node.powerOff();
  await showColor([1, 2, 3]);

  expect(useDmxStatusStore.getState().unreachableAddresses).toEqual([
    FAKE_NODE_ADDRESS,
  ]);
  expect(useNoticeStore.getState().notice).toBeNull();
});

it('starts sending once another app frees the Art-Net port', async () => {
  const { clock, udp, node, connect, showColor } = createHarness();
  const otherApp = udp.openSocket({
    port: 6454,
    onBind: jest.fn(),
    onDatagram: jest.fn(),
  });
  connect();
  await showColor(AMBER);
  expect(useDmxStatusStore.getState().isPortBusy).toBe(true);

  otherApp.close();
  clock.advanceTime(POLL_INTERVAL_MS);
  await showColor(AMBER);

  expect(node.getChannels(0, 3)).toEqual(AMBER);
});

describe('while the DMX page is visible', () => {
  beforeEach(() => setDmxPageVisible(true));

  it('lists a node that answers the broadcast poll, and sends it no values', async () => {
    useDmxStore.setState({ nodeAddresses: [] });

    const { node } = await startLitRig();

    expect(useDmxStatusStore.getState().respondingNodes).toEqual([
      { address: FAKE_NODE_ADDRESS, name: 'Stage node', universes: [0, 1] },
    ]);
    expect(node.getChannels(0, 3)).toBeUndefined();
  });

  it('darkens the lights when the output is turned off', async () => {
    const { node, showColor } = await startLitRig();

    setDmxOutputOn(false);
    await showColor(AMBER);

    expect(node.getChannels(0, 3)).toEqual([0, 0, 0]);
  });

  it('publishes the live color of each fixture', async () => {
    await startLitRig();

    expect(useDmxStatusStore.getState().fixtureColors).toEqual({
      [FIXTURE.id]: ['rgb(200, 100, 40)'],
    });
  });
});
