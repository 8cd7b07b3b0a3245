import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getSubscriptionStatus } from '../getSubscriptionStatus'
import type { SubscriptionStatus } from '../getSubscriptionStatus'
import { useIsEntitled } from './useIsEntitled'

export function useSubscriptionStatus(): SubscriptionStatus {
  const isEntitled = useIsEntitled()
  return useStore(useRuntime().subscription.store, (state) =>
    getSubscriptionStatus(state, isEntitled)
  )
}
