import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { LoadingState } from '@/components/LoadingState'
import type { CatalogRefresh } from '../hooks/useCatalogRefresh'

/** Shown until a first catalog has been cached. */
export function EmptyCatalog({
  failure,
  retryRefresh,
}: CatalogRefresh): ReactElement {
  const { t } = useTranslation(['models', 'common'])
  if (!failure) return <LoadingState />
  const isOffline = failure === 'offline'
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'cloud-off'}
      tone="warning"
      title={t(`empty.${failure}.title`)}
      message={t(`empty.${failure}.message`)}
      action={
        isOffline
          ? undefined
          : { label: t('common:retry'), onPress: retryRefresh }
      }
    />
  )
}
