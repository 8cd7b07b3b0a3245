import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { LoadingState } from '@/components/LoadingState'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { MeetingDetail } from '@/features/meetings/components/MeetingDetail'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function MeetingDetailScreen({
  route,
}: RootScreenProps<'MeetingDetail'>): ReactElement {
  const { meetingId } = route.params
  const { t } = useTranslation('meetings')
  const { repository } = useRuntime().meetings
  const {
    data: meeting,
    status,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'meeting', meetingId],
    queryFn: () => repository.getMeeting(meetingId),
    // A transcript is large, and quick to read again.
    gcTime: 0,
  })

  if (meeting) return <MeetingDetail meeting={meeting} />
  return (
    <Screen header={<StackHeader />}>
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          icon="users"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      )}
    </Screen>
  )
}
