import { useTranslation } from 'react-i18next'
import { usePlaceName } from '@/features/places/hooks/usePlaceName'
import { joinDetails } from '@/i18n/joinDetails'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import type { Meeting } from '../meetingSchema'
import { useDurationFormatter } from './useDurationFormatter'

/** `6 Jan 2027, 14:00 · 42 min · Studio`. The date is absolute, since exports carry it. */
export function useMeetingSubtitle(meeting: Meeting): string {
  const { i18n } = useTranslation()
  const { formatTime } = useDateFormatter()
  const formatDuration = useDurationFormatter()
  const placeName = usePlaceName(meeting.placeId)
  const date = new Date(meeting.startedAt)
  const day = date.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  })
  return joinDetails([
    `${day}, ${formatTime(date)}`,
    formatDuration(meeting.durationSec),
    placeName,
  ])
}
