import type { SenderIdentity } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import { HTTP_STATUS, type StreamResponse } from './handshake';
import { sendStreamRequest, type StreamTransport } from './stream-request';

export type ProbeOutcome =
  'accepted' | 'wrongCode' | 'rateLimited' | 'unavailable' | 'unreachable';

export interface ProbeResult {
  outcome: ProbeOutcome;
  identity: SenderIdentity | null;
}

const OUTCOMES_BY_STATUS: Record<number, ProbeOutcome | undefined> = {
  [HTTP_STATUS.ok]: 'accepted',
  [HTTP_STATUS.forbidden]: 'wrongCode',
  [HTTP_STATUS.tooManyRequests]: 'rateLimited',
  [HTTP_STATUS.serviceUnavailable]: 'unavailable',
};

function interpretResponse(response: StreamResponse | null): ProbeResult {
  const outcome = response?.identity && OUTCOMES_BY_STATUS[response.status];
  return outcome
    ? { outcome, identity: response.identity }
    : { outcome: 'unreachable', identity: null };
}

/** Checks an address and an access code without starting the sender's encoder. */
export function probeSender(
  transport: StreamTransport,
  endpoint: TcpEndpoint,
  accessCode: string,
): Promise<ProbeResult> {
  return new Promise(resolve => {
    sendStreamRequest(
      transport,
      endpoint,
      {
        accessCode,
        expectedPeerId: null,
        method: 'HEAD',
        viewerKind: 'beamdeck',
        viewerName: '',
      },
      {
        onParameterSets() {},
        onAccessUnit() {},
        onEnd: response => resolve(interpretResponse(response)),
      },
    );
  });
}
