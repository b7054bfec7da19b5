import { sanitizeName } from '@/src/libs/text/sanitize-name';
import type {
  DiscoveredService,
  PublishedService,
} from '@/src/types/discovery.type';
import type { Peer, SenderIdentity, ViewerKind } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import { isValidPeerId } from './peer-identity';
import { formatEndpoint, parseSenderAddress } from './sender-address';
import { STREAM_SERVICE_TYPE } from './stream-protocol';

const MAX_PEER_COUNT = 32;

export function buildPeerRecord(
  { peerId, name }: SenderIdentity,
  port: number,
  allowedKinds: readonly ViewerKind[],
): PublishedService {
  return {
    type: STREAM_SERVICE_TYPE,
    name: `Beamdeck ${peerId}`,
    port,
    txt: {
      id: peerId,
      name: sanitizeName(name),
      viewers: allowedKinds.join(','),
    },
  };
}

/** The well-formed records of senders that admit `viewerKind`, sorted by name. */
export function parsePeerRecords(
  services: DiscoveredService[],
  viewerKind: ViewerKind,
): Peer[] {
  return services
    .filter(
      ({ address, port, txt }) =>
        isValidPeerId(txt.id) &&
        txt.viewers?.split(',').includes(viewerKind) &&
        parseSenderAddress(`${address}:${port}`),
    )
    .slice(0, MAX_PEER_COUNT)
    .map(({ address, port, txt }) => ({
      peerId: txt.id,
      name: sanitizeName(txt.name ?? '') || address,
      host: address,
      port,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Where to look for a sender: its announced addresses, then the saved one. */
export function listSenderEndpoints(
  saved: TcpEndpoint & { peerId: string | null },
  peers: Peer[],
): TcpEndpoint[] {
  return [...peers.filter(peer => peer.peerId === saved.peerId), saved];
}

/** Identifies a sender in the list of remembered access codes. */
export function getSenderKey(
  sender: TcpEndpoint & { peerId: string | null },
): string {
  return sender.peerId ?? `@${formatEndpoint(sender)}`;
}
