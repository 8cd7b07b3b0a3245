import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { LoadingState } from '@/components/LoadingState'
import { useIsOnline } from '@/features/downloads/hooks/useIsOnline'
import { BillingError } from '@/services/Billing'

/** The offline, loading and error states of the plan list. */
export function PlansFallback({
  productsQuery,
}: {
  productsQuery: UseQueryResult
}): ReactElement {
  const { t } = useTranslation(['subscription', 'common'])
  const isOnline = useIsOnline()
  const { error, refetch } = productsQuery
  if (!isOnline) return <Banner icon="wifi-off" message={t('plans.offline')} />
  if (!error) return <LoadingState />
  const isUnavailable =
    error instanceof BillingError && error.code === 'unavailable'
  return (
    <Banner
      icon="triangle-alert"
      tone="danger"
      message={isUnavailable ? t('notices.unavailable') : t('plans.error')}
      action={{ label: t('common:retry'), onPress: () => void refetch() }}
    />
  )
}
