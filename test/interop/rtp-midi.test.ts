import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createNetworkPair,
  type NetworkPair,
} from './support/network-namespace';
import { startNodeScript } from './support/node-script';
import {
  DECODE_PROBLEM_FILTER,
  startPacketCapture,
} from './support/packet-capture';

let network: NetworkPair;
let outputDirectory: string;

beforeEach(() => {
  network = createNetworkPair();
  outputDirectory = mkdtempSync(join(tmpdir(), 'beamdeck-midi-'));
});

afterEach(async () => {
  await network.dispose();
  rmSync(outputDirectory, { recursive: true });
});

async function startSession() {
  const [phone, laptop] = network.hosts;
  const app = startNodeScript(
    phone,
    join(__dirname, 'scripts/midi-listener.ts'),
  );
  await app.waitForOutput(/listening/);
  const initiator = laptop.startProcess(process.execPath, [
    join(__dirname, 'peers/rtpmidi-initiator.js'),
    phone.address,
  ]);
  await initiator.waitForOutput(
    /synchronized with Beamdeck MIDI on Zoë’s phone/,
  );

  return {
    app,
    sendMessages: (...messages: number[][]) =>
      initiator.writeLine(JSON.stringify(messages)),
    async acceptPeer() {
      app.writeLine('accept');
      await app.waitForOutput(/accept Interop initiator/);
    },
  };
}

it('lets rtpmidi move a slider only after the performer accepts it', async () => {
  const { app, sendMessages, acceptPeer } = await startSession();
  sendMessages([0xb0, 20, 0]);
  await app.waitForOutput(/received first byte 0x80/);

  await acceptPeer();
  sendMessages([0x90, 36, 100], [0xb0, 21, 5], [0xb0, 20, 127]);
  await app.waitForOutput(/slider/);

  expect(app.getOutput().match(/slider .*/g)).toEqual(['slider 0.800']);
});

it('sends session packets that tshark decodes without errors', async () => {
  const [phone] = network.hosts;
  const capture = await startPacketCapture(phone, outputDirectory);
  const { app, sendMessages, acceptPeer } = await startSession();
  await acceptPeer();
  sendMessages([0xb0, 20, 64]);
  await capture.waitForPacket(/Receiver Feedback/);
  app.writeLine('remove');
  await capture.waitForPacket(/End Session/);
  await capture.stop();

  const fromPhone = `ip.src == ${phone.address}`;
  const commands = capture
    .readFields(fromPhone, ['applemidi.command'])
    .map(([code]) => Buffer.from(code.slice(2), 'hex').toString());
  expect(new Set(commands)).toEqual(new Set(['OK', 'CK', 'RS', 'BY']));
  expect(
    capture.readFields(`${fromPhone} && (${DECODE_PROBLEM_FILTER})`, [
      '_ws.col.Info',
    ]),
  ).toEqual([]);
});
