import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { NO_FILTERS } from '../types'
import type { HistoryFilters } from '../types'
import { PagedItemList } from './PagedItemList'

/** Finishing a dictation is free. Finishing a meeting is not. */
const FREE_FILTERS: HistoryFilters = {
  ...NO_FILTERS,
  kind: 'dictation',
  isUnfinished: true,
}

/** History without the subscription: an invitation, and the recordings that wait for Resume. */
export function LockedHistory(): ReactElement {
  const { t } = useTranslation('history')
  const navigation = useAppNavigation()
  const invitation = (
    <Card style={styles.card}>
      <IconTile icon="history" tone="premium" size={60} />
      <AppText variant="header" align="center">
        {t('locked.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('locked.message')}
      </AppText>
      <Button
        icon="sparkles"
        label={t('locked.action')}
        onPress={() => navigation.navigate('Paywall', { feature: 'history' })}
        style={styles.button}
      />
    </Card>
  )
  return (
    <PagedItemList
      query=""
      filters={FREE_FILTERS}
      header={invitation}
      emptyState={null}
    />
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginTop: 4, paddingTop: 24 },
  button: { alignSelf: 'stretch', marginTop: 4 },
})
