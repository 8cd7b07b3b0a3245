import type { i18n as I18n } from 'i18next'
import { prepareDatabase } from '@/database/prepareDatabase'
import { createBackups } from '@/features/backup/createBackups'
import { createHistoryRepository } from '@/features/history/storage/createHistoryRepository'
import { createOnboardingStore } from '@/features/onboarding/createOnboardingStore'
import { createTranslation } from '@/features/translation/createTranslation'
import { createWidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { AppServices } from '@/services/AppServices'
import type { AppRuntime } from './AppRuntime'
import { createCoreRuntime } from './createCoreRuntime'
import { createKeyboardRuntime } from './createKeyboardRuntime'
import { createRecordingRuntime } from './createRecordingRuntime'

export async function createAppRuntime(
  services: AppServices,
  i18n: I18n
): Promise<AppRuntime> {
  await prepareDatabase(services.database)

  const core = await createCoreRuntime(services, i18n)
  const recording = await createRecordingRuntime(core)
  const translation = await createTranslation(core)
  const keyboard = await createKeyboardRuntime(core, recording, translation)

  const dependencies = { ...services, ...core, ...recording }
  return {
    ...core,
    ...recording,
    ...keyboard,
    translation,
    historyRepository: createHistoryRepository(dependencies),
    backups: createBackups(dependencies),
    widgetPublisher: createWidgetPublisher({
      ...dependencies,
      getUnlockedUntil: core.subscription.getUnlockedUntil,
    }),
    onboardingStore: await createOnboardingStore(services.keyValueStorage),
  }
}
