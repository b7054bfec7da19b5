import { join } from 'node:path';
import { createCppBuilder } from './network/cpp-build';
import { computeMaxError, QUADRANT_COLORS } from './network/quadrant-clip';
import {
  createNetworkPair,
  type NetworkPair,
} from './support/network-namespace';

/** The port of the first NDI source on a host. */
const NDI_PORT = 5961;
/** Over the system bus, the runtime would reach an Avahi daemon outside its namespace. */
const NO_SYSTEM_BUS = 'DBUS_SYSTEM_BUS_ADDRESS=unix:path=/nonexistent';
const YUV_TOLERANCE = 2;

const ndiDirectory = process.env.BEAMDECK_NDI_DIRECTORY;
if (!ndiDirectory) {
  throw new Error(
    'BEAMDECK_NDI_DIRECTORY must name a directory with include/Processing.NDI.Lib.h and lib/libndi.so.5. .ci/run sets it.',
  );
}
const ndiFlags = [
  ...['-DBEAMDECK_HAS_NDI', '-isystem', join(ndiDirectory, 'include')],
  join(ndiDirectory, 'lib/libndi.so.5'),
  `-Wl,-rpath,${join(ndiDirectory, 'lib')}`,
];

const builder = createCppBuilder();
const senderPath = builder.buildProgram(
  'ndi-send.cpp',
  ['NdiOutput.cpp'],
  ndiFlags,
);
const receiverPath = builder.buildProgram('ndi-receive.cpp', [], ndiFlags);
// The NDI runtime announces itself by mDNS, so it runs only inside these namespaces.
let pair: NetworkPair;

function convertToBt709([red, green, blue]: number[]): number[] {
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return [
    16 + (219 / 255) * luma,
    128 + ((224 / 255) * (blue - luma)) / 1.8556,
    128 + ((224 / 255) * (red - luma)) / 1.5748,
  ];
}

async function startSender(pixelFormat: string) {
  const sender = pair.hosts[0].startProcess('env', [
    NO_SYSTEM_BUS,
    senderPath,
    pixelFormat,
    ...QUADRANT_COLORS.flat().map(String),
  ]);
  await sender.waitForOutput(/receiverCount 0/);
  return sender;
}

function startReceiver() {
  const [senderHost, receiverHost] = pair.hosts;
  return receiverHost.startProcess('env', [
    NO_SYSTEM_BUS,
    receiverPath,
    `${senderHost.address}:${NDI_PORT}`,
  ]);
}

beforeEach(() => {
  pair = createNetworkPair();
});

afterEach(() => pair.dispose());

afterAll(builder.dispose);

it.each(['bgra', 'rgba'])(
  'delivers %s frames to an NDI receiver',
  async pixelFormat => {
    await startSender(pixelFormat);

    const [json] = await startReceiver().waitForOutput(/\{.*\}/);

    const { yuv, ...format } = JSON.parse(json);
    expect(format).toEqual({ width: 1280, height: 720, fps: 30 });
    expect(
      computeMaxError(yuv, QUADRANT_COLORS.map(convertToBt709)),
    ).toBeLessThanOrEqual(YUV_TOLERANCE);
  },
);

it('counts its receivers', async () => {
  const sender = await startSender('bgra');

  startReceiver();

  const [, count] = await sender.waitForOutput(/receiverCount ([1-9]\d*)/);
  expect(count).toBe('1');
});

it('refuses a buffer that is shorter than its layout', async () => {
  const sender = await startSender('bgra');

  expect(sender.getOutput()).toContain('short buffer refused');
});
