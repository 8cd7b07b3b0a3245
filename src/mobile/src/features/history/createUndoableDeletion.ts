import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import type { Toast, Toasts } from '@/components/createToasts'
import type { HistoryItem } from './types'

export interface UndoableDeletion {
  /** The items that a list must leave out, although they are still stored. */
  store: StoreApi<{ hiddenIds: string[] }>
  /** Hides `item` and offers Undo. The item is deleted when that toast goes away. */
  requestDeletion(
    item: HistoryItem,
    labels: { message: string; undoLabel: string }
  ): Promise<void>
  /** Withdraws the offer of Undo, which deletes the item now. */
  commitDeletion(): void
}

/** Deletion is deferred, because audio cannot be restored. `deleteItem` reports its own errors. */
export function createUndoableDeletion(
  toasts: Toasts,
  deleteItem: (item: HistoryItem) => Promise<void>
): UndoableDeletion {
  const store = createStore<{ hiddenIds: string[] }>(() => ({ hiddenIds: [] }))
  let latestToast: Toast | undefined

  function waitForToastChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = toasts.store.subscribe(() => {
        unsubscribe()
        resolve()
      })
    })
  }

  /** Resolves with whether Undo was pressed. */
  async function offerUndo(message: string, label: string): Promise<boolean> {
    let isUndone = false
    latestToast = {
      message,
      action: { label, onPress: () => (isUndone = true) },
    }
    toasts.showToast(latestToast)
    await waitForToastChange()
    return isUndone
  }

  return {
    store,
    async requestDeletion(item, { message, undoLabel }) {
      if (store.getState().hiddenIds.includes(item.id)) return
      store.setState(({ hiddenIds }) => ({
        hiddenIds: [...hiddenIds, item.id],
      }))
      const isUndone = await offerUndo(message, undoLabel)
      if (!isUndone) await Promise.allSettled([deleteItem(item)])
      store.setState(({ hiddenIds }) => ({
        hiddenIds: hiddenIds.filter((id) => id !== item.id),
      }))
    },
    commitDeletion() {
      if (toasts.store.getState().toast === latestToast) toasts.dismissToast()
    },
  }
}
