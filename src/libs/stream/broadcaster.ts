import type { Clock } from '@/src/types/platform.type';
import type {
  AccessUnit,
  ParameterSets,
  StreamEncoderListener,
} from '@/src/types/stream-codec.type';
import type { Viewer } from '@/src/types/stream.type';
import type {
  TcpConnection,
  TcpConnectionListener,
} from '@/src/types/tcp.type';
import { encodeAccessUnit, encodeSequenceHeader } from './flv-writer';
import {
  createViewerSession,
  type ViewerDescription,
  type ViewerSession,
} from './viewer-session';

const STATISTICS_INTERVAL_MS = 1000;
/** Keyframes are large, so one slow viewer must not force them on all others. */
const MIN_KEYFRAME_REQUEST_INTERVAL_MS = 500;

export interface Encoder {
  requestKeyframe(): void;
  /** The listener is not called afterwards. */
  close(): void;
}

export interface BroadcasterOptions {
  clock: Clock;
  /** Must not call `listener` before it returns. The first frame is a keyframe. */
  startEncoder(listener: StreamEncoderListener): Encoder;
  onViewersChange(viewers: Viewer[]): void;
  /** All viewers are disconnected, and the next one starts a new encoder. */
  onEncoderError(error: Error): void;
}

export interface Broadcaster {
  addViewer(
    connection: TcpConnection,
    description: ViewerDescription,
  ): TcpConnectionListener;
  removeViewers(predicate: (viewer: ViewerDescription) => boolean): void;
  getViewerCount(): number;
  /** Applies a new format. Viewers stay connected. */
  restartEncoder(): void;
}

/** Sends one encoder's frames to every viewer. The encoder runs only while there is one. */
export function createBroadcaster(options: BroadcasterOptions): Broadcaster {
  const { clock } = options;
  const sessions = new Set<ViewerSession>();
  let encoder: Encoder | null = null;
  let cancelStatistics = () => {};
  let parameterSets: ParameterSets | null = null;
  let sequenceId = 0;
  let keyframeRequestTimeMs = -Infinity;
  /** Maps each encoder's timestamps onto one increasing timeline. */
  let timestampOffsetUs: number | null = null;
  let timelineStartMs = 0;

  function reportViewers(): void {
    options.onViewersChange([...sessions].map(session => session.getViewer()));
  }

  function requestKeyframeIfNeeded(): void {
    const timeMs = clock.getTimeMs();
    if (
      timeMs - keyframeRequestTimeMs >= MIN_KEYFRAME_REQUEST_INTERVAL_MS &&
      [...sessions].some(session => session.isReadyForKeyframe())
    ) {
      keyframeRequestTimeMs = timeMs;
      encoder?.requestKeyframe();
    }
  }

  function sendAccessUnit(accessUnit: AccessUnit): void {
    timestampOffsetUs ??=
      (clock.getTimeMs() - timelineStartMs) * 1000 - accessUnit.timestampUs;
    const timestampUs = accessUnit.timestampUs + timestampOffsetUs;
    const frame = {
      tag: encodeAccessUnit({ ...accessUnit, timestampUs }),
      sequenceHeader:
        accessUnit.isKeyframe && parameterSets
          ? encodeSequenceHeader(parameterSets, timestampUs)
          : null,
      sequenceId,
    };
    sessions.forEach(session => session.sendFrame(frame));
    requestKeyframeIfNeeded();
  }

  function restartEncoder(): void {
    encoder?.close();
    encoder = null;
    parameterSets = null;
    timestampOffsetUs = null;
    if (sessions.size === 0) {
      return;
    }
    encoder = options.startEncoder({
      onParameterSets(nextParameterSets) {
        parameterSets = nextParameterSets;
        sequenceId += 1;
      },
      onAccessUnit: sendAccessUnit,
      onError(error) {
        removeSessions(() => true);
        options.onEncoderError(error);
      },
    });
  }

  function removeSessions(predicate: (session: ViewerSession) => boolean) {
    for (const session of [...sessions].filter(predicate)) {
      session.close();
      sessions.delete(session);
    }
    if (sessions.size === 0) {
      cancelStatistics();
      restartEncoder();
    }
    reportViewers();
  }

  function sampleStatistics(): void {
    sessions.forEach(session =>
      session.sampleStatistics(STATISTICS_INTERVAL_MS),
    );
    removeSessions(session => session.hasStalled());
  }

  return {
    addViewer(connection, description) {
      const session = createViewerSession(connection, description);
      const removeSession = () => removeSessions(other => other === session);
      sessions.add(session);
      if (sessions.size === 1) {
        timelineStartMs = clock.getTimeMs();
        cancelStatistics = clock.setInterval(
          sampleStatistics,
          STATISTICS_INTERVAL_MS,
        );
        restartEncoder();
      } else {
        requestKeyframeIfNeeded();
      }
      reportViewers();
      // A viewer has nothing to send after its request.
      return { onData: removeSession, onClose: removeSession };
    },
    removeViewers: predicate =>
      removeSessions(session => predicate(session.description)),
    getViewerCount: () => sessions.size,
    restartEncoder,
  };
}
