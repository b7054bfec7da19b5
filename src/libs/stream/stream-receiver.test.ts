import fc from 'fast-check';
import {
  FAKE_PARAMETER_SETS,
  wrapPayload,
} from '@/dev/fakes/network/fake-encoder';
import {
  createStreamFixture,
  SENDER_ENDPOINT,
  SENDER_IDENTITY,
  VIEWER_HOST,
  VIEWER_REQUEST,
} from '@/test/support/stream-fixture';
import {
  encodeAccessUnit,
  encodeFileHeader,
  encodeSequenceHeader,
} from './flv-writer';
import { encodeResponse, HTTP_STATUS } from './handshake';
import { RECONNECT_INTERVAL_MS, SILENCE_TIMEOUT_MS } from './stream-protocol';

const RESPONSE = encodeResponse(HTTP_STATUS.ok, SENDER_IDENTITY);
const SEQUENCE_HEADER = encodeSequenceHeader(FAKE_PARAMETER_SETS, 0);

function encodeFrame(isKeyframe: boolean): Uint8Array {
  const data = wrapPayload(new Uint8Array(8));
  return encodeAccessUnit({ data, timestampUs: 0, isKeyframe });
}

it('returns to its baseline latency after 20 stalls of 500 ms', () => {
  const { clock, network, startSender, startReceiver } = createStreamFixture();
  startSender();
  const receiver = startReceiver();
  clock.advanceTime(1000);
  const baselineLatencyMs = receiver.frames.at(-1)?.latencyMs;

  const latenciesMs = Array.from({ length: 20 }, () => {
    network.setIsReachable(SENDER_ENDPOINT.host, false);
    clock.advanceTime(500);
    network.setIsReachable(SENDER_ENDPOINT.host, true);
    clock.advanceTime(100);
    return clock.getTimeMs() - (receiver.frames.at(-1)?.captureTimeMs ?? 0);
  });

  expect(latenciesMs).toEqual(Array(20).fill(baselineLatencyMs));
  expect(receiver.statuses).toEqual(['receiving']);
});

it('reports reconnecting when the sender goes silent without closing', () => {
  const { clock, network, startSender, startReceiver } = createStreamFixture();
  startSender();
  const receiver = startReceiver();
  clock.advanceTime(1000);

  network.setIsReachable(SENDER_ENDPOINT.host, false);
  clock.advanceTime(SILENCE_TIMEOUT_MS);

  expect(receiver.statuses).toEqual(['receiving', 'reconnecting']);
});

it.each([
  ['does not answer', false],
  ['refuses the connection', true],
])('retries every 3 s while the address %s', (_, isReachable) => {
  const { clock, network, startReceiver } = createStreamFixture();
  network.setIsReachable(SENDER_ENDPOINT.host, isReachable);

  const receiver = startReceiver();
  clock.advanceTime(10_000);

  expect(receiver.attemptTimesMs).toEqual([0, 3000, 6000, 9000]);
});

it('tries a newly listed address at the next attempt', () => {
  const { clock, startSender, startReceiver } = createStreamFixture();
  const endpoints = [SENDER_ENDPOINT];
  const receiver = startReceiver({ listEndpoints: () => endpoints });
  clock.advanceTime(7000);

  startSender({}, '192.0.2.99');
  endpoints.push({ ...SENDER_ENDPOINT, host: '192.0.2.99' });
  clock.advanceTime(RECONNECT_INTERVAL_MS);

  expect(receiver.statuses).toEqual(['reconnecting', 'receiving']);
});

it('shows nothing from another sender that took over the address', () => {
  const { clock, startSender, startReceiver } = createStreamFixture();
  startSender();

  const receiver = startReceiver({
    request: { ...VIEWER_REQUEST, expectedPeerId: 'sender-b' },
  });
  clock.advanceTime(10_000);

  expect(receiver).toMatchObject({ frames: [], statuses: ['reconnecting'] });
});

it('stops after a rejected access code', () => {
  const { clock, startSender, startReceiver } = createStreamFixture();
  startSender();

  const receiver = startReceiver({
    request: { ...VIEWER_REQUEST, accessCode: '00000000' },
  });
  clock.advanceTime(60_000);

  expect(receiver).toMatchObject({
    statuses: ['accessCodeRejected'],
    attemptTimesMs: [0],
  });
});

it('skips the frames before the first keyframe', () => {
  const { clock, serveRawBytes, startReceiver } = createStreamFixture();
  const frames = [false, true, false].map(encodeFrame);
  serveRawBytes(
    Buffer.concat([RESPONSE, encodeFileHeader(), SEQUENCE_HEADER, ...frames]),
  );

  const receiver = startReceiver();
  clock.advanceTime(0);

  expect(receiver.frames.map(frame => frame.isKeyframe)).toEqual([true, false]);
});

it('disconnects a sender that floods it with parameter sets', () => {
  const { clock, serveRawBytes, startReceiver } = createStreamFixture();
  const tags = Array(100)
    .fill([SEQUENCE_HEADER, encodeFrame(true)])
    .flat();
  serveRawBytes(Buffer.concat([RESPONSE, encodeFileHeader(), ...tags]));
  const onParameterSets = jest.fn();

  const receiver = startReceiver({ onParameterSets });
  clock.advanceTime(0);

  expect(onParameterSets).toHaveBeenCalledTimes(2);
  expect(receiver.statuses.at(-1)).toBe('reconnecting');
});

it('closes the connection to a server that sends random bytes', () => {
  const prefixArbitrary = fc.constantFrom<Uint8Array[]>(
    [],
    [RESPONSE],
    [RESPONSE, encodeFileHeader()],
  );
  const bytesArbitrary = fc.uint8Array({ maxLength: 6000, size: 'max' });
  fc.assert(
    fc.property(prefixArbitrary, bytesArbitrary, (prefix, bytes) => {
      const fixture = createStreamFixture();
      fixture.serveRawBytes(Buffer.concat([...prefix, bytes]));

      const receiver = fixture.startReceiver();
      fixture.clock.advanceTime(SILENCE_TIMEOUT_MS);

      expect(receiver.statuses).toEqual(['reconnecting']);
      expect(fixture.network.countOpenSockets(VIEWER_HOST)).toBe(0);
    }),
  );
});
