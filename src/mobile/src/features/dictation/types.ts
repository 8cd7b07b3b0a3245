import type { DictationErrorCode } from '@orbquill/contracts/handoff'

export type DictationOrigin = 'app' | 'keyboard'

export type DictationOutcome =
  | { status: 'done'; dictationId: string; text: string }
  | { status: 'noSpeech' }
  | { status: 'canceled' }
  | { status: 'error'; errorCode: DictationErrorCode }

export interface DictationProgress {
  status: 'recording' | 'transcribing'
  partialText: string
}

export interface DictationRequest {
  origin: DictationOrigin
  /** Unix milliseconds of the tap. */
  startedAtMs: number
  /** Default: the dictation language setting. */
  language?: string
  sourceApp?: string | null
  /** Neither its text nor its audio outlives the dictation. */
  isPrivate?: boolean
  /** See `FormattingOptions.isQuery`. */
  isQuery?: boolean
  onProgress?(progress: DictationProgress): void
  /** From 0 to 1, once per buffer. */
  onLevel?(level: number): void
}

export interface DictationHandle {
  /** Never rejects. `done` means that the text is formatted and stored. */
  outcome: Promise<DictationOutcome>
  /** Audio after `stoppedAtMs` is discarded. Later calls have no effect. */
  stop(stoppedAtMs: number): void
  cancel(): void
}

export interface DictationStarter {
  startDictation(request: DictationRequest): DictationHandle
}
