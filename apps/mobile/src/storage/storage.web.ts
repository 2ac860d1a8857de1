import type { KeyValueStorage } from '@farm/sync';
import { del, delMany, get, getMany, keys, set } from 'idb-keyval';

// AsyncStorage's web build uses localStorage, which holds only about 5 MB.
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  multiGet: async (names) => {
    const values = await getMany<string | undefined>([...names]);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
  multiRemove: (names) => delMany([...names]),
};
