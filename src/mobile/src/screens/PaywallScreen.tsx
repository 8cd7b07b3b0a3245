import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { Paywall } from '@/features/subscription/components/Paywall'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import type { RootScreenProps } from '@/navigation/types'

/** Closes as soon as the app is unlocked, whether by a purchase, a restore or a late check. */
export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>): ReactElement {
  const isEntitled = useIsEntitled()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isEntitled && isFocused) navigation.goBack()
  }, [isEntitled, isFocused, navigation])

  return <Paywall feature={route.params?.feature} />
}
