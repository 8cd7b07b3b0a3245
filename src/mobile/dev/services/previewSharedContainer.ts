import type { SharedContainer } from '@/services/SharedContainer'

const KEY_PREFIX = 'container/'

/** Reaches the notes app's keyboard through local storage. */
export const previewSharedContainer: SharedContainer = {
  readDocument: async (name) => localStorage.getItem(KEY_PREFIX + name),
  writeDocument: async (name, content) =>
    localStorage.setItem(KEY_PREFIX + name, content),
  deleteDocument: async (name) => localStorage.removeItem(KEY_PREFIX + name),
  subscribe(name, listener) {
    const handleStorage = ({ key }: StorageEvent): void => {
      if (key === KEY_PREFIX + name) listener()
    }
    window.addEventListener('storage', handleStorage)
    return () => window.removeEventListener('storage', handleStorage)
  },
  reloadWidgets() {},
}
