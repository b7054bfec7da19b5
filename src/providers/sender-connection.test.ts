import { setImmediate as flushPromises } from 'node:timers/promises';
import '@/src/locales/i18n';
import { createFakeDiscovery } from '@/dev/fakes/midi/fake-discovery';
import { setAccessCode, useNetworkStore } from '@/src/store/useNetworkStore';
import { useNoticeStore } from '@/src/store/useNoticeStore';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import type { StreamCodec } from '@/src/types/stream-codec.type';
import {
  ACCESS_CODE,
  createStreamFixture,
  SENDER_ENDPOINT,
} from '@/test/support/stream-fixture';
import { connectSender } from './sender-connection';

const startWorkingEncoding: StreamCodec['startEncoding'] = async () => ({
  createSink: jest.fn(),
  requestKeyframe() {},
  close() {},
});

let disconnectSender = () => {};

async function startWithViewer(startEncoding = startWorkingEncoding) {
  const { clock, network, startReceiver } = createStreamFixture();
  const sinkHeights = new Set<number>();
  disconnectSender = connectSender(
    {
      clock,
      tcp: network.createTcp(SENDER_ENDPOINT.host),
      discovery: createFakeDiscovery(),
      secureRandom: { generateInteger: () => Number(ACCESS_CODE) },
      streamCodec: { startEncoding, startDecoding: jest.fn() },
      deviceInfo: {
        getDeviceName: () => 'Stage',
        getAppVersion: () => '1',
        getTotalMemoryBytes: () => 0,
      },
    },
    {
      attachSink({ size }) {
        sinkHeights.add(size.height);
        return () => sinkHeights.delete(size.height);
      },
    },
  );
  const receiver = startReceiver();

  async function advanceTime(durationMs: number): Promise<void> {
    clock.advanceTime(durationMs);
    await flushPromises();
  }
  await advanceTime(0);
  return { receiver, sinkHeights, advanceTime };
}

beforeEach(() => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useNetworkStore.setState({
    ...useNetworkStore.getInitialState(),
    isSenderEnabled: true,
  });
});

afterEach(() => disconnectSender());

it('sends a 4K show at 1080p', async () => {
  useSettingsStore.setState({ effectiveResolution: '4k' });

  const { sinkHeights } = await startWithViewer();

  expect([...sinkHeights]).toEqual([1080]);
});

it('follows a change of resolution and keeps its viewer', async () => {
  const { sinkHeights, advanceTime } = await startWithViewer();

  useSettingsStore.setState({ effectiveResolution: '720p' });
  await advanceTime(0);

  expect([...sinkHeights]).toEqual([720]);
  expect(useNetworkStore.getState().viewers).toHaveLength(1);
});

it('rejects the old access code once there is a new one', async () => {
  const { receiver, advanceTime } = await startWithViewer();

  setAccessCode('99999999');
  await advanceTime(3000);

  expect(receiver.statuses.at(-1)).toBe('accessCodeRejected');
});

it('shows one notice for an encoder that keeps failing', async () => {
  const startEncoding = jest.fn(() => Promise.reject(new Error('busy')));
  const onNotice = jest.fn();
  const unsubscribe = useNoticeStore.subscribe(onNotice);

  const { advanceTime } = await startWithViewer(startEncoding);
  await advanceTime(3000);
  unsubscribe();

  expect(startEncoding).toHaveBeenCalledTimes(2);
  expect(onNotice).toHaveBeenCalledTimes(1);
});
