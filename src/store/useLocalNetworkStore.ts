import { create } from 'zustand';
import type { LocalNetworkAccess } from '@/src/types/discovery.type';

/** `LocalNetworkCard` keeps it current while it is mounted. */
export const useLocalNetworkStore = create<{ isDenied: boolean }>(() => ({
  isDenied: false,
}));

export function setLocalNetworkAccess(access: LocalNetworkAccess): void {
  useLocalNetworkStore.setState({ isDenied: access === 'denied' });
}
