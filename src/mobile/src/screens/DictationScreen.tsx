import type { ReactElement } from 'react'
import { PausedDictation } from '@/features/dictation/components/PausedDictation'
import { RunningDictation } from '@/features/dictation/components/RunningDictation'
import { useDictationSession } from '@/features/dictation/hooks/useDictationSession'
import { useLeaveOnOutcome } from '@/features/dictation/hooks/useLeaveOnOutcome'
import type { RootScreenProps } from '@/navigation/types'

export function DictationScreen({
  route,
}: RootScreenProps<'Dictation'>): ReactElement {
  const session = useDictationSession(route.params?.resumedDictationId)
  useLeaveOnOutcome(session.outcome, route.params)

  return session.pausedState ? (
    <PausedDictation session={session} {...session.pausedState} />
  ) : (
    <RunningDictation session={session} />
  )
}
