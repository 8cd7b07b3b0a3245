import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { LoadingState } from '@/components/LoadingState'
import type { PackList } from '../hooks/usePackList'

export function PackListStatus({
  list,
}: {
  list: PackList
}): ReactElement | null {
  const { t } = useTranslation(['translation', 'common'])
  if (list.failure === 'offline') {
    return <Banner icon="wifi-off" message={t('packs.offline')} />
  }
  if (list.failure === 'unavailable') {
    return (
      <Banner
        icon="cloud-off"
        message={t('packs.unavailable')}
        action={{ label: t('common:retry'), onPress: list.retryRefresh }}
      />
    )
  }
  return list.isLoading ? <LoadingState /> : null
}
