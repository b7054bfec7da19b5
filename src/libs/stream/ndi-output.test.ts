import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import type { FrameReaderListener } from '@/src/types/frame-reader.type';
import type { NdiStatus } from '@/src/types/ndi.type';
import { RECEIVER_POLL_INTERVAL_MS, startNdiOutput } from './ndi-output';

function startOutput() {
  const clock = createFakeClock();
  const state = {
    receiverCount: 0,
    sinkCount: 0,
    isAnnounced: true,
    readers: new Set<FrameReaderListener>(),
    statuses: [] as NdiStatus[],
  };
  const stopOutput = startNdiOutput({
    clock,
    format: { size: { width: 1280, height: 720 }, fps: 30 },
    ndi: {
      isAvailable: true,
      openSource: () => ({
        sendFrame() {},
        getReceiverCount: () => state.receiverCount,
        close: () => (state.isAnnounced = false),
      }),
    },
    frameReader: {
      async startReading(_size, listener) {
        state.readers.add(listener);
        return {
          createSink: () => ({ writeFrame() {}, dispose() {} }),
          close: () => state.readers.delete(listener),
        };
      },
    },
    engine: {
      attachSink() {
        state.sinkCount += 1;
        return () => (state.sinkCount -= 1);
      },
    },
    onStatusChange: status => state.statuses.push(status),
  });

  async function setReceiverCount(count: number): Promise<void> {
    state.receiverCount = count;
    clock.advanceTime(RECEIVER_POLL_INTERVAL_MS);
  }
  return { state, stopOutput, setReceiverCount };
}

it('reads the mix only while it has a receiver', async () => {
  const { state, setReceiverCount } = startOutput();
  const sinkCounts: number[] = [];

  for (const count of [0, 1, 2, 0]) {
    await setReceiverCount(count);
    sinkCounts.push(state.sinkCount);
  }

  expect(sinkCounts).toEqual([0, 1, 1, 0]);
});

it('closes a reader that was still starting when the output stopped', async () => {
  const { state, stopOutput, setReceiverCount } = startOutput();

  const readerStart = setReceiverCount(1);
  stopOutput();
  await readerStart;

  expect(state).toMatchObject({ sinkCount: 0, readers: new Set() });
});

it('withdraws the source and reports a failure of the reader', async () => {
  const { state, setReceiverCount } = startOutput();
  await setReceiverCount(1);

  state.readers.forEach(reader => reader.onError(new Error('context lost')));

  expect(state).toMatchObject({ sinkCount: 0, isAnnounced: false });
  expect(state.statuses.at(-1)).toEqual({ state: 'failed' });
});
