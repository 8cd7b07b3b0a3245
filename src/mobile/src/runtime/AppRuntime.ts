import type { Backups } from '@/features/backup/createBackups'
import type { HistoryRepository } from '@/features/history/storage/createHistoryRepository'
import type { OnboardingStore } from '@/features/onboarding/createOnboardingStore'
import type { Translation } from '@/features/translation/createTranslation'
import type { WidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { CoreRuntime } from './createCoreRuntime'
import type { KeyboardRuntime } from './createKeyboardRuntime'
import type { RecordingRuntime } from './createRecordingRuntime'

/** The app's stores and controllers. They live outside React, because Android runs them with no screen. */
export interface AppRuntime
  extends CoreRuntime, RecordingRuntime, KeyboardRuntime {
  translation: Translation
  historyRepository: HistoryRepository
  backups: Backups
  widgetPublisher: WidgetPublisher
  onboardingStore: OnboardingStore
}
