import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/src/types/platform.type';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('beamdeck');
  return {
    readAll: async () => {
      const values = await storage.getMany(await storage.getAllKeys());
      return Object.fromEntries(
        Object.entries(values).flatMap(([key, value]) =>
          value === null ? [] : [[key, value]],
        ),
      );
    },
    writeValue: (key, value) => storage.setItem(key, value),
  };
}
