import type { KeyValueStorage } from '@/src/types/platform.type';
import { createDeviceSetting } from './device-setting';

const KEY_PREFIX = 'app/';

export function createFakeKeyValueStorage() {
  const failureMode = createDeviceSetting<'none' | 'read' | 'write'>(
    'storageFailure',
    'none',
  );
  const keyValueStorage: KeyValueStorage = {
    readAll: async () => {
      if (failureMode.getValue() === 'read') {
        throw new Error('The storage cannot be read');
      }
      const entries = Object.entries(localStorage).filter(([key]) =>
        key.startsWith(KEY_PREFIX),
      );
      return Object.fromEntries(
        entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value]),
      );
    },
    writeValue: async (key, value) => {
      if (failureMode.getValue() === 'write') {
        throw new Error(`The storage is full, key ${key} was not written`);
      }
      localStorage.setItem(KEY_PREFIX + key, value);
    },
  };
  return {
    keyValueStorage,
    controls: { ...keyValueStorage, setFailureMode: failureMode.setValue },
  };
}
