import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { HistoryRow } from './HistoryRow'

const RECENT_ITEM_COUNT = 3

export function RecentItems(): ReactElement | null {
  const { t } = useTranslation('history')
  const { historyRepository } = useRuntime()
  const navigation = useAppNavigation()
  const isEntitled = useIsEntitled()
  const { data: items = [] } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'recentItems'],
    queryFn: () => historyRepository.listRecentItems(RECENT_ITEM_COUNT),
    enabled: isEntitled,
  })

  if (!isEntitled || items.length === 0) return null
  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        action={{
          label: t('recent.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
        }}
      />
      <RowGroup>
        {items.map((item) => (
          <HistoryRow key={item.id} item={item} shouldShowDay />
        ))}
      </RowGroup>
    </>
  )
}
