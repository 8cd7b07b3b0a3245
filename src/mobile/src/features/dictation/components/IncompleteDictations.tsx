import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import type { Dictation } from '../dictationSchema'

/** The recordings that wait for Resume or Retry. */
export function IncompleteDictations(): ReactElement | null {
  const { dictationController, dictationRepository } = useRuntime()
  const runningIds = useStore(
    dictationController.store,
    useShallow(({ progressById }) => [...progressById.keys()])
  )
  // A full disk can leave a stopped dictation's status at `recording`, so the controller says which are running.
  const { data: dictations = [] } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'incompleteDictations', runningIds],
    queryFn: async () =>
      (await dictationRepository.listIncompleteDictations()).filter(
        ({ id }) => !runningIds.includes(id)
      ),
    placeholderData: (previous) => previous,
    gcTime: 0,
  })

  if (dictations.length === 0) return null
  return (
    <RowGroup>
      {dictations.map((dictation) => (
        <IncompleteRow key={dictation.id} dictation={dictation} />
      ))}
    </RowGroup>
  )
}

function IncompleteRow({ dictation }: { dictation: Dictation }): ReactElement {
  const { t } = useTranslation(['dictation', 'common'])
  const navigation = useAppNavigation()
  const { formatShortDay } = useDateFormatter()
  const hasFailed = dictation.status === 'failed'
  return (
    <Row
      icon={hasFailed ? 'triangle-alert' : 'mic-off'}
      tone={hasFailed ? 'danger' : 'warning'}
      title={t(hasFailed ? 'recovery.failed' : 'recovery.unfinished')}
      subtitle={`${formatShortDay(new Date(dictation.createdAt))} · ${formatElapsedTime(dictation.durationSec)}`}
      button={
        <Button
          variant="secondary"
          size="small"
          label={hasFailed ? t('common:retry') : t('recovery.resume')}
          onPress={() =>
            navigation.navigate('Dictation', {
              resumedDictationId: dictation.id,
            })
          }
        />
      }
    />
  )
}
