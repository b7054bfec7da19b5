import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { RECONNECT_INTERVAL_MS } from '@/src/libs/stream/stream-protocol';
import {
  rememberAccessCode,
  setPeers,
  useNetworkStore,
} from '@/src/store/useNetworkStore';
import type { CreateFrameSource } from '@/src/types/frame.type';
import type { SourceStatus } from '@/src/types/source.type';
import type { AccessUnit, StreamCodec } from '@/src/types/stream-codec.type';
import {
  ACCESS_CODE,
  createStreamFixture,
  SENDER_ENDPOINT,
  SENDER_IDENTITY,
  VIEWER_HOST,
} from '@/test/support/stream-fixture';
import { createNetworkSourceFactory } from './network-source-factory';

const CONFIG = { ...SENDER_IDENTITY, ...SENDER_ENDPOINT };
const createBlackSource: CreateFrameSource = jest.fn();
const createVideoSource: CreateFrameSource = jest.fn();

let closeSource = () => {};

function openSource(codecOverrides: Partial<StreamCodec> = {}) {
  const fixture = createStreamFixture();
  const sender = fixture.startSender();
  const { appLifecycle, setIsForeground } = createFakeAppLifecycle();
  const decodedUnits: AccessUnit[] = [];
  const decoders = new Set<(error: Error) => void>();
  const layer: { source?: CreateFrameSource; status?: SourceStatus } = {};
  const factory = createNetworkSourceFactory(
    {
      clock: fixture.clock,
      tcp: fixture.network.createTcp(VIEWER_HOST),
      appLifecycle,
      deviceInfo: {
        getDeviceName: () => 'Bar',
        getAppVersion: () => '1',
        getTotalMemoryBytes: () => 0,
      },
      streamCodec: {
        startEncoding: jest.fn(),
        async startDecoding(_parameterSets, onError) {
          decoders.add(onError);
          return {
            createFrameSource: createVideoSource,
            submitAccessUnit: unit => decodedUnits.push(unit),
            close: () => decoders.delete(onError),
          };
        },
        ...codecOverrides,
      },
    },
    createBlackSource,
  );
  closeSource = factory(
    { id: 'playable', type: 'network', config: CONFIG },
    {
      setFrameSource: source => (layer.source = source),
      setStatus: status => (layer.status = status),
    },
  ).close;

  async function advanceTime(durationMs: number): Promise<void> {
    fixture.clock.advanceTime(durationMs);
    await flushPromises();
  }
  return {
    ...fixture,
    sender,
    layer,
    decoders,
    decodedUnits,
    advanceTime,
    setIsForeground,
  };
}

const LIVE = { source: createVideoSource, status: { state: 'ready' } };

function createBlackLayer(status: SourceStatus) {
  return { source: createBlackSource, status };
}

beforeEach(() => {
  useNetworkStore.setState(useNetworkStore.getInitialState());
  rememberAccessCode(CONFIG, ACCESS_CODE);
});

afterEach(() => closeSource());

it('gives the decoder the keyframe that arrived while it was starting', async () => {
  const { layer, decodedUnits, advanceTime } = openSource();

  await advanceTime(100);

  expect(layer).toEqual(LIVE);
  expect(decodedUnits.map(unit => unit.isKeyframe)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('shows black and releases the decoder when the sender goes silent', async () => {
  const { network, layer, decoders, advanceTime } = openSource();
  await advanceTime(100);

  network.setIsReachable(SENDER_ENDPOINT.host, false);
  await advanceTime(2000);

  expect(layer).toEqual(createBlackLayer({ state: 'reconnecting' }));
  expect(decoders.size).toBe(0);
});

it('finds the sender at a new address by its peerId', async () => {
  const { sender, startSender, layer, advanceTime } = openSource();
  await advanceTime(100);
  sender.close();
  await advanceTime(5000);

  startSender({}, '192.0.2.99');
  setPeers([{ ...CONFIG, host: '192.0.2.99' }]);
  await advanceTime(RECONNECT_INTERVAL_MS);

  expect(layer).toEqual(LIVE);
});

it('asks for a code that this device does not have', () => {
  useNetworkStore.setState({ rememberedCodes: [] });

  const { layer } = openSource();

  expect(layer).toEqual(createBlackLayer({ state: 'accessCodeRejected' }));
});

it('connects as soon as a rejected code is corrected', async () => {
  rememberAccessCode(CONFIG, '00000000');
  const { layer, advanceTime } = openSource();
  await advanceTime(100);

  rememberAccessCode(CONFIG, ACCESS_CODE);
  await advanceTime(100);

  expect(layer).toEqual(LIVE);
});

it('starts again with a new decoder after a decoding error', async () => {
  const { layer, decoders, advanceTime } = openSource();
  await advanceTime(100);
  const [reportError] = decoders;

  reportError(new Error('bad data'));
  await advanceTime(RECONNECT_INTERVAL_MS);

  expect(layer).toEqual(LIVE);
  expect(decoders.has(reportError)).toBe(false);
});

it('fails when the device has no decoder to give', async () => {
  const { layer, advanceTime } = openSource({
    startDecoding: () => Promise.reject(new Error('no decoder')),
  });

  await advanceTime(100);

  expect(layer).toEqual(
    createBlackLayer({ state: 'failed', cause: 'decoderUnavailable' }),
  );
});

it('disconnects in the background and resumes on foreground', async () => {
  const { sender, layer, advanceTime, setIsForeground } = openSource();
  await advanceTime(100);

  setIsForeground(false);
  await advanceTime(5000);
  expect(sender.viewers).toEqual([]);
  setIsForeground(true);
  await advanceTime(100);

  expect(layer).toEqual(LIVE);
});

it('releases its socket, decoder and scan when it closes', async () => {
  const { network, decoders, advanceTime } = openSource();
  await advanceTime(100);

  closeSource();

  expect(network.countOpenSockets(VIEWER_HOST)).toBe(0);
  expect(decoders.size).toBe(0);
  expect(useNetworkStore.getState().peerScanCount).toBe(0);
});
