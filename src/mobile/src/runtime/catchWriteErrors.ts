import type { KeyValueStorage } from '@/services/KeyValueStorage'

/** A store saves without awaiting, so nothing else would see a failed write. */
export function catchWriteErrors(
  storage: KeyValueStorage,
  onError: (error: unknown) => void
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(onError),
    removeItem: (key) => storage.removeItem(key).catch(onError),
  }
}
