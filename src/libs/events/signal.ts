import type { Unsubscribe } from '@/src/types/common.type';

/** One typed event with any number of listeners. */
export interface Signal<Arguments extends unknown[]> {
  addListener: (listener: (...values: Arguments) => void) => Unsubscribe;
  emit: (...values: Arguments) => void;
  getListenerCount: () => number;
}

export function createSignal<
  Arguments extends unknown[] = [],
>(): Signal<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    addListener: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...values) =>
      [...listeners].forEach(listener => listener(...values)),
    getListenerCount: () => listeners.size,
  };
}
