import type { KeyValueStorage } from '@/lib/sync/UserStorage'

/** Stands in for AsyncStorage outside the app. Keys are listed alphabetically, as SQLite does. */
export function createFakeKeyValueStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...items.keys()].sort(),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key))
  }
}
