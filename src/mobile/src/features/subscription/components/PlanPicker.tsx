import type { Plan } from '@orbquill/contracts/entitlement'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { useServices } from '@/runtime/RuntimeContext'
import type { Product } from '@/services/Billing'
import { computeSavingPercent, formatPricePerMonth } from '../pricing'

interface PlanPickerProps {
  products: Product[]
  selectedPlan: Plan
  onSelect(plan: Plan): void
}

export function PlanPicker({
  products,
  selectedPlan,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation('subscription')
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {products.map((product) => (
        <PlanCard
          key={product.plan}
          product={product}
          savingPercent={
            product.plan === 'yearly' ? computeSavingPercent(products) : null
          }
          isSelected={product.plan === selectedPlan}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  )
}

interface PlanCardProps {
  product: Product
  savingPercent: number | null
  isSelected: boolean
  onPress(): void
}

function PlanCard({
  product,
  savingPercent,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('subscription')
  const [languageTag] = useServices().device.languageTags
  const { plan, displayPrice } = product
  return (
    <AppPressable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card isSelected={isSelected} style={styles.card}>
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          color={isSelected ? 'primary' : 'controlBorder'}
          size={22}
        />
        <View style={styles.content}>
          <View style={styles.line}>
            <AppText variant="header">{t(`plans.${plan}.name`)}</AppText>
            {savingPercent !== null && (
              <Badge
                label={t('plans.saving', { percent: savingPercent })}
                tone="success"
              />
            )}
          </View>
          <View style={styles.line}>
            <AppText>
              {t(`plans.${plan}.price`, { price: displayPrice })}
            </AppText>
            {plan === 'yearly' && (
              <AppText variant="caption" color="textSecondary">
                {t('plans.monthly.price', {
                  price: formatPricePerMonth(product, languageTag),
                })}
              </AppText>
            )}
          </View>
        </View>
      </Card>
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  plans: { gap: 8 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
})
