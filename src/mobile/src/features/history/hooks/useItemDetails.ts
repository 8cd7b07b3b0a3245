import { isToday } from 'date-fns/isToday'
import { useTranslation } from 'react-i18next'
import { useDurationFormatter } from '@/features/meetings/hooks/useDurationFormatter'
import { useJobProgress } from '@/features/meetings/hooks/useJobProgress'
import { usePlaceName } from '@/features/places/hooks/usePlaceName'
import { joinDetails } from '@/i18n/joinDetails'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import type { HistoryItem } from '../types'

/** Returns a row's second line: `9:32 · 14 words · Mail` or `Yesterday · 42 min · 3 actions`. */
export function useItemDetails(
  item: HistoryItem,
  shouldShowDay: boolean
): string {
  const { t } = useTranslation(['history', 'home', 'meetings'])
  const { formatShortDay, formatTime } = useDateFormatter()
  const formatDuration = useDurationFormatter()
  const placeName = usePlaceName(item.placeId)
  const phase = useJobProgress(item.id)?.phase
  const date = new Date(item.createdAt)
  const hasWordCount = item.kind === 'dictation' && item.status === 'done'
  return joinDetails([
    shouldShowDay && !isToday(date) ? formatShortDay(date) : formatTime(date),
    hasWordCount
      ? t('home:words', { count: item.wordCount })
      : formatDuration(item.durationSec),
    item.status !== 'done' &&
      (phase
        ? t(`meetings:processing.phases.${phase}`)
        : t(`status.${item.status}`)),
    item.actionItemCount > 0 &&
      t('meetings:list.actionCount', { count: item.actionItemCount }),
    item.sourceApp,
    placeName,
  ])
}
