import type { Plan } from '@orbquill/contracts/entitlement'
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCheckout } from '../hooks/useCheckout'
import { useProducts } from '../hooks/useProducts'
import type { PaidFeature } from '../types'
import { BenefitList } from './BenefitList'
import { CheckoutFooter } from './CheckoutFooter'
import { PaywallHeadline } from './PaywallHeadline'
import { PaywallTerms } from './PaywallTerms'
import { PlanPicker } from './PlanPicker'
import { PlansFallback } from './PlansFallback'

export function Paywall({ feature }: { feature?: PaidFeature }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  const productsQuery = useProducts()
  const checkout = useCheckout()
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly')
  const products = productsQuery.data
  const product =
    products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0]

  const closeButton = (
    <IconButton icon="x" label={t('close')} onPress={navigation.goBack} />
  )
  return (
    <Screen
      header={!isInTab && <StackHeader leading={closeButton} />}
      footer={<CheckoutFooter product={product} checkout={checkout} />}
    >
      <PaywallHeadline feature={feature} />
      <BenefitList feature={feature} />
      {products && product ? (
        <PlanPicker
          products={products}
          selectedPlan={product.plan}
          onSelect={setSelectedPlan}
        />
      ) : (
        <PlansFallback productsQuery={productsQuery} />
      )}
      <PaywallTerms checkout={checkout} />
    </Screen>
  )
}
