import { parseArgs } from 'node:util';
import {
  ACCESS_CODE_PATTERN,
  normalizeAccessCode,
} from '@/src/libs/stream/access-code';
import { parseSenderAddress } from '@/src/libs/stream/sender-address';
import type { Size } from '@/src/types/common.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';

export const USAGE = `Usage: npm start -- --code CODE [--address HOST[:PORT]] [--size WIDTHxHEIGHT]

  --code     The 8-digit access code on the app's Network page
  --address  The device's address or stream URL. Default: find it with Bonjour
  --size     The size of the Syphon frames. Default: 1920x1080`;

const MAX_SIDE_PX = 4096;

export interface HelperOptions {
  accessCode: string;
  /** Null selects Bonjour. */
  endpoint: TcpEndpoint | null;
  size: Size;
}

function parseSize(text: string): Size {
  const [, width, height] = (/^(\d+)x(\d+)$/.exec(text) ?? []).map(Number);
  if (![width, height].every(side => side >= 1 && side <= MAX_SIDE_PX)) {
    throw new Error(
      `--size must be WIDTHxHEIGHT, each 1 to ${MAX_SIDE_PX}, got "${text}"`,
    );
  }
  return { width, height };
}

/** Throws an error whose message is meant for the user. */
export function parseOptions(args: string[]): HelperOptions {
  const { values } = parseArgs({
    args,
    options: {
      code: { type: 'string' },
      address: { type: 'string' },
      size: { type: 'string', default: '1920x1080' },
    },
  });
  const address = parseSenderAddress(values.address ?? '');
  if (values.address !== undefined && !address) {
    throw new Error(`--address must be HOST[:PORT], got "${values.address}"`);
  }
  const accessCode = normalizeAccessCode(
    values.code ?? address?.accessCode ?? '',
  );
  if (!ACCESS_CODE_PATTERN.test(accessCode)) {
    throw new Error("--code must be the 8 digits on the app's Network page");
  }
  return {
    accessCode,
    endpoint: address && { host: address.host, port: address.port },
    size: parseSize(values.size),
  };
}
