import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '@/src/types/common.type';
import type { RecordReader } from './record-reader';

/** Connects one store to one stored document. */
export interface Persistence {
  key: string;
  serializeFields(): Record<string, unknown>;
  restoreFields(reader: RecordReader): void;
  subscribe(listener: () => void): Unsubscribe;
}

interface PersistenceOptions<State> {
  key: string;
  serialize(state: State): Record<string, unknown>;
  /** `state` holds the defaults. Not called when nothing is stored under `key`. */
  restore(reader: RecordReader, state: State): Partial<State>;
}

export function definePersistence<State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'> & {
    setState(state: Partial<State>): void;
  },
  { key, serialize, restore }: PersistenceOptions<State>,
): Persistence {
  return {
    key,
    serializeFields: () => serialize(store.getState()),
    restoreFields: reader => store.setState(restore(reader, store.getState())),
    subscribe: listener => store.subscribe(listener),
  };
}
