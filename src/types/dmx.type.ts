import type { Billing } from './billing.type';

/** The channel values of each universe, keyed by Art-Net port address. */
export type UniverseData = Map<number, Uint8Array>;

/** One output frame, reduced to what the lights need. */
export interface DmxSample {
  /** RGBA, `SAMPLE_GRID_SIZE` cells in row order. The master level is already applied. */
  pixels: Uint8Array;
  /** Master opacity, or 0 during a blackout. */
  masterLevel: number;
  /** Values of the modulated sliders, keyed by `buildSliderKey`. */
  modulatedValues: Record<string, number>;
}

export interface ArtNetNode {
  address: string;
  name: string;
  /** The port addresses of its DMX outputs. */
  universes: number[];
}

export interface DmxStatus {
  /** True while another app holds the Art-Net port. */
  isPortBusy: boolean;
  /** The nodes that answered a recent poll. */
  respondingNodes: ArtNetNode[];
  /** The node addresses to which a recent send failed. */
  unreachableAddresses: string[];
}

export interface Dmx {
  /** Each node receives every universe. A removed node receives zeros. */
  setNodeAddresses(addresses: string[]): void;
  /** Takes ownership of `universes`. A universe that is no longer present receives zeros. */
  writeUniverses(universes: UniverseData): void;
  /** While true, polls also go to the broadcast address. */
  setScanning(isScanning: boolean): void;
  reopenSocket(): void;
  /** Sends zeros and closes the socket. */
  stop(): void;
}

export interface DmxServices {
  billing: Billing;
}
