import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

export function UpdateBanner({ onUpdate }: { onUpdate(): void }): ReactElement {
  const { t } = useTranslation('downloads')
  return (
    <Banner
      icon="refresh-cw"
      tone="primary"
      message={t('updateAvailable')}
      action={{ label: t('update'), onPress: onUpdate }}
    />
  )
}
