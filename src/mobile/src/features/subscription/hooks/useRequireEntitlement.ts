import { useRef } from 'react'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Unsubscribe } from '@/utils/createEmitter'
import type { PaidFeature } from '../types'

/** Returns a function that runs `action` now, or on return from the Paywall after a purchase. */
export function useRequireEntitlement(): (
  feature: PaidFeature,
  action: () => void
) => void {
  const { accessStore } = useRuntime()
  const navigation = useAppNavigation()
  const cancelPendingAction = useRef<Unsubscribe>(null)
  return (feature, action) => {
    // A double tap must not run the action twice.
    cancelPendingAction.current?.()
    if (accessStore.getState().isEntitled) return action()
    cancelPendingAction.current = navigation.addListener('focus', () => {
      cancelPendingAction.current?.()
      if (accessStore.getState().isEntitled) action()
    })
    navigation.navigate('Paywall', { feature })
  }
}
