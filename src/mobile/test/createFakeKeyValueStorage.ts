import type { KeyValueStorage } from '@/services/KeyValueStorage'

export function createFakeKeyValueStorage(
  initialItems: Record<string, string> = {}
): KeyValueStorage {
  const items = new Map(Object.entries(initialItems))
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}
