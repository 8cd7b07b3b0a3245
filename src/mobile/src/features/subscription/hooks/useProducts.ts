import { useQuery } from '@tanstack/react-query'
import type { UseQueryResult } from '@tanstack/react-query'
import { useIsOnline } from '@/features/downloads/hooks/useIsOnline'
import { useServices } from '@/runtime/RuntimeContext'
import { BillingError } from '@/services/Billing'
import type { Product } from '@/services/Billing'

/** The store's plans, the highest price first. A failed request is repeated on reconnection. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices()
  return useQuery({
    queryKey: ['products'],
    enabled: useIsOnline(),
    // A purchase ends the trial eligibility, so a later Paywall must not reuse this answer.
    gcTime: 0,
    async queryFn() {
      const products = await billing.getProducts()
      if (products.length === 0) throw new BillingError('unavailable')
      return [...products].sort(
        (first, second) => second.priceMicros - first.priceMicros
      )
    },
  })
}
