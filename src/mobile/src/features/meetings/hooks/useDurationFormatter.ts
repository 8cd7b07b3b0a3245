import { useTranslation } from 'react-i18next'

/** Returns a function that writes `30 s`, `42 min` or `1 h 5 min`. */
export function useDurationFormatter(): (durationSec: number) => string {
  const { t } = useTranslation('meetings')
  return (durationSec) => {
    const seconds = Math.round(durationSec)
    if (seconds < 60) return t('duration.seconds', { seconds })
    const minutes = Math.round(seconds / 60)
    if (minutes < 60) return t('duration.minutes', { minutes })
    return t('duration.hours', {
      hours: Math.floor(minutes / 60),
      minutes: minutes % 60,
    })
  }
}
