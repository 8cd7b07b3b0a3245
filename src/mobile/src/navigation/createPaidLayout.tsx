import type { ReactElement } from 'react'
import { PaidFeatureGate } from '@/features/subscription/components/PaidFeatureGate'
import type { PaidFeature } from '@/features/subscription/types'

/** A screen `layout` that shows the Paywall to a free user, however the screen was reached. */
export function createPaidLayout(
  feature: PaidFeature
): (props: { children: ReactElement }) => ReactElement {
  return ({ children }) => (
    <PaidFeatureGate feature={feature}>{children}</PaidFeatureGate>
  )
}
