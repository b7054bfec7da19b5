import type { Viewer } from '@/src/types/stream.type';
import type { TcpConnection } from '@/src/types/tcp.type';
import { encodeFileHeader } from './flv-writer';
import { MAX_BACKLOG_BYTES } from './stream-protocol';

export const STALL_TIMEOUT_MS = 10_000;

export type ViewerDescription = Pick<Viewer, 'id' | 'kind' | 'name' | 'host'>;

/** FLV tags, encoded once for all viewers. */
export interface EncodedFrame {
  tag: Uint8Array;
  /** Present if and only if the frame is a keyframe. */
  sequenceHeader: Uint8Array | null;
  /** Changes with the parameter sets. */
  sequenceId: number;
}

export interface ViewerSession {
  description: ViewerDescription;
  sendFrame(frame: EncodedFrame): void;
  /** True if the viewer has no backlog and can continue only from a keyframe. */
  isReadyForKeyframe(): boolean;
  /** Ends one measuring interval. */
  sampleStatistics(intervalMs: number): void;
  getViewer(): Viewer;
  /** True once the viewer has taken no bytes for `STALL_TIMEOUT_MS`. */
  hasStalled(): boolean;
  close(): void;
}

export function createViewerSession(
  connection: TcpConnection,
  description: ViewerDescription,
): ViewerSession {
  let isAwaitingKeyframe = true;
  let sentSequenceId: number | null = null;
  let writtenByteCount = 0;
  let sampledByteCount = 0;
  let hasSkippedFrames = false;
  let stalledMs = 0;
  let statistics = { bitsPerSecond: 0, isSkippingFrames: false };

  function writeBytes(bytes: Uint8Array): void {
    writtenByteCount += bytes.length;
    connection.write(bytes);
  }

  function sendFrame({ tag, sequenceHeader, sequenceId }: EncodedFrame): void {
    // A viewer that fell behind resumes with an empty queue, so its latency resets.
    const backlogLimit = isAwaitingKeyframe ? 0 : MAX_BACKLOG_BYTES;
    if (connection.getQueuedByteCount() > backlogLimit) {
      isAwaitingKeyframe = true;
      hasSkippedFrames = true;
      return;
    }
    if (sequenceHeader && sequenceId !== sentSequenceId) {
      writeBytes(sequenceHeader);
      sentSequenceId = sequenceId;
    }
    if (sequenceHeader || !isAwaitingKeyframe) {
      isAwaitingKeyframe = false;
      writeBytes(tag);
    }
  }

  function sampleStatistics(intervalMs: number): void {
    const queuedByteCount = connection.getQueuedByteCount();
    const sentByteCount = writtenByteCount - queuedByteCount - sampledByteCount;
    const isBlocked = sentByteCount <= 0 && queuedByteCount > 0;
    statistics = {
      bitsPerSecond: Math.max(0, (sentByteCount * 8000) / intervalMs),
      isSkippingFrames: hasSkippedFrames,
    };
    sampledByteCount += sentByteCount;
    hasSkippedFrames = false;
    stalledMs = isBlocked ? stalledMs + intervalMs : 0;
  }

  writeBytes(encodeFileHeader());

  return {
    description,
    sendFrame,
    isReadyForKeyframe: () =>
      isAwaitingKeyframe && connection.getQueuedByteCount() === 0,
    sampleStatistics,
    getViewer: () => ({ ...description, ...statistics }),
    hasStalled: () => stalledMs >= STALL_TIMEOUT_MS,
    close: () => connection.close(),
  };
}
