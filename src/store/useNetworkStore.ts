import { z } from 'zod';
import { create } from 'zustand';
import { acquireReference } from '@/src/libs/events/reference-count';
import { createId } from '@/src/libs/identifier/create-id';
import { definePersistence } from '@/src/libs/storage/persistence';
import { ACCESS_CODE_PATTERN } from '@/src/libs/stream/access-code';
import { isValidPeerId } from '@/src/libs/stream/peer-identity';
import { getSenderKey } from '@/src/libs/stream/peer-record';
import type { NetworkInputState } from '@/src/libs/stream/peer-status';
import type { Unsubscribe } from '@/src/types/common.type';
import type { NdiStatus } from '@/src/types/ndi.type';
import type { PlayableConfigs } from '@/src/types/playable.type';
import type { Peer, SenderStatus, Viewer } from '@/src/types/stream.type';

export const MAX_REMEMBERED_CODE_COUNT = 64;

type SenderLocator = Omit<PlayableConfigs['network'], 'name'>;

export interface NetworkState {
  isSenderEnabled: boolean;
  isSyphonEnabled: boolean;
  isNdiEnabled: boolean;
  /** This device's identity as a sender. */
  peerId: string;
  /** What viewers of this device must send. Null until the sender first starts. */
  accessCode: string | null;
  /** Other senders' codes, newest first. Kept out of playables, because presets sync. */
  rememberedCodes: { senderKey: string; accessCode: string }[];
  senderStatus: SenderStatus;
  viewers: Viewer[];
  ndiStatus: NdiStatus;
  /** Bonjour browses only while this is above 0. */
  peerScanCount: number;
  peers: Peer[];
  /** The open Network Input sources, keyed by an id of each source. */
  inputs: Record<string, NetworkInputState>;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isSenderEnabled: false,
  isSyphonEnabled: false,
  isNdiEnabled: false,
  peerId: createId(),
  accessCode: null,
  rememberedCodes: [],
  senderStatus: { state: 'off' },
  viewers: [],
  ndiStatus: { state: 'off' },
  peerScanCount: 0,
  peers: [],
  inputs: {},
}));

const { setState } = useNetworkStore;

/** The H.264 sender and the Syphon link share one listening socket. */
export function selectIsServing(state: NetworkState): boolean {
  return state.isSenderEnabled || state.isSyphonEnabled;
}

/** True while any network output is switched on, with or without a viewer. */
export function selectIsStreaming(state: NetworkState): boolean {
  return selectIsServing(state) || state.isNdiEnabled;
}

export function selectRememberedCode(
  state: NetworkState,
  sender: SenderLocator,
): string | undefined {
  const senderKey = getSenderKey(sender);
  return state.rememberedCodes.find(entry => entry.senderKey === senderKey)
    ?.accessCode;
}

export function setSenderEnabled(isSenderEnabled: boolean): void {
  setState({ isSenderEnabled });
}

export function setSyphonEnabled(isSyphonEnabled: boolean): void {
  setState({ isSyphonEnabled });
}

export function setNdiEnabled(isNdiEnabled: boolean): void {
  setState({ isNdiEnabled });
}

export function setAccessCode(accessCode: string): void {
  setState({ accessCode });
}

/** Stores the code under the sender's `peerId` and under its address. */
export function rememberAccessCode(
  sender: SenderLocator,
  accessCode: string,
): void {
  const senderKeys = new Set([
    getSenderKey(sender),
    getSenderKey({ ...sender, peerId: null }),
  ]);
  setState(({ rememberedCodes }) => ({
    rememberedCodes: [
      ...[...senderKeys].map(senderKey => ({ senderKey, accessCode })),
      ...rememberedCodes.filter(entry => !senderKeys.has(entry.senderKey)),
    ].slice(0, MAX_REMEMBERED_CODE_COUNT),
  }));
}

export function setSenderStatus(senderStatus: SenderStatus): void {
  setState({ senderStatus });
}

export function setViewers(viewers: Viewer[]): void {
  setState({ viewers });
}

export function setNdiStatus(ndiStatus: NdiStatus): void {
  setState({ ndiStatus });
}

/** Leaves out this device. */
export function setPeers(peers: Peer[]): void {
  setState(({ peerId }) => ({
    peers: peers.filter(peer => peer.peerId !== peerId),
  }));
}

/** Keeps `peers` current until the returned function is called. */
export function requestPeerScan(): Unsubscribe {
  return acquireReference(delta =>
    setState(state => ({ peerScanCount: state.peerScanCount + delta })),
  );
}

export function setInputState(inputId: string, input: NetworkInputState): void {
  setState(({ inputs }) => ({ inputs: { ...inputs, [inputId]: input } }));
}

export function removeInputState(inputId: string): void {
  setState(({ inputs }) => ({
    inputs: Object.fromEntries(
      Object.entries(inputs).filter(([id]) => id !== inputId),
    ),
  }));
}

const accessCodeSchema = z.string().regex(ACCESS_CODE_PATTERN);

export const networkPersistence = definePersistence(useNetworkStore, {
  key: 'network',
  serialize: state => ({
    isSenderEnabled: state.isSenderEnabled,
    isSyphonEnabled: state.isSyphonEnabled,
    isNdiEnabled: state.isNdiEnabled,
    peerId: state.peerId,
    accessCode: state.accessCode,
    rememberedCodes: state.rememberedCodes,
  }),
  restore: (reader, state) => ({
    isSenderEnabled: reader.readValue('isSenderEnabled', z.boolean()) ?? false,
    isSyphonEnabled: reader.readValue('isSyphonEnabled', z.boolean()) ?? false,
    isNdiEnabled: reader.readValue('isNdiEnabled', z.boolean()) ?? false,
    peerId:
      reader.readValue('peerId', z.string().refine(isValidPeerId)) ??
      state.peerId,
    accessCode:
      reader.readValue('accessCode', accessCodeSchema.nullable()) ?? null,
    rememberedCodes: reader.readList(
      'rememberedCodes',
      z.object({ senderKey: z.string(), accessCode: accessCodeSchema }),
    ),
  }),
});
