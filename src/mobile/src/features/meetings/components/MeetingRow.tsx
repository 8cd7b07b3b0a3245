import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Row'
import { usePlaceName } from '@/features/places/hooks/usePlaceName'
import { joinDetails } from '@/i18n/joinDetails'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDurationFormatter } from '../hooks/useDurationFormatter'
import { useJobProgress } from '../hooks/useJobProgress'
import type { MeetingOverview } from '../meetingSchema'
import { PHASE_STYLES } from './phaseStyles'

export function MeetingRow({
  meeting,
}: {
  meeting: MeetingOverview
}): ReactElement {
  const { t } = useTranslation('meetings')
  const navigation = useAppNavigation()
  const { formatShortDay, formatTime } = useDateFormatter()
  const formatDuration = useDurationFormatter()
  const phase = useJobProgress(meeting.id)?.phase
  const placeName = usePlaceName(meeting.placeId)
  const date = new Date(meeting.startedAt)
  const count = meeting.actionItemCount
  const details = joinDetails([
    formatDuration(meeting.durationSec),
    count > 0 && t('list.actionCount', { count }),
    placeName,
  ])
  return (
    <Row
      icon="users"
      title={meeting.title}
      titleLineCount={2}
      subtitle={`${formatShortDay(date)}, ${formatTime(date)}\n${details}`}
      badge={
        phase && (
          <Badge
            label={t(`processing.phases.${phase}`)}
            tone={PHASE_STYLES[phase].tone}
          />
        )
      }
      onPress={() =>
        navigation.navigate('MeetingDetail', { meetingId: meeting.id })
      }
    />
  )
}
