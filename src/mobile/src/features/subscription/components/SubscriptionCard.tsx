import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus'
import { useStoreLinks } from '../hooks/useStoreLinks'
import { RecheckButton } from './RecheckButton'

export function SubscriptionCard(): ReactElement {
  const { t, i18n } = useTranslation('subscription')
  const status = useSubscriptionStatus()
  const entitlement = useStore(
    useRuntime().subscription.store,
    (state) => state.entitlement
  )
  const plan = entitlement?.active ? entitlement.plan : null
  const date =
    entitlement?.expiresAt &&
    new Date(entitlement.expiresAt).toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    })
  const hasPaymentProblem = status === 'gracePeriod' || status === 'suspended'
  return (
    <Card style={styles.card}>
      <Row
        icon={hasPaymentProblem ? 'credit-card' : 'sparkles'}
        tone={hasPaymentProblem ? 'warning' : 'premium'}
        title={t(`status.${status}.title`)}
        subtitle={t(`status.${status}.message`, { date })}
        badge={plan && <Badge label={t(`plans.${plan}.name`)} tone="premium" />}
      />
      <View style={styles.action}>
        <SubscriptionAction />
      </View>
    </Card>
  )
}

function SubscriptionAction(): ReactElement {
  const { t } = useTranslation('subscription')
  const navigation = useAppNavigation()
  const { openSubscriptions } = useStoreLinks()
  switch (useSubscriptionStatus()) {
    case 'free':
    case 'expired':
    case 'refunded':
      return (
        <Button
          label={t('seePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )
    case 'unverified':
    case 'stale':
      return <RecheckButton />
    default:
      return (
        <Button
          variant="secondary"
          label={t('manage')}
          onPress={openSubscriptions}
        />
      )
  }
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  action: { paddingHorizontal: 14, paddingBottom: 14 },
})
