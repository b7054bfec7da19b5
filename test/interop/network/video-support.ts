import { execFile, execFileSync } from 'node:child_process';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import {
  adaptSocket,
  nodeTransport,
} from '@/desktop-helper/src/node-transport';
import type { Encoder } from '@/src/libs/stream/broadcaster';
import { createFlvReader } from '@/src/libs/stream/flv-reader';
import {
  startStreamSender,
  type StreamSender,
} from '@/src/libs/stream/stream-sender';
import type {
  AccessUnit,
  ParameterSets,
  StreamEncoderListener,
} from '@/src/types/stream-codec.type';
import type { Tcp } from '@/src/types/tcp.type';

export const LOOPBACK = '127.0.0.1';
export const ACCESS_CODE = '27182818';
export const IDENTITY = { peerId: 'interop', name: 'Interop sender' };
export const FRAME_COUNT = 45;
export const KEYFRAME_INTERVAL = 15;
const FRAME_INTERVAL_MS = 1000 / 30;

export async function runFfmpeg(commandLine: string): Promise<string> {
  const args = `-loglevel error -nostdin ${commandLine}`.split(' ');
  return (await promisify(execFile)('ffmpeg', args)).stdout;
}

/** The checksums in the output of ffmpeg's `framemd5` muxer. */
export function parseFrameHashes(output: string): string[] {
  return output.match(/\b[0-9a-f]{32}$/gm) ?? [];
}

/** Encodes a lavfi `source` as a phone does: BT.709 and no frame reordering. */
export function encodeClip(source: string): Buffer {
  const commandLine = [
    `-loglevel error -f lavfi -i ${source} -frames:v ${FRAME_COUNT}`,
    '-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p -colorspace bt709',
    `-c:v libx264 -preset veryfast -tune zerolatency -g ${KEYFRAME_INTERVAL}`,
    '-sc_threshold 0 -f flv -',
  ].join(' ');
  return execFileSync('ffmpeg', commandLine.split(' '));
}

/** Stands in for the hardware encoder by looping the frames of `clip`. */
function replayClip(
  clip: Uint8Array,
  listener: StreamEncoderListener,
): Encoder {
  const parameterSets: ParameterSets[] = [];
  const accessUnits: AccessUnit[] = [];
  createFlvReader({
    onParameterSets: sets => parameterSets.push(sets),
    onAccessUnit: accessUnit => accessUnits.push(accessUnit),
  })(clip);
  let frameIndex = 0;
  const close = nodeTransport.clock.setInterval(() => {
    parameterSets.splice(0).forEach(listener.onParameterSets);
    listener.onAccessUnit({
      ...accessUnits[frameIndex % accessUnits.length],
      timestampUs: frameIndex * FRAME_INTERVAL_MS * 1000,
    });
    frameIndex += 1;
  }, FRAME_INTERVAL_MS);
  return { requestKeyframe() {}, close };
}

/** Runs the app's sender on a real socket. */
export async function serveClip(
  clip: Uint8Array,
  { host = LOOPBACK, port = 0 } = {},
): Promise<StreamSender & { getViewerCount(): number }> {
  const server = createServer();
  await new Promise<void>(resolve => server.listen(port, host, resolve));
  const tcp: Pick<Tcp, 'listen'> = {
    listen(_port, listener) {
      server.on('connection', socket =>
        adaptSocket(socket, connection =>
          listener.onConnection(connection, socket.remoteAddress ?? ''),
        ),
      );
      return {
        port: (server.address() as AddressInfo).port,
        close: () => server.close(),
      };
    },
  };
  let viewerCount = 0;
  const sender = startStreamSender({
    tcp,
    port,
    clock: nodeTransport.clock,
    identity: IDENTITY,
    policy: {
      accessCode: ACCESS_CODE,
      allowedKinds: ['player', 'syphonHelper'],
    },
    startEncoder: listener => replayClip(clip, listener),
    onViewersChange: viewers => (viewerCount = viewers.length),
    onEncoderError() {},
    onListenerLost() {},
  });
  return { ...sender, getViewerCount: () => viewerCount };
}
