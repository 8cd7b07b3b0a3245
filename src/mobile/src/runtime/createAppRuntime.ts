import {
  appearanceSchema,
  DEFAULT_APPEARANCE,
} from '@orbquill/contracts/appearance'
import type { i18n as I18n } from 'i18next'
import { createQueryClient, RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { createToasts } from '@/components/createToasts'
import { prepareDatabase } from '@/database/prepareDatabase'
import { createAudioCapture } from '@/features/audio/createAudioCapture'
import { createBackups } from '@/features/backup/createBackups'
import { createDictationController } from '@/features/dictation/createDictationController'
import { createDictationSettingsStore } from '@/features/dictation/dictationSettings'
import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import { startHandoffServer } from '@/features/handoff/startHandoffServer'
import { createHistoryRepository } from '@/features/history/storage/createHistoryRepository'
import { createKeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import { createKeyboardSettings } from '@/features/keyboardSettings/createKeyboardSettings'
import { createMeetings } from '@/features/meetings/createMeetings'
import { createModelLibrary } from '@/features/models/createModelLibrary'
import { createOnboardingStore } from '@/features/onboarding/createOnboardingStore'
import { createPlaces } from '@/features/places/createPlaces'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import { createSubscription } from '@/features/subscription/createSubscription'
import { createTranslation } from '@/features/translation/createTranslation'
import { createVocabulary } from '@/features/vocabulary/createVocabulary'
import { createWidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { AppServices } from '@/services/AppServices'
import { createEmitter } from '@/utils/createEmitter'
import { createPersistedStore } from '@/utils/createPersistedStore'
import type { AppRuntime } from './AppRuntime'

export async function createAppRuntime(
  services: AppServices,
  i18n: I18n
): Promise<AppRuntime> {
  await prepareDatabase(services.database)

  const toasts = createToasts()
  const queryClient = createQueryClient((error) => {
    services.errorReporter.reportError(error)
    toasts.showToast({ message: i18n.t('errors.action') })
  })
  const recordChanges = createEmitter()
  recordChanges.subscribe(
    () => void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] })
  )
  const subscription = await createSubscription(services)
  const { accessStore } = subscription
  const vocabulary = createVocabulary({
    ...services,
    recordChanges,
    accessStore,
  })
  const places = createPlaces({ ...services, recordChanges, accessStore })
  const appearanceStore = await createPersistedStore({
    storage: services.keyValueStorage,
    key: 'appearance',
    schema: appearanceSchema,
    defaultState: DEFAULT_APPEARANCE,
  })
  const modelLibrary = await createModelLibrary({ services, accessStore })
  const speechPipeline = createSpeechPipeline(services)
  const audioCapture = createAudioCapture({ ...services, i18n })
  const dictationRepository = createDictationRepository({
    ...services,
    recordChanges,
  })
  const dictationSettingsStore = await createDictationSettingsStore(
    services.keyValueStorage,
    services.device.languageTags
  )
  const dictationController = await createDictationController({
    ...services,
    audioCapture,
    speechPipeline,
    modelSelector: modelLibrary,
    repository: dictationRepository,
    settingsStore: dictationSettingsStore,
    accessStore,
    getTerms: vocabulary.getTerms,
    findCurrentPlace: places.findCurrentPlace,
  })
  const translation = await createTranslation({ services, accessStore })
  const keyboardMode = createKeyboardMode({
    ...services,
    audioCapture,
    dictationController,
  })
  const handoffServer = startHandoffServer({
    ...services,
    keyboardMode,
    dictationController,
    dictationSettingsStore,
    translateSelection: translation.translateSelection,
  })
  const keyboardSettings = await createKeyboardSettings({
    ...services,
    appearanceStore,
    accessStore,
    recordChanges,
    getTerms: vocabulary.getTerms,
  })
  const widgetPublisher = createWidgetPublisher({
    ...services,
    dictationRepository,
    accessStore,
    recordChanges,
    getUnlockedUntil: subscription.getUnlockedUntil,
  })
  const onboardingStore = await createOnboardingStore(services.keyValueStorage)
  const meetings = await createMeetings({
    ...services,
    i18n,
    recordChanges,
    audioCapture,
    speechPipeline,
    modelLibrary,
    getTerms: vocabulary.getTerms,
    findCurrentPlace: places.findCurrentPlace,
  })
  const historyRepository = createHistoryRepository({
    ...services,
    recordChanges,
  })
  const backups = createBackups({
    ...services,
    i18n,
    recordChanges,
    appearanceStore,
    dictationController,
    meetings,
  })

  return {
    services,
    i18n,
    queryClient,
    toasts,
    recordChanges,
    accessStore,
    appearanceStore,
    modelLibrary,
    speechPipeline,
    audioCapture,
    dictationRepository,
    dictationSettingsStore,
    dictationController,
    keyboardMode,
    keyboardSettings,
    widgetPublisher,
    onboardingStore,
    subscription,
    handoffServer,
    meetings,
    translation,
    historyRepository,
    vocabulary,
    places,
    backups,
  }
}
