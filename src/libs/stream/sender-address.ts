import type { TcpEndpoint } from '@/src/types/tcp.type';
import { DEFAULT_STREAM_PORT } from './stream-protocol';

export interface SenderAddress extends TcpEndpoint {
  /** Present if the text was a whole stream URL. */
  accessCode: string | null;
}

const MAX_PORT = 65535;
const ADDRESS_PATTERN =
  /^(?:http:\/\/)?([a-z0-9.-]{1,253})(?::(\d{1,5}))?(\/\S*)?$/i;
const HOST_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;
const OCTET_PATTERN = /^(0|[1-9]\d?|1\d\d|2[0-4]\d|25[0-5])$/;

function isValidHost(host: string): boolean {
  const labels = host.split('.');
  const isNumeric = /^[\d.]+$/.test(host);
  return isNumeric
    ? labels.length === 4 && labels.every(label => OCTET_PATTERN.test(label))
    : labels.every(label => HOST_LABEL_PATTERN.test(label));
}

/** Reads `host`, `host:port` or a stream URL. `host` is a name or an IPv4 address. */
export function parseSenderAddress(text: string): SenderAddress | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, hostText, portText, target = ''] = match;
  const host = hostText.toLowerCase();
  const port = portText ? Number(portText) : DEFAULT_STREAM_PORT;
  if (!isValidHost(host) || port < 1 || port > MAX_PORT) {
    return null;
  }
  return { host, port, accessCode: /[?&]code=(\d+)/.exec(target)?.[1] ?? null };
}

/** The inverse of `parseSenderAddress`. It omits the default port. */
export function formatEndpoint({ host, port }: TcpEndpoint): string {
  return port === DEFAULT_STREAM_PORT ? host : `${host}:${port}`;
}
