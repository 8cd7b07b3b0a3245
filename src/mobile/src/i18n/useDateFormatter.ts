import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { useMemo, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/runtime/RuntimeContext'

export interface DateFormatter {
  /** `9:32` or `9:32 AM`. */
  formatTime(date: Date): string
  /** `Today`, `Yesterday` or `Wednesday 6 January`, with the year when it is another. */
  formatDay(date: Date): string
  /** Like `formatDay`, abbreviated: `6 Jan`. */
  formatShortDay(date: Date): string
}

export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation()
  const { device, lifecycle } = useServices()
  const { uses24HourClock } = device
  // Renders the caller again when the day has changed in the background.
  useSyncExternalStore(lifecycle.subscribeToForeground, () =>
    new Date().toDateString()
  )

  return useMemo(() => {
    function formatRelativeDay(
      date: Date,
      options: Intl.DateTimeFormatOptions
    ): string {
      if (isToday(date)) return t('today')
      if (isYesterday(date)) return t('yesterday')
      const year = isThisYear(date) ? undefined : 'numeric'
      const day = date.toLocaleDateString(i18n.language, { ...options, year })
      return day[0].toUpperCase() + day.slice(1)
    }

    const timeFormat = new Intl.DateTimeFormat(i18n.language, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    })
    return {
      formatTime: (date) => timeFormat.format(date),
      formatDay: (date) =>
        formatRelativeDay(date, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
        }),
      formatShortDay: (date) =>
        formatRelativeDay(date, { day: 'numeric', month: 'short' }),
    }
  }, [t, i18n.language, uses24HourClock])
}
