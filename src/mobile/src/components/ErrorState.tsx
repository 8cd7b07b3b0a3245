import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'

/** For stored data that could not be read. */
export function ErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="triangle-alert"
      tone="danger"
      title={t('errors.title')}
      message={t('errors.load')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
