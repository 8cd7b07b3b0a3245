import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { LoadingState } from '@/components/LoadingState'
import { GAP, SCREEN_PADDING } from '@/components/metrics'
import { RowSegment } from '@/components/RowSegment'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { ActiveMeetingCard } from '@/features/meetings/components/ActiveMeetingCard'
import { MeetingRow } from '@/features/meetings/components/MeetingRow'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'

export function MeetingsScreen(): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  const { meetings, modelLibrary } = useRuntime()
  const navigation = useAppNavigation()
  const activeId = useStore(meetings.recorder.store, (state) => state.meetingId)
  const {
    data: overviews = [],
    status,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'meetings'],
    queryFn: () => meetings.repository.listMeetings(),
  })

  function openRecorder(): void {
    navigation.navigate(
      modelLibrary.getActiveModel() ? 'MeetingRecorder' : 'Models'
    )
  }

  function renderContent(): ReactElement {
    if (status === 'pending') return <LoadingState />
    if (status === 'error') return <ErrorState onRetry={refetch} />
    if (overviews.length === 0) {
      return (
        <EmptyState
          icon="users"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )
    }
    const pastMeetings = overviews.filter(({ id }) => id !== activeId)
    return (
      <FlashList
        data={pastMeetings}
        keyExtractor={({ id }) => id}
        // Otherwise a new meeting is inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          activeId === null ? null : (
            <View style={styles.activeMeeting}>
              <ActiveMeetingCard />
            </View>
          )
        }
        renderItem={({ item, index }) => (
          <RowSegment
            isFirst={index === 0}
            isLast={index === pastMeetings.length - 1}
          >
            <MeetingRow meeting={item} />
          </RowSegment>
        )}
      />
    )
  }

  return (
    <Screen
      isScrollable={overviews.length === 0}
      header={<TabHeader title={t('common:tabs.Meetings')} />}
      footer={
        activeId === null && (
          <Button icon="mic" label={t('record')} onPress={openRecorder} />
        )
      }
    >
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  activeMeeting: { paddingBottom: GAP },
})
