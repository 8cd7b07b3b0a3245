import type { Plan } from '@orbquill/contracts/entitlement'
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCheckout } from '../hooks/useCheckout'
import { useProducts } from '../hooks/useProducts'
import type { PaidFeature } from '../types'
import { BenefitList } from './BenefitList'
import { CheckoutFooter } from './CheckoutFooter'
import { PaywallHeadline } from './PaywallHeadline'
import { PaywallTerms } from './PaywallTerms'
import { PlanPicker } from './PlanPicker'

export function Paywall({ feature }: { feature?: PaidFeature }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  // With large text, a pinned footer would leave no room for the content.
  const isFooterPinned = !useIsCompactLayout()
  const productsQuery = useProducts()
  const checkout = useCheckout()
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly')
  const products = productsQuery.data
  const product =
    products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0]

  const closeButton = (
    <IconButton icon="x" label={t('close')} onPress={navigation.goBack} />
  )
  const footer = (
    <CheckoutFooter
      product={product}
      productsQuery={productsQuery}
      checkout={checkout}
    />
  )
  return (
    <Screen
      header={!isInTab && <StackHeader leading={closeButton} />}
      footer={isFooterPinned && footer}
    >
      <PaywallHeadline feature={feature} />
      <BenefitList feature={feature} />
      {products && product && (
        <PlanPicker
          products={products}
          selectedPlan={product.plan}
          onSelect={setSelectedPlan}
        />
      )}
      {!isFooterPinned && footer}
      <PaywallTerms checkout={checkout} />
    </Screen>
  )
}
