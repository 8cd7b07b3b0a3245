import type { DictationErrorCode } from '@orbquill/contracts/handoff'
import { useFocusEffect } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useMicrophoneAccess } from '@/features/audio/hooks/useMicrophoneAccess'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { INITIAL_PROGRESS } from '../createDictationController'
import type { SessionHandle } from '../createDictationController'
import type { Dictation } from '../dictationSchema'
import type { SessionProgress } from '../session/types'
import type { DictationOutcome, DictationRequest } from '../types'

/** The screen waits for the user's choice. */
export interface PausedState {
  /** Null when there is no audio to resume. */
  dictation: Dictation | null
  errorCode?: DictationErrorCode
}

export type FinalOutcome = Exclude<DictationOutcome, { status: 'error' }>

export interface DictationSession {
  progress: SessionProgress
  pausedState: PausedState | null
  outcome: FinalOutcome | null
  getLevel(): number
  /** Starts a dictation, or continues the paused one. */
  record(): void
  /** Transcribes the paused dictation's audio. */
  finish(): void
  stop(): void
  cancel(): void
}

interface DictationSessionOptions {
  resumedDictationId?: string
  /** Default: the dictation language setting. */
  language?: string
}

/** Drives the Dictation screen. A new dictation records at once, and a failed one is retried. */
export function useDictationSession({
  resumedDictationId,
  language,
}: DictationSessionOptions): DictationSession {
  const { dictationController, dictationRepository, modelLibrary, services } =
    useRuntime()
  const navigation = useAppNavigation()
  const requestMicrophone = useMicrophoneAccess()
  const [progress, setProgress] = useState(INITIAL_PROGRESS)
  const [pausedState, setPausedState] = useState<PausedState | null>(null)
  const [outcome, setOutcome] = useState<FinalOutcome | null>(null)
  const handleRef = useRef<SessionHandle | null>(null)
  const levelRef = useRef(0)

  async function followSession(handle: SessionHandle): Promise<void> {
    handleRef.current = handle
    // The last progress stays on screen while the screen closes.
    const unsubscribe = dictationController.store.subscribe(
      ({ progressById }) => {
        setProgress(
          (previous) => progressById.get(handle.dictationId) ?? previous
        )
      }
    )
    const result = await handle.outcome
    unsubscribe()
    handleRef.current = null
    if (result.status !== 'error') return setOutcome(result)
    services.haptics.play('error')
    const dictation = await dictationRepository.getDictation(handle.dictationId)
    setPausedState({ dictation, errorCode: result.errorCode })
  }

  function checkModel(): boolean {
    const hasModel = modelLibrary.getActiveModel() !== null
    if (!hasModel) navigation.navigate('Models')
    return hasModel
  }

  async function recordDictation(dictation: Dictation | null): Promise<void> {
    const request: DictationRequest = {
      origin: 'app',
      language,
      startedAtMs: Date.now(),
      onLevel: (level) => (levelRef.current = level),
    }
    // The user can leave the screen while the permission is checked.
    const canRecord =
      checkModel() && (await requestMicrophone()) && navigation.isFocused()
    if (!canRecord) return setPausedState({ dictation })
    await followSession(
      dictation
        ? dictationController.continueDictation(dictation.id, request)
        : dictationController.startDictation(request)
    )
  }

  async function finishDictation(dictation: Dictation | null): Promise<void> {
    if (dictation === null || !checkModel())
      return setPausedState({ dictation })
    await followSession(dictationController.finishDictation(dictation.id))
  }

  async function openDictation(): Promise<void> {
    if (resumedDictationId === undefined) return recordDictation(null)
    const dictation = await dictationRepository.getDictation(resumedDictationId)
    if (dictation?.status === 'failed') return finishDictation(dictation)
    setPausedState({ dictation })
  }

  const { mutate: runAction } = useMutation({
    mutationFn(action: 'open' | 'record' | 'finish') {
      const dictation = pausedState?.dictation ?? null
      setPausedState(null)
      setProgress(INITIAL_PROGRESS)
      if (action === 'open') return openDictation()
      return action === 'record'
        ? recordDictation(dictation)
        : finishDictation(dictation)
    },
  })

  const stop = useCallback(() => handleRef.current?.stop(Date.now()), [])
  useEffect(() => runAction('open'), [runAction])
  // Leaving by a back gesture or a link keeps the words and closes the microphone.
  useFocusEffect(useCallback(() => stop, [stop]))

  return {
    progress,
    pausedState,
    outcome,
    stop,
    getLevel: () => (progress.status === 'recording' ? levelRef.current : 0),
    record: () => runAction('record'),
    finish: () => runAction('finish'),
    cancel() {
      if (handleRef.current) handleRef.current.cancel()
      else setOutcome({ status: 'canceled' })
    },
  }
}
