import type { SenderIdentity, ViewerKind } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import { encodeHead, type HttpHead } from './http-head';
import { decodeName, encodeName, isValidPeerId } from './peer-identity';
import { ProtocolError, STREAM_PATH } from './stream-protocol';

export const HTTP_STATUS = {
  ok: 200,
  forbidden: 403,
  notFound: 404,
  misdirectedRequest: 421,
  tooManyRequests: 429,
  serviceUnavailable: 503,
} as const;

export type HttpStatus = (typeof HTTP_STATUS)[keyof typeof HTTP_STATUS];

const REASON_PHRASES: Record<HttpStatus, string> = {
  200: 'OK',
  403: 'Forbidden',
  404: 'Not Found',
  421: 'Misdirected Request',
  429: 'Too Many Requests',
  503: 'Service Unavailable',
};

export interface StreamRequest {
  /** `HEAD` checks the access code without starting the video. */
  method: 'GET' | 'HEAD';
  accessCode: string;
  viewerKind: ViewerKind;
  viewerName: string;
  /** Another sender at the same address refuses the request without counting a guess. */
  expectedPeerId: string | null;
}

export interface StreamResponse {
  status: number;
  /** Null if the server is not Beamdeck. */
  identity: SenderIdentity | null;
}

export function encodeRequest(
  { host, port }: TcpEndpoint,
  request: StreamRequest,
): Uint8Array {
  const target = `${STREAM_PATH}?code=${encodeURIComponent(request.accessCode)}`;
  // HTTP/1.0 rules out a chunked response.
  return encodeHead(`${request.method} ${target} HTTP/1.0`, {
    Host: `${encodeURIComponent(host)}:${port}`,
    'Beamdeck-Viewer': request.viewerKind,
    'Beamdeck-Name': encodeName(request.viewerName),
    'Beamdeck-Peer-Id': encodeURIComponent(request.expectedPeerId ?? ''),
  });
}

export function parseRequest({
  startLine,
  headers,
}: HttpHead): StreamRequest & { path: string } {
  const match = /^(GET|HEAD) ([^ ?]+)(?:\?([^ ]*))? HTTP\/1\.[01]$/.exec(
    startLine,
  );
  if (!match) {
    throw new ProtocolError('request line is not an HTTP/1 GET or HEAD');
  }
  const [, method, path, query = ''] = match;
  const kind = headers.get('beamdeck-viewer');
  return {
    method: method === 'HEAD' ? 'HEAD' : 'GET',
    path,
    accessCode: /(?:^|&)code=([^&]*)/.exec(query)?.[1] ?? '',
    viewerKind:
      kind === 'beamdeck' || kind === 'syphonHelper' ? kind : 'player',
    viewerName: decodeName(headers.get('beamdeck-name')),
    expectedPeerId: headers.get('beamdeck-peer-id') || null,
  };
}

export function encodeResponse(
  status: HttpStatus,
  identity: SenderIdentity,
): Uint8Array {
  return encodeHead(`HTTP/1.1 ${status} ${REASON_PHRASES[status]}`, {
    ...(status === HTTP_STATUS.ok
      ? { 'Content-Type': 'video/x-flv' }
      : { 'Content-Length': '0' }),
    'Cache-Control': 'no-store',
    Connection: 'close',
    'Beamdeck-Peer-Id': identity.peerId,
    'Beamdeck-Name': encodeName(identity.name),
  });
}

export function parseResponse({
  startLine,
  headers,
}: HttpHead): StreamResponse {
  const match = /^HTTP\/1\.[01] (\d{3})\b/.exec(startLine);
  if (!match) {
    throw new ProtocolError('status line is not HTTP/1');
  }
  const peerId = headers.get('beamdeck-peer-id');
  return {
    status: Number(match[1]),
    identity: isValidPeerId(peerId)
      ? { peerId, name: decodeName(headers.get('beamdeck-name')) }
      : null,
  };
}
