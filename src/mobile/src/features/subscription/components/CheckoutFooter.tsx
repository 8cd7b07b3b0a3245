import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import type { Product } from '@/services/Billing'
import type { Checkout } from '../hooks/useCheckout'
import { useStoreLinks } from '../hooks/useStoreLinks'
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus'
import { PlansFallback } from './PlansFallback'
import { RecheckButton } from './RecheckButton'

const NOTICE_STYLES = {
  pending: { icon: 'clock', tone: 'primary' },
  notEntitled: { icon: 'info', tone: 'warning' },
  unverified: { icon: 'cloud-off', tone: 'warning' },
  network: { icon: 'wifi-off', tone: 'warning' },
  unavailable: { icon: 'triangle-alert', tone: 'danger' },
  failed: { icon: 'triangle-alert', tone: 'danger' },
} as const

interface CheckoutFooterProps {
  product: Product | undefined
  productsQuery: UseQueryResult
  checkout: Checkout
}

/** The Paywall's main action. An account that already has a subscription is not offered another. */
export function CheckoutFooter({
  product,
  productsQuery,
  checkout,
}: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation('subscription')
  const status = useSubscriptionStatus()
  const { openSubscriptions } = useStoreLinks()
  const { outcome } = checkout

  if (status === 'unverified' || status === 'stale') {
    return (
      <>
        <Banner icon="cloud-off" message={t(`status.${status}.message`)} />
        <RecheckButton />
      </>
    )
  }
  if (status === 'suspended') {
    return (
      <>
        <Banner icon="credit-card" message={t('status.suspended.message')} />
        <Button label={t('manage')} onPress={openSubscriptions} />
      </>
    )
  }
  return (
    <>
      {outcome && outcome !== 'entitled' && outcome !== 'canceled' && (
        <Banner {...NOTICE_STYLES[outcome]} message={t(`notices.${outcome}`)} />
      )}
      {product ? (
        <PurchaseButton product={product} checkout={checkout} />
      ) : (
        <PlansFallback productsQuery={productsQuery} />
      )}
    </>
  )
}

interface PurchaseButtonProps {
  product: Product
  checkout: Checkout
}

function PurchaseButton({
  product,
  checkout,
}: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation('subscription')
  const { plan, displayPrice, trialDayCount } = product
  const hasTrial = trialDayCount > 0
  const price = t(`plans.${plan}.price`, { price: displayPrice })
  return (
    <>
      <Button
        label={hasTrial ? t('startTrial') : t('subscribe')}
        isLoading={checkout.activeRequest === plan}
        isDisabled={checkout.activeRequest !== null}
        onPress={() => checkout.purchasePlan(plan)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {hasTrial
          ? t('trialSummary', { count: trialDayCount, price })
          : t('priceSummary', { price })}
      </AppText>
    </>
  )
}
