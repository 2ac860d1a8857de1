/** A store with the calls of AsyncStorage and of expo-sqlite/kv-store. */
export function memoryStore() {
  const held = new Map();
  return {
    getItem: async (key) => held.get(key) ?? null,
    setItem: async (key, value) => void held.set(key, value),
    removeItem: async (key) => void held.delete(key),
    getAllKeys: async () => [...held.keys()],
    multiGet: async (keys) => keys.map((key) => [key, held.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => held.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => held.delete(key)),
    clear: async () => held.clear(),
  };
}
