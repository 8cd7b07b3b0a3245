import { useQuery } from '@tanstack/react-query'
import { startOfToday } from 'date-fns/startOfToday'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { ErrorState } from '@/components/ErrorState'
import { IconButton } from '@/components/IconButton'
import { LoadingState } from '@/components/LoadingState'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { MonthCard } from '@/features/calendar/components/MonthCard'
import { DayHeading } from '@/features/history/components/DayHeading'
import { ItemList } from '@/features/history/components/ItemList'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function CalendarScreen({
  navigation,
}: RootScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation(['calendar', 'history'])
  const { historyRepository } = useRuntime()
  const [selectedDate, setSelectedDate] = useState<Date>(startOfToday)
  const {
    data: items,
    status,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'dayItems', selectedDate],
    queryFn: () => historyRepository.listDayItems(selectedDate),
    gcTime: 0,
  })

  function openSearch(): void {
    navigation.popTo('Tabs', {
      screen: 'History',
      params: { shouldFocusSearch: true },
    })
  }

  function renderPlaceholder(): ReactElement {
    if (status === 'pending') return <LoadingState />
    if (status === 'error') return <ErrorState onRetry={refetch} />
    return (
      <RowGroup>
        <Row
          icon="calendar"
          title={t('empty.title')}
          subtitle={t('empty.message')}
        />
      </RowGroup>
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('title')}
          actions={
            <IconButton
              icon="search"
              label={t('history:search.label')}
              onPress={openSearch}
            />
          }
        />
      }
    >
      <ItemList
        items={items}
        header={
          <MonthCard selectedDate={selectedDate} onSelect={setSelectedDate} />
        }
        placeholder={
          <>
            <DayHeading date={selectedDate} />
            {renderPlaceholder()}
          </>
        }
      />
    </Screen>
  )
}
