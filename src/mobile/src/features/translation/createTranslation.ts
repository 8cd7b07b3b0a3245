import { mapFiles } from '@orbquill/contracts/languagePacks'
import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import type { StoreApi } from 'zustand/vanilla'
import type { InstallerServices } from '@/features/downloads/createInstaller'
import type {
  HandoffDependencies,
  TranslationOutcome,
} from '@/features/handoff/types'
import type { AccessStore } from '@/features/subscription/types'
import type { LocalTranslationModel } from '@/services/Translator'
import { chooseDirection } from './chooseDirection'
import { createModelRunner } from './createModelRunner'
import type { ModelRunnerServices } from './createModelRunner'
import { createPackLibrary } from './createPackLibrary'
import type { PackLibrary } from './createPackLibrary'
import { createPairStore, syncPairWithPacks } from './createPairStore'
import { findRoute } from './languagePairs'
import type { RouteStep } from './languagePairs'
import {
  MAX_TEXT_LENGTH,
  translateAlongRoute,
  TranslationCanceledError,
} from './translateAlongRoute'
import type { TranslationOptions } from './translateAlongRoute'

/** The keyboard's request runs in the background, where iOS allows about 30 seconds. */
export const MAX_SELECTION_LENGTH = 2_000

export interface Translation extends Pick<
  HandoffDependencies,
  'translateSelection'
> {
  packLibrary: PackLibrary
  pairStore: StoreApi<LanguagePair>
  /** Rejects with `TranslationCanceledError` once `options.signal` aborts. */
  translateText(
    text: string,
    pair: LanguagePair,
    options?: TranslationOptions
  ): Promise<TranslationOutcome>
}

interface TranslationDependencies {
  services: InstallerServices & ModelRunnerServices
  accessStore: AccessStore
}

export async function createTranslation({
  services,
  accessStore,
}: TranslationDependencies): Promise<Translation> {
  const pairStore = await createPairStore(services)
  // Last, because it resumes downloads: a later failure and its retry would run each twice.
  const packLibrary = await createPackLibrary(services)
  syncPairWithPacks(pairStore, packLibrary.store)
  const runWithModel = createModelRunner(services)

  function resolveModelPaths({
    packId,
    model,
  }: RouteStep): LocalTranslationModel {
    const paths = mapFiles(model, (file) =>
      services.fileStore.getAbsolutePath(packLibrary.getFilePath(packId, file))
    )
    return { ...model, paths }
  }

  async function translateText(
    text: string,
    pair: LanguagePair,
    options: TranslationOptions = {},
    maxLength = MAX_TEXT_LENGTH
  ): Promise<TranslationOutcome> {
    const { isEntitled } = accessStore.getState()
    if (!isEntitled) return { status: 'error', errorCode: 'notEntitled' }
    if (text.length > maxLength)
      return { status: 'error', errorCode: 'tooLong' }
    const route = findRoute(packLibrary.store.getState().installedEntries, pair)
    if (!route) return { status: 'error', errorCode: 'missingPacks' }

    try {
      const models = route.map(resolveModelPaths)
      return {
        status: 'done',
        text: await translateAlongRoute(runWithModel, models, text, options),
      }
    } catch (error) {
      if (error instanceof TranslationCanceledError) throw error
      for (const { packId } of route) {
        const wasCorrupt = await packLibrary.removeIfCorrupt(packId)
        if (wasCorrupt) return { status: 'error', errorCode: 'missingPacks' }
      }
      services.errorReporter.reportError(error)
      return { status: 'error', errorCode: 'failed' }
    }
  }

  return {
    packLibrary,
    pairStore,
    translateText,
    translateSelection(text, keyboardLanguage) {
      const pair = chooseDirection(text, pairStore.getState(), keyboardLanguage)
      return translateText(text, pair, {}, MAX_SELECTION_LENGTH)
    },
  }
}
