import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { TranslationProgress } from '../translateAlongRoute'

export interface TranslationRequest {
  id: string
  text: string
  pair: LanguagePair
}

export type TranslationRun =
  | { status: 'idle' | 'failed' }
  | ({ status: 'running' } & TranslationProgress)
  | { status: 'done'; text: string }

const NO_PROGRESS = { requestId: '', fraction: 0, partialText: '' }

/** Translates `request`. Replacing it, or leaving the screen, cancels the translation. */
export function useTranslationRun(
  request: TranslationRequest | null
): TranslationRun {
  const { translation } = useRuntime()
  const [progress, setProgress] = useState(NO_PROGRESS)
  const { data, isPending } = useQuery({
    queryKey: ['translation', request?.id],
    queryFn: request
      ? ({ signal }) =>
          translation.translateText(request.text, request.pair, {
            signal,
            onProgress: (update) =>
              setProgress({ ...update, requestId: request.id }),
          })
      : skipToken,
    staleTime: 'static',
    gcTime: 0,
  })

  if (!request) return { status: 'idle' }
  if (isPending) {
    const isCurrent = progress.requestId === request.id
    return { status: 'running', ...(isCurrent ? progress : NO_PROGRESS) }
  }
  return data?.status === 'done' ? data : { status: 'failed' }
}
