import type { PlayableConfigs } from '@/src/types/playable.type';
import type { SourceStatus } from '@/src/types/source.type';
import type { Peer } from '@/src/types/stream.type';
import { getSenderKey } from './peer-record';

export type PeerStatus =
  'available' | 'connecting' | 'live' | 'reconnecting' | 'needsCode' | 'failed';

/** One open Network Input source. */
export interface NetworkInputState {
  config: PlayableConfigs['network'];
  state: SourceStatus['state'];
}

export interface PeerEntry {
  senderKey: string;
  sender: PlayableConfigs['network'];
  status: PeerStatus;
}

const STATUS_BY_STATE: Partial<Record<SourceStatus['state'], PeerStatus>> = {
  loading: 'connecting',
  ready: 'live',
  reconnecting: 'reconnecting',
  accessCodeRejected: 'needsCode',
};

function isSameSender(config: PlayableConfigs['network'], peer: Peer): boolean {
  return config.peerId
    ? config.peerId === peer.peerId
    : config.host === peer.host && config.port === peer.port;
}

/** One entry for each sender that is discovered, in use, or both. */
export function listPeerStatuses(
  peers: Peer[],
  inputs: NetworkInputState[],
): PeerEntry[] {
  const entries = new Map<string, PeerEntry>();
  for (const sender of peers) {
    const senderKey = getSenderKey(sender);
    entries.set(senderKey, { senderKey, sender, status: 'available' });
  }
  for (const { config, state } of inputs) {
    const sender = peers.find(peer => isSameSender(config, peer)) ?? config;
    const senderKey = getSenderKey(sender);
    entries.set(senderKey, {
      senderKey,
      sender,
      status: STATUS_BY_STATE[state] ?? 'failed',
    });
  }
  return [...entries.values()];
}
