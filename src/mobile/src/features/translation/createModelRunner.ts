import type { AppServices } from '@/services/AppServices'
import type {
  LocalTranslationModel,
  SentenceTranslator,
} from '@/services/Translator'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { ModelRunner } from './translateAlongRoute'

/** Long enough to correct a word and translate again without reloading the model. */
export const IDLE_TIMEOUT_MS = 30_000

export type ModelRunnerServices = Pick<
  AppServices,
  'translator' | 'lifecycle' | 'errorReporter'
>

/** Runs one task at a time, on at most one loaded model, which it releases once idle. */
export function createModelRunner({
  translator,
  lifecycle,
  errorReporter,
}: ModelRunnerServices): ModelRunner {
  const enqueueTask = createSerialQueue()
  let loadedModel: { key: string; translator: SentenceTranslator } | null = null
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  async function releaseModel(): Promise<void> {
    clearTimeout(idleTimer)
    await loadedModel?.translator.release().catch(errorReporter.reportError)
    loadedModel = null
  }

  function enqueueRelease(): void {
    void enqueueTask(releaseModel)
  }

  async function loadModel(
    model: LocalTranslationModel
  ): Promise<SentenceTranslator> {
    const key = JSON.stringify(model)
    if (loadedModel?.key !== key) {
      await releaseModel()
      loadedModel = { key, translator: await translator.loadModel(model) }
    }
    return loadedModel.translator
  }

  lifecycle.subscribeToMemoryWarnings(enqueueRelease)
  lifecycle.subscribeToForeground((isForeground) => {
    if (!isForeground) enqueueRelease()
  })

  return (model, task) =>
    enqueueTask(async () => {
      clearTimeout(idleTimer)
      try {
        return await task(await loadModel(model))
      } finally {
        // Timers do not fire in a suspended app.
        if (lifecycle.isForeground())
          idleTimer = setTimeout(enqueueRelease, IDLE_TIMEOUT_MS)
        else await releaseModel()
      }
    })
}
