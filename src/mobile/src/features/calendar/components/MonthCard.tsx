import { useQuery } from '@tanstack/react-query'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ErrorState } from '@/components/ErrorState'
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/components/metrics'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getFirstWeekday } from '../getFirstWeekday'
import { listWeeks } from '../monthGrid'
import { DayCell } from './DayCell'
import { MonthHeader } from './MonthHeader'

const CARD_PADDING = 4
/** On a narrower screen, the card needs the screen's padding for seven touch targets. */
const MIN_INSET_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (CARD_PADDING + SCREEN_PADDING)

interface MonthCardProps {
  selectedDate: Date
  onSelect(date: Date): void
}

/** Shows the month of `selectedDate`. */
export function MonthCard({
  selectedDate,
  onSelect,
}: MonthCardProps): ReactElement {
  const { t, i18n } = useTranslation('calendar')
  const { historyRepository, services } = useRuntime()
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WIDTH
  const month = startOfMonth(selectedDate)
  const weeks = listWeeks(
    month,
    getFirstWeekday(services.device.languageTags[0])
  )
  const {
    data: itemCounts,
    isError,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'itemCounts', month],
    queryFn: () => historyRepository.countItemsByDay(month),
  })
  const formats = useMemo(
    () => ({
      weekday: new Intl.DateTimeFormat(i18n.language, { weekday: 'narrow' }),
      day: new Intl.DateTimeFormat(i18n.language, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
    }),
    [i18n.language]
  )

  function renderDay(date: Date): ReactElement {
    const count = itemCounts?.[date.getDate() - 1] ?? 0
    const day = formats.day.format(date)
    return (
      <DayCell
        date={date}
        label={count > 0 ? t('dayWithItems', { day, count }) : day}
        itemCount={count}
        isSelected={isSameDay(date, selectedDate)}
        onPress={() => onSelect(date)}
      />
    )
  }

  if (isError) return <ErrorState onRetry={refetch} />
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <MonthHeader selectedDate={selectedDate} onSelect={onSelect} />
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date.getDay()}
            variant="caption"
            color="textSecondary"
            align="center"

            style={styles.column}
          >
            {formats.weekday.format(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date) => (
            <View key={date.getDay()} style={styles.column}>
              {isSameMonth(date, month) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    marginTop: 4,
    paddingTop: 6,
    paddingBottom: 10,
    paddingHorizontal: CARD_PADDING,
  },
  fullWidthCard: {
    marginHorizontal: -SCREEN_PADDING,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
})
