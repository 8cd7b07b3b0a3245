import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'

export interface ProgressTracker<Progress> {
  store: StoreApi<{ progressById: ReadonlyMap<string, Progress> }>
  getProgress(id: string): Progress | undefined
  /** Null removes the entry. */
  setProgress(id: string, progress: Progress | null): void
}

export function createProgressTracker<Progress>(
  initialProgress: ReadonlyMap<string, Progress> = new Map()
): ProgressTracker<Progress> {
  const store = createStore(() => ({ progressById: initialProgress }))
  return {
    store,
    getProgress: (id) => store.getState().progressById.get(id),
    setProgress(id, progress) {
      const progressById = new Map(store.getState().progressById)
      if (progress === null) progressById.delete(id)
      else progressById.set(id, progress)
      store.setState({ progressById })
    },
  }
}
