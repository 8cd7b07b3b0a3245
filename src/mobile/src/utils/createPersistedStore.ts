import type { $ZodType } from 'zod/v4/core'
import { safeParse } from 'zod/v4/core'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { StoreApi } from 'zustand/vanilla'
import { createStore } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/KeyValueStorage'

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage
  key: string
  schema: $ZodType<State>
  defaultState: State
}

/**
 * Resolves with a hydrated store that saves every change. A field that the stored
 * state lacks takes its default, and a state that fails `schema` is ignored.
 * Rejects when `storage` cannot be read.
 */
export async function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  defaultState,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  // zustand ignores a failed read, and its next write would replace the state with defaults.
  const storedValue = await storage.getItem(key)
  const store = createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: () => storedValue,
        setItem: (name, value) => storage.setItem(name, value),
        removeItem: (name) => storage.removeItem(name),
      })),
      skipHydration: true,
      merge: (storedState) =>
        safeParse(schema, { ...defaultState, ...(storedState as object) })
          .data ?? defaultState,
    })
  )
  await store.persist.rehydrate()
  return store
}
