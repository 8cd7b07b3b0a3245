import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import type { Action } from './types'

const DURATION_MS = 4_000
const DURATION_WITH_ACTION_MS = 8_000

export interface Toast {
  message: string
  action?: Action
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>
  /** Replaces the visible toast. */
  showToast(toast: Toast): void
  dismissToast(): void
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }))
  let timer: ReturnType<typeof setTimeout> | undefined

  function dismissToast(): void {
    store.setState({ toast: null })
  }

  return {
    store,
    dismissToast,
    showToast(toast) {
      store.setState({ toast })
      clearTimeout(timer)
      timer = setTimeout(
        dismissToast,
        toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
      )
    },
  }
}
