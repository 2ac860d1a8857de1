import type { KeyValueStorage } from '../src';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's limit for one value. `beforeWrite` runs for each key and may throw. */
export function memoryStorage(
  values = new Map<string, string>(),
  beforeWrite: (key: string, value?: string) => void | Promise<void> = () => {},
): KeyValueStorage {
  async function removeItem(key: string) {
    await beforeWrite(key);
    values.delete(key);
  }
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await beforeWrite(key, value);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      values.set(key, value);
    },
    removeItem,
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}
