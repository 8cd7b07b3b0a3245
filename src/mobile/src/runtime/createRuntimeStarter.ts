import type { i18n as I18n } from 'i18next'
import { prepareDatabase } from '@/database/prepareDatabase'
import { createBackups } from '@/features/backup/createBackups'
import { createHistoryRepository } from '@/features/history/storage/createHistoryRepository'
import { createModelLibrary } from '@/features/models/createModelLibrary'
import type { ModelLibrary } from '@/features/models/createModelLibrary'
import { createOnboardingStore } from '@/features/onboarding/createOnboardingStore'
import { createTranslation } from '@/features/translation/createTranslation'
import type { Translation } from '@/features/translation/createTranslation'
import { createWidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { AppServices } from '@/services/AppServices'
import type { AppRuntime } from './AppRuntime'
import { createCoreRuntime } from './createCoreRuntime'
import type { CoreRuntime } from './createCoreRuntime'
import { createKeyboardRuntime } from './createKeyboardRuntime'
import type { KeyboardRuntime } from './createKeyboardRuntime'
import { createRecordingRuntime } from './createRecordingRuntime'
import type { RecordingRuntime } from './createRecordingRuntime'
import { createWakeLockFactory, holdWakeLockDuringActivity } from './wakeLocks'

/**
 * Returns a function that starts the runtime. After a rejection, the next call keeps the
 * parts that did start, because their listeners and downloads last as long as the process.
 */
export function createRuntimeStarter(
  services: AppServices,
  i18n: I18n
): () => Promise<AppRuntime> {
  const createWakeLock = createWakeLockFactory(services.keepAwake)
  let core: CoreRuntime | undefined
  let modelLibrary: ModelLibrary | undefined
  let recording: RecordingRuntime | undefined
  let translation: Translation | undefined
  let keyboard: KeyboardRuntime | undefined

  return async () => {
    await prepareDatabase(services.database)
    core ??= await createCoreRuntime(
      { ...services, keepAwake: createWakeLock() },
      i18n
    )
    modelLibrary ??= await createModelLibrary(core)
    recording ??= await createRecordingRuntime(core, modelLibrary)
    translation ??= await createTranslation(core)
    keyboard ??= await createKeyboardRuntime(core, recording, translation)
    const onboardingStore = await createOnboardingStore(
      core.services.keyValueStorage
    )

    holdWakeLockDuringActivity(createWakeLock(), {
      network: services.network,
      dictationStore: recording.dictationController.store,
      installStores: [modelLibrary.store, translation.packLibrary.store],
    })
    const dependencies = { ...core.services, ...core, ...recording }
    return {
      ...core,
      ...recording,
      ...keyboard,
      translation,
      onboardingStore,
      historyRepository: createHistoryRepository(dependencies),
      backups: createBackups(dependencies),
      widgetPublisher: createWidgetPublisher({
        ...dependencies,
        getUnlockedUntil: core.subscription.getUnlockedUntil,
        subscribeToVerdicts: core.subscription.subscribeToVerdicts,
      }),
    }
  }
}
