import type { Appearance } from '@orbquill/contracts/appearance'
import type { QueryClient } from '@tanstack/react-query'
import type { i18n as I18n } from 'i18next'
import type { StoreApi } from 'zustand/vanilla'
import type { Toasts } from '@/components/createToasts'
import type { AudioCapture } from '@/features/audio/types'
import type { Backups } from '@/features/backup/createBackups'
import type { DictationController } from '@/features/dictation/createDictationController'
import type { DictationSettings } from '@/features/dictation/dictationSettings'
import type { DictationRepository } from '@/features/dictation/storage/createDictationRepository'
import type { HandoffServer } from '@/features/handoff/startHandoffServer'
import type { HistoryRepository } from '@/features/history/storage/createHistoryRepository'
import type { KeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import type { KeyboardSettings } from '@/features/keyboardSettings/createKeyboardSettings'
import type { Meetings } from '@/features/meetings/createMeetings'
import type { ModelLibrary } from '@/features/models/createModelLibrary'
import type { OnboardingStore } from '@/features/onboarding/createOnboardingStore'
import type { Places } from '@/features/places/createPlaces'
import type { SpeechPipeline } from '@/features/speech/types'
import type { Subscription } from '@/features/subscription/createSubscription'
import type { AccessStore } from '@/features/subscription/types'
import type { Translation } from '@/features/translation/createTranslation'
import type { Vocabulary } from '@/features/vocabulary/createVocabulary'
import type { WidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { AppServices } from '@/services/AppServices'
import type { Emitter } from '@/utils/createEmitter'

/** The app's stores and controllers. They live outside React, because Android runs them with no screen. */
export interface AppRuntime {
  services: AppServices
  i18n: I18n
  queryClient: QueryClient
  toasts: Toasts
  /** Emits after every write to the database. */
  recordChanges: Emitter<void>
  accessStore: AccessStore
  appearanceStore: StoreApi<Appearance>
  modelLibrary: ModelLibrary
  speechPipeline: SpeechPipeline
  audioCapture: AudioCapture
  dictationRepository: DictationRepository
  dictationSettingsStore: StoreApi<DictationSettings>
  dictationController: DictationController
  keyboardMode: KeyboardMode
  keyboardSettings: KeyboardSettings
  widgetPublisher: WidgetPublisher
  onboardingStore: OnboardingStore
  subscription: Subscription
  handoffServer: HandoffServer
  meetings: Meetings
  translation: Translation
  historyRepository: HistoryRepository
  vocabulary: Vocabulary
  places: Places
  backups: Backups
}
