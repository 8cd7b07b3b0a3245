import type { Plan } from '@orbquill/contracts/entitlement'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { BillingError } from '@/services/Billing'
import type { BillingErrorCode } from '@/services/Billing'
import type { PurchaseOutcome } from '../createSubscription'

export type CheckoutOutcome = PurchaseOutcome | BillingErrorCode

export interface Checkout {
  /** The request in progress. */
  activeRequest: Plan | 'restore' | null
  outcome: CheckoutOutcome | null
  purchasePlan(plan: Plan): void
  restorePurchases(): void
}

export function useCheckout(): Checkout {
  const { t } = useTranslation('subscription')
  const { subscription, services, toasts } = useRuntime()
  const { mutate, data, isPending, variables } = useMutation({
    async mutationFn(request: Plan | 'restore'): Promise<CheckoutOutcome> {
      try {
        return await (request === 'restore'
          ? subscription.restorePurchases()
          : subscription.purchasePlan(request))
      } catch (error) {
        if (error instanceof BillingError) return error.code
        throw error
      }
    },
    onSuccess(outcome) {
      if (outcome !== 'entitled') return
      services.haptics.play('success')
      toasts.showToast({ message: t('unlocked') })
    },
  })
  return {
    activeRequest: isPending ? variables : null,
    outcome: data ?? null,
    purchasePlan: (plan) => mutate(plan),
    restorePurchases: () => mutate('restore'),
  }
}
