import type { ReactNode } from 'react'
import { useIsEntitled } from '../hooks/useIsEntitled'
import type { PaidFeature } from '../types'
import { Paywall } from './Paywall'

interface PaidFeatureGateProps {
  feature: PaidFeature
  children: ReactNode
}

/** Wraps a paid route, so that no link or tab reaches it without the subscription. */
export function PaidFeatureGate({
  feature,
  children,
}: PaidFeatureGateProps): ReactNode {
  return useIsEntitled() ? children : <Paywall feature={feature} />
}
