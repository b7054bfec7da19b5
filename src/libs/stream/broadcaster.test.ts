import {
  createStreamFixture,
  FRAME_INTERVAL_MS,
  SENDER_ENDPOINT,
  VIEWER_REQUEST,
} from '@/test/support/stream-fixture';
import { encodeRequest } from './handshake';
import { MAX_BACKLOG_BYTES } from './stream-protocol';
import { STALL_TIMEOUT_MS } from './viewer-session';

const SLOW_HOST = '192.0.2.3';

function startShow() {
  const fixture = createStreamFixture();
  const sender = fixture.startSender();
  const receiver = fixture.startReceiver();
  fixture.clock.advanceTime(500);
  return { ...fixture, sender, receiver };
}

/** A second viewer whose link carries nothing for `durationMs`. */
function runWithSlowViewer(durationMs: number) {
  const show = startShow();
  const slowReceiver = show.startReceiver({}, SLOW_HOST);
  show.clock.advanceTime(100);
  show.network.setIsReachable(SLOW_HOST, false);
  show.clock.advanceTime(durationMs);
  show.network.setIsReachable(SLOW_HOST, true);
  show.clock.advanceTime(600);
  return { ...show, slowReceiver };
}

describe('encoder', () => {
  it('does not run without a viewer', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();

    sendRawBytes(
      encodeRequest(SENDER_ENDPOINT, { ...VIEWER_REQUEST, method: 'HEAD' }),
    );

    expect(sender.encoders.size).toBe(0);
  });

  it('stops when the last viewer leaves', () => {
    const { clock, sender, receiver } = startShow();
    expect(sender.encoders.size).toBe(1);

    receiver.close();
    clock.advanceTime(0);

    expect(sender.encoders.size).toBe(0);
  });

  it('restarts for a new format without a disconnection or a step back in time', () => {
    const { clock, sender, receiver } = startShow();

    sender.restartEncoder();
    clock.advanceTime(500);

    const timestamps = receiver.frames.map(frame => frame.timestampUs);
    expect(receiver.statuses).toEqual(['receiving']);
    expect(timestamps).toEqual(
      timestamps.map((_, index) => (index + 1) * FRAME_INTERVAL_MS * 1000),
    );
  });

  it('is replaced after an error, when the viewer retries', () => {
    const { clock, sender, receiver } = startShow();

    sender.encoders.forEach(listener => listener.onError(new Error('lost')));
    clock.advanceTime(3000);

    expect(receiver.statuses).toEqual([
      'receiving',
      'reconnecting',
      'receiving',
    ]);
  });
});

describe('viewers', () => {
  it('starts a new viewer at a keyframe, on the next frame', () => {
    const { clock, startReceiver } = startShow();

    const lateReceiver = startReceiver({}, SLOW_HOST);
    clock.advanceTime(FRAME_INTERVAL_MS);

    expect(lateReceiver.frames).toMatchObject([{ isKeyframe: true }]);
  });

  it('reports the bitrate of each viewer', () => {
    const { clock, sender } = startShow();

    clock.advanceTime(2000);

    expect(sender.viewers[0].bitsPerSecond / 1e6).toBeCloseTo(8, 1);
  });

  it('resumes a slow viewer at a current keyframe', () => {
    const { frames } = runWithSlowViewer(1200).slowReceiver;

    const framesAfterGap = frames.filter(
      (frame, index) =>
        index > 0 &&
        frame.captureTimeMs - frames[index - 1].captureTimeMs >
          FRAME_INTERVAL_MS,
    );

    expect(framesAfterGap).toMatchObject([{ isKeyframe: true, latencyMs: 0 }]);
  });

  it('delays no frame of another viewer for a slow one', () => {
    const { clock, receiver } = runWithSlowViewer(1200);

    expect(receiver.frames).toHaveLength(clock.getTimeMs() / FRAME_INTERVAL_MS);
    expect(receiver.frames.filter(frame => frame.latencyMs > 0)).toEqual([]);
  });

  it('queues little more than the backlog limit for a viewer that reads nothing', () => {
    const { clock, network, startSender, sendRawBytes } = createStreamFixture();
    startSender();
    const client = sendRawBytes(
      encodeRequest(SENDER_ENDPOINT, VIEWER_REQUEST),
      SLOW_HOST,
    );

    network.setIsReachable(SLOW_HOST, false);
    clock.advanceTime(5000);
    network.setIsReachable(SLOW_HOST, true);
    clock.advanceTime(0);

    expect(client.reply.length / MAX_BACKLOG_BYTES).toBeCloseTo(1, 1);
  });

  it('forces no keyframes on others while a viewer is blocked', () => {
    const { clock, network, sender, startReceiver } = startShow();
    startReceiver({}, SLOW_HOST);
    clock.advanceTime(100);
    sender.keyframeRequestCount = 0;

    network.setIsReachable(SLOW_HOST, false);
    clock.advanceTime(5000);

    expect(sender.keyframeRequestCount).toBe(0);
  });

  it('drops a viewer that has vanished', () => {
    const { clock, network, sender, startReceiver } = startShow();
    startReceiver({}, SLOW_HOST);
    clock.advanceTime(100);

    network.setIsReachable(SLOW_HOST, false);
    clock.advanceTime(STALL_TIMEOUT_MS + 1000);

    expect(sender.viewers.map(viewer => viewer.host)).not.toContain(SLOW_HOST);
  });
});
