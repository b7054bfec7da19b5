import { hostname } from 'node:os';
import { startStreamReceiver } from '@/src/libs/stream/stream-receiver';
import type { Size, Unsubscribe } from '@/src/types/common.type';
import type { ReceiverStatus } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import {
  BYTES_PER_PIXEL,
  startFfmpegDecoder,
  type FfmpegDecoder,
} from './ffmpeg-decoder';
import type { FramePublisher } from './frame-publisher.type';
import { nodeTransport } from './node-transport';

const OPAQUE_BLACK = Uint8Array.of(0, 0, 0, 255);

export interface BridgeOptions {
  accessCode: string;
  /** Null accepts whichever sender answers. */
  peerId: string | null;
  listEndpoints(): TcpEndpoint[];
  size: Size;
  publisher: FramePublisher;
  onStatusChange(status: ReceiverStatus): void;
}

/** Publishes the app's stream, and black while the app is absent. */
export function startBridge(options: BridgeOptions): Unsubscribe {
  const { size, publisher } = options;
  const blackFrame = Buffer.alloc(
    size.width * size.height * BYTES_PER_PIXEL,
    OPAQUE_BLACK,
  );
  let decoder: FfmpegDecoder | null = null;

  const receiver = startStreamReceiver({
    ...nodeTransport,
    request: {
      accessCode: options.accessCode,
      viewerKind: 'syphonHelper',
      viewerName: hostname().replace(/\.local$/, ''),
      expectedPeerId: options.peerId,
    },
    listEndpoints: options.listEndpoints,
    onParameterSets(parameterSets) {
      decoder?.close();
      decoder = startFfmpegDecoder(parameterSets, size, {
        onFrame: pixels => publisher.publishFrame(pixels),
        onExit: () => receiver.reconnect(),
      });
    },
    onAccessUnit: accessUnit => decoder?.submitAccessUnit(accessUnit),
    onStatusChange(status) {
      if (status !== 'receiving') {
        decoder?.close();
        publisher.publishFrame(blackFrame);
      }
      options.onStatusChange(status);
    },
  });

  return () => {
    receiver.close();
    decoder?.close();
  };
}
