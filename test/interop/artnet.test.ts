import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestFixture } from '@/test/support/dmx';
import {
  createNetworkPair,
  type NetworkPair,
} from './support/network-namespace';
import { startNodeScript } from './support/node-script';
import { startOlaNode } from './support/ola';
import {
  DECODE_PROBLEM_FILTER,
  startPacketCapture,
} from './support/packet-capture';

const HIGH_UNIVERSE = 0x1234;
/** The two universes share their low byte, so a sender that dropped the high byte would mix them. */
const LOW_UNIVERSE = 0x34;
const FIXTURES = [
  createTestFixture({ universe: LOW_UNIVERSE }),
  createTestFixture({
    universe: HIGH_UNIVERSE,
    type: 'ledBar',
    layout: 'dimmerRgb',
    startAddress: 506,
    segmentCount: 2,
    channelCount: 7,
  }),
];

let network: NetworkPair;
let outputDirectory: string;

beforeEach(() => {
  network = createNetworkPair();
  outputDirectory = mkdtempSync(join(tmpdir(), 'beamdeck-artnet-'));
});

afterEach(async () => {
  await network.dispose();
  rmSync(outputDirectory, { recursive: true });
});

async function startRig(olaUniverse: number) {
  const [phone, node] = network.hosts;
  const ola = await startOlaNode(node, outputDirectory, olaUniverse);
  const app = startNodeScript(
    phone,
    join(__dirname, 'scripts/dmx-controller.ts'),
    [node.address, JSON.stringify(FIXTURES)],
  );
  return { ola, app };
}

function isLit(channels: number[]): boolean {
  return channels.some(value => value > 0);
}

it.each([
  [LOW_UNIVERSE, [100, 0, 50, ...Array(509).fill(0)]],
  [HIGH_UNIVERSE, [...Array(505).fill(0), 255, 200, 0, 0, 0, 0, 100]],
])(
  'gives OLA the values of universe %d',
  async (universe, expectedChannels) => {
    const { ola } = await startRig(universe);

    expect(await ola.waitForLastFrame(isLit)).toEqual(expectedChannels);
  },
);

it('leaves OLA with zeros when the output stops', async () => {
  const { ola, app } = await startRig(HIGH_UNIVERSE);
  await ola.waitForLastFrame(isLit);

  app.writeLine('stop');

  expect(await ola.waitForLastFrame(channels => !isLit(channels))).toEqual(
    Array(512).fill(0),
  );
});

it('reads the name and the universe from the poll reply of OLA', async () => {
  const { app } = await startRig(HIGH_UNIVERSE);

  const [nodeJson] = await app.waitForOutput(/\{.*\}/);

  expect(JSON.parse(nodeJson)).toEqual({
    address: network.hosts[1].address,
    name: 'Interop node',
    universes: expect.arrayContaining([HIGH_UNIVERSE]),
  });
});

it('sends packets that tshark decodes without errors', async () => {
  const [phone] = network.hosts;
  const capture = await startPacketCapture(phone, outputDirectory);
  await startRig(HIGH_UNIVERSE);
  await capture.waitForPacket(/(ArtDMX[^]*){4}/);
  await capture.stop();

  const fromPhone = `ip.src == ${phone.address}`;
  const rows = capture.readFields(fromPhone, [
    'artnet.header.opcode',
    'artnet.output.universe',
    'artnet.output.length',
  ]);
  expect(new Set(rows.map(row => row.join(' ').trim()))).toEqual(
    new Set([
      '0x2000',
      `0x5000 ${LOW_UNIVERSE} 512`,
      `0x5000 ${HIGH_UNIVERSE} 512`,
    ]),
  );
  expect(
    capture.readFields(`${fromPhone} && (${DECODE_PROBLEM_FILTER})`, [
      '_ws.col.Info',
    ]),
  ).toEqual([]);
});
