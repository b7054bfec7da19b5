import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine } from '@/src/types/engine.type';
import type { FrameReader } from '@/src/types/frame-reader.type';
import type { Ndi, NdiSource, NdiStatus } from '@/src/types/ndi.type';
import type { EncoderFormat } from '@/src/types/output.type';
import type { Clock } from '@/src/types/platform.type';
import { attachToMix } from './mix-attachment';

const NDI_SOURCE_NAME = 'Beamdeck';
export const RECEIVER_POLL_INTERVAL_MS = 250;

export interface NdiOutputOptions {
  ndi: Ndi;
  frameReader: FrameReader;
  clock: Clock;
  engine: Pick<Engine, 'attachSink'>;
  format: Pick<EncoderFormat, 'size' | 'fps'>;
  onStatusChange(status: NdiStatus): void;
}

function sendMix(
  { frameReader, engine, format }: NdiOutputOptions,
  source: NdiSource,
  onError: () => void,
): Unsubscribe {
  const pendingReading = frameReader.startReading(format.size, {
    onPixels: frame => source.sendFrame(frame, format.fps),
    onError,
  });
  return attachToMix(engine, format.size, pendingReading, onError);
}

/** Announces an NDI source. Pixels leave the GPU only while it has a receiver. */
export function startNdiOutput(options: NdiOutputOptions): Unsubscribe {
  const { ndi, clock, onStatusChange } = options;
  let source: NdiSource | null = null;
  let receiverCount = 0;
  let stopSending = () => {};

  function stopOutput(status: NdiStatus): void {
    cancelPolling();
    stopSending();
    source?.close();
    source = null;
    onStatusChange(status);
  }

  function reportFailure(): void {
    if (source) {
      stopOutput({ state: 'failed' });
    }
  }

  const cancelPolling = clock.setInterval(() => {
    const previousCount = receiverCount;
    receiverCount = source?.getReceiverCount() ?? 0;
    if (!source || receiverCount === previousCount) {
      return;
    }
    if (receiverCount === 0) {
      stopSending();
    } else if (previousCount === 0) {
      stopSending = sendMix(options, source, reportFailure);
    }
    onStatusChange({ state: 'running', receiverCount });
  }, RECEIVER_POLL_INTERVAL_MS);

  try {
    source = ndi.openSource(NDI_SOURCE_NAME);
    onStatusChange({ state: 'running', receiverCount });
  } catch {
    stopOutput({ state: 'failed' });
  }
  return () => stopOutput({ state: 'off' });
}
