import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { AppText } from '@/components/AppText'
import { useRuntime } from '@/runtime/RuntimeContext'

export function WordsToday(): ReactElement {
  const { t } = useTranslation('home')
  const { dictationRepository, services } = useRuntime()
  const { data: wordCount = 0, refetch } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'wordsToday'],
    queryFn: () => dictationRepository.getWordCount(new Date()),
  })
  // The day can change while the app is in the background.
  useEffect(
    () => services.lifecycle.subscribeToForeground(() => void refetch()),
    [refetch, services]
  )

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      <AppText variant="captionStrong">
        {t('words', { count: wordCount })}
      </AppText>{' '}
      {t('today')}
    </AppText>
  )
}
