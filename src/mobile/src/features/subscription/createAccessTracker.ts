import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import { createStore } from 'zustand/vanilla'
import type { SubscriptionStore } from './subscriptionState'
import type { AccessStore } from './types'

export const CACHE_LIFETIME_MS = 7 * millisecondsInDay

/** Timers stop while the phone sleeps and ignore clock changes, so no single long one is set. */
const CLOCK_POLL_INTERVAL_MS = 15 * millisecondsInMinute

export interface AccessTracker {
  accessStore: AccessStore
  /** When access ends unless a check succeeds first, in Unix milliseconds. Null without access. */
  getUnlockedUntil(): number | null
  /** Rereads the clock and the cached entitlement. */
  updateAccess(): void
}

/** The one gate: an active verdict unlocks the app for `CACHE_LIFETIME_MS` after its check. */
export function createAccessTracker(store: SubscriptionStore): AccessTracker {
  const accessStore = createStore(() => ({ isEntitled: false }))
  let timer: ReturnType<typeof setTimeout> | undefined

  /** A clock that is set back takes `lastCheckedAt` with it, so the cache keeps its age. */
  function observeClock(): void {
    const { entitlement, lastCheckedAt, lastObservedAt } = store.getState()
    if (!entitlement?.active) return
    const now = Date.now()
    const rollbackMs = Math.max(0, lastObservedAt - now)
    store.setState({
      lastCheckedAt: lastCheckedAt - rollbackMs,
      lastObservedAt: now,
    })
  }

  // `expiresAt` is not a limit, because the store renews a subscription while the phone is offline.
  function getUnlockedUntil(): number | null {
    observeClock()
    const { entitlement, lastCheckedAt } = store.getState()
    const unlockedUntil = lastCheckedAt + CACHE_LIFETIME_MS
    return entitlement?.active && Date.now() < unlockedUntil
      ? unlockedUntil
      : null
  }

  function updateAccess(): void {
    const unlockedUntil = getUnlockedUntil()
    const isEntitled = unlockedUntil !== null
    clearTimeout(timer)
    if (isEntitled) {
      const remainingMs = unlockedUntil - Date.now()
      timer = setTimeout(
        updateAccess,
        Math.min(remainingMs, CLOCK_POLL_INTERVAL_MS)
      )
    }
    if (isEntitled !== accessStore.getState().isEntitled)
      accessStore.setState({ isEntitled })
  }

  updateAccess()
  return { accessStore, getUnlockedUntil, updateAccess }
}
