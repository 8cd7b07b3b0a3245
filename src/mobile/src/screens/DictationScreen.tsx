import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { PausedDictation } from '@/features/dictation/components/PausedDictation'
import { RunningDictation } from '@/features/dictation/components/RunningDictation'
import { useDictationSession } from '@/features/dictation/hooks/useDictationSession'
import { useLeaveOnOutcome } from '@/features/dictation/hooks/useLeaveOnOutcome'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function DictationScreen({
  route,
}: RootScreenProps<'Dictation'>): ReactElement {
  const { sourceLanguage } = useStore(useRuntime().translation.pairStore)
  const session = useDictationSession({
    resumedDictationId: route.params?.resumedDictationId,
    language:
      route.params?.destination === 'Translate' ? sourceLanguage : undefined,
  })
  useLeaveOnOutcome(session.outcome, route.params)

  return session.pausedState ? (
    <PausedDictation session={session} {...session.pausedState} />
  ) : (
    <RunningDictation session={session} />
  )
}
