import { create } from 'zustand';
import type { DmxStatus } from '@/src/types/dmx.type';

/** What the DMX page shows of the running rig. None of it is saved. */
interface DmxStatusState extends DmxStatus {
  /** The scan for nodes and the live colors run only while this is true. */
  isPageVisible: boolean;
  /** CSS colors per segment, keyed by fixture id. */
  fixtureColors: Partial<Record<string, string[]>>;
}

export const IDLE_DMX_STATUS: DmxStatus = {
  isPortBusy: false,
  respondingNodes: [],
  unreachableAddresses: [],
};

export const useDmxStatusStore = create<DmxStatusState>(() => ({
  ...IDLE_DMX_STATUS,
  isPageVisible: false,
  fixtureColors: {},
}));

export function setDmxPageVisible(isPageVisible: boolean): void {
  useDmxStatusStore.setState({ isPageVisible });
}
