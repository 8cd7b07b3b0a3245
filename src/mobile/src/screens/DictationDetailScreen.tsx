import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { ErrorState } from '@/components/ErrorState'
import { LoadingState } from '@/components/LoadingState'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { DictationDetail } from '@/features/history/components/DictationDetail'
import { DICTATION_QUERY_KEY } from '@/features/history/hooks/useDictationEditor'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function DictationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DictationDetail'>): ReactElement {
  const { dictationId } = route.params
  const { dictationRepository } = useRuntime()
  const {
    data: dictation,
    isError,
    refetch,
  } = useQuery({
    queryKey: [...DICTATION_QUERY_KEY, dictationId],
    queryFn: () => dictationRepository.getDictation(dictationId),
    gcTime: 0,
  })

  const isDeleted = dictation === null
  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  if (dictation)
    return <DictationDetail key={dictation.id} dictation={dictation} />
  return (
    <Screen header={<StackHeader />}>
      {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
    </Screen>
  )
}
