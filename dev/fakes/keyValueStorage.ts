import type { KeyValueStorage } from '@/services/storage'

export const localKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value)
    },
  }
}
