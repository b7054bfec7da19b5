import type { TcpEndpoint } from './tcp.type';

/** A sender announces this in its response headers and its Bonjour record. */
export interface SenderIdentity {
  /** Stays the same across launches and addresses. */
  peerId: string;
  name: string;
}

/** A sender that Bonjour has found. */
export type Peer = SenderIdentity & TcpEndpoint;

export type SenderStatus =
  { state: 'off' } | { state: 'listening'; port: number } | { state: 'failed' };

export type ViewerKind = 'beamdeck' | 'syphonHelper' | 'player';

export interface Viewer {
  id: number;
  kind: ViewerKind;
  /** Empty for a player. */
  name: string;
  host: string;
  bitsPerSecond: number;
  /** The viewer was too slow for some frames in the last interval. */
  isSkippingFrames: boolean;
}

export type ReceiverStatus =
  'connecting' | 'receiving' | 'reconnecting' | 'accessCodeRejected';

/** Draws from the operating system's cryptographic generator. */
export interface SecureRandom {
  /** Uniform in 0..upperBound - 1, for an `upperBound` below 2^32. */
  generateInteger(upperBound: number): number;
}
