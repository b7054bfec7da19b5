import { create } from 'zustand';
import type { SourceStatus } from '@/src/types/source.type';

const READY_STATUS: SourceStatus = { state: 'ready' };

interface SourceStatusState {
  /** The status of each open source, keyed by `loadId`. */
  statuses: Record<string, SourceStatus>;
}

export const useSourceStatusStore = create<SourceStatusState>(() => ({
  statuses: {},
}));

export function setSourceStatus(loadId: string, status: SourceStatus): void {
  useSourceStatusStore.setState(({ statuses }) => ({
    statuses: { ...statuses, [loadId]: status },
  }));
}

export function removeSourceStatus(loadId: string): void {
  const statuses = { ...useSourceStatusStore.getState().statuses };
  delete statuses[loadId];
  useSourceStatusStore.setState({ statuses });
}

/** A layer without an open source is `ready`. */
export function useSourceStatus(loadId: string): SourceStatus {
  return useSourceStatusStore(state => state.statuses[loadId] ?? READY_STATUS);
}
