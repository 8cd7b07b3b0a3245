import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from './Banner'

/** For a form in a `Sheet`, which covers the toast. */
export function SaveErrorBanner(): ReactElement {
  const { t } = useTranslation()
  return (
    <Banner icon="triangle-alert" tone="danger" message={t('errors.action')} />
  )
}
