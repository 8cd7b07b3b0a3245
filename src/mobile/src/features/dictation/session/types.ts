import type { StoreApi } from 'zustand/vanilla'
import type { AudioCapture } from '@/features/audio/types'
import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'
import type { ModelSelector } from '@/features/models/types'
import type { SpeechPipeline } from '@/features/speech/types'
import type { AccessStore } from '@/features/subscription/types'
import type { ErrorReporter } from '@/services/ErrorReporter'
import type { FileStore } from '@/services/FileStore'
import type { Lifecycle } from '@/services/Lifecycle'
import type { Permissions } from '@/services/Permissions'
import type { DictationPlace } from '../dictationSchema'
import type { DictationSettings } from '../dictationSettings'
import type { DictationRepository } from '../storage/createDictationRepository'
import type { DictationProgress, DictationRequest } from '../types'
import type { SessionControls } from './createSessionControls'

export interface DictationDependencies {
  audioCapture: AudioCapture
  speechPipeline: SpeechPipeline
  modelSelector: ModelSelector
  repository: DictationRepository
  settingsStore: StoreApi<DictationSettings>
  accessStore: AccessStore
  fileStore: FileStore
  permissions: Permissions
  lifecycle: Lifecycle
  errorReporter: ErrorReporter
  getTerms(): Promise<readonly VocabularyTerm[]>
  /** Neither the recording nor the result waits for it. */
  findCurrentPlace(): Promise<DictationPlace | null>
}

export interface SessionProgress {
  status: 'starting' | DictationProgress['status']
  partialText: string
  /** Whole seconds, so that a screen renders once a second and not once a buffer. */
  recordedSec: number
  decodedSec: number
  /** Whether decoding is slower than the speech. */
  isBehind: boolean
}

/** One attempt to take a dictation to its text. */
export interface Session {
  dictationId: string
  /** `continue` and `finish` use a stored dictation's audio; `finish` records no more. */
  mode: 'new' | 'continue' | 'finish'
  request: DictationRequest
  controls: SessionControls
  updateProgress(changes: Partial<SessionProgress>): void
}
