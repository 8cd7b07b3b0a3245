import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Meeting } from '../meetingSchema'
import { summarizeTranscript } from '../refining/summarizeTranscript'
import { applyRefinedSummary } from '../refining/summaryEdits'

export interface Refinement {
  isAvailable: boolean
  /** From 0 to 1, or null when it is not running. */
  fraction: number | null
  start(): void
  cancel(): void
}

/** The notes change only on success. Leaving the screen cancels. */
export function useRefinement(
  meeting: Meeting,
  onStart: () => void
): Refinement {
  const { t } = useTranslation(['meetings', 'languages'])
  const { meetings, services, toasts } = useRuntime()
  const [fraction, setFraction] = useState(0)
  const abortControllerRef = useRef<AbortController | null>(null)
  const { language, segments } = meeting

  const { data: isLanguageAvailable = false } = useQuery({
    queryKey: ['refinerAvailability', language],
    queryFn: () => services.refiner.isAvailable(language),
  })
  const { mutate, isPending } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const summary = await summarizeTranscript(services.refiner, {
        texts: segments.map(({ text }) => text),
        languageName: t(`languages:${language}`, {
          lng: 'en',
          defaultValue: language,
        }),
        signal,
        onProgress: setFraction,
      })
      await meetings.repository.editNotes(
        meeting.id,
        applyRefinedSummary(summary)
      )
    },
    onError(_error, signal) {
      if (!signal.aborted) toasts.showToast({ message: t('refine.failed') })
    },
  })
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  return {
    isAvailable: isLanguageAvailable && segments.length > 0 && !meeting.refined,
    fraction: isPending ? fraction : null,
    start() {
      abortControllerRef.current = new AbortController()
      setFraction(0)
      onStart()
      mutate(abortControllerRef.current.signal)
    },
    cancel: () => abortControllerRef.current?.abort(),
  }
}
