import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { PaidFeature } from '../types'

/** Returns a function that runs `action` now, or on return from the Paywall after a purchase. */
export function useRequireEntitlement(): (
  feature: PaidFeature,
  action: () => void
) => void {
  const { accessStore } = useRuntime()
  const navigation = useAppNavigation()
  return (feature, action) => {
    if (accessStore.getState().isEntitled) return action()
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe()
      if (accessStore.getState().isEntitled) action()
    })
    navigation.navigate('Paywall', { feature })
  }
}
