import type { ServiceType } from '@/src/types/discovery.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';

export const STREAM_SERVICE_TYPE: ServiceType = {
  name: 'beamdeck',
  protocol: 'tcp',
};
export const DEFAULT_STREAM_PORT = 7460;
export const STREAM_PATH = '/live.flv';

export const MAX_HEAD_BYTES = 4096;
export const MAX_TAG_BYTES = 4 * 1024 * 1024;
export const MAX_PICTURE_SIDE_PX = 4096;
export const MAX_VIEWER_COUNT = 8;
/** A viewer with more unsent bytes than this skips to a later keyframe. */
export const MAX_BACKLOG_BYTES = 512 * 1024;

export const RECONNECT_INTERVAL_MS = 3000;
export const SILENCE_TIMEOUT_MS = 2000;

/** The peer sent bytes that the protocol does not allow. */
export class ProtocolError extends Error {
  name = 'ProtocolError';
}

export function formatStreamUrl(
  { host, port }: TcpEndpoint,
  accessCode: string,
): string {
  return `http://${host}:${port}${STREAM_PATH}?code=${accessCode}`;
}
