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
import type { SubscriptionStatus } from '../getSubscriptionStatus'
import { useIsEntitled } from '../hooks/useIsEntitled'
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
        <SubscriptionActions status={status} />
      </View>
    </Card>
  )
}

function SubscriptionActions({
  status,
}: {
  status: SubscriptionStatus
}): ReactElement {
  const { t } = useTranslation('subscription')
  const navigation = useAppNavigation()
  const isEntitled = useIsEntitled()
  const manageAction = {
    label: t('manage'),
    onPress: useStoreLinks().openSubscriptions,
  }
  if (isEntitled) return <Button variant="secondary" {...manageAction} />
  if (status === 'suspended') return <Button {...manageAction} />
  return (
    <>
      {status === 'unverified' || status === 'stale' ? (
        <RecheckButton />
      ) : (
        <Button
          label={t('seePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Button
        variant="plain"
        size="small"
        style={styles.link}
        {...manageAction}
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  action: { paddingHorizontal: 14, paddingBottom: 14 },
  link: { marginBottom: -12 },
})
