import type { SpeechModel } from '@orbquill/contracts/catalog'
import {
  findDownload,
  findInstalledEntry,
  listKnownEntries,
} from '@/features/downloads/installState'
import type { Download } from '@/features/downloads/installState'
import type { ModelLibraryState } from './createModelLibrary'
import {
  fitsInMemory,
  hasSameFiles,
  isUnlocked,
  recommendModel,
} from './modelRules'
import type { DeviceProfile } from './modelRules'

export interface ModelItem {
  /** The newest known version. */
  model: SpeechModel
  download: Download<SpeechModel> | undefined
  isInstalled: boolean
  isActive: boolean
  isLocked: boolean
  isRecommended: boolean
  exceedsMemory: boolean
  hasUpdate: boolean
}

export function listKnownModels(state: ModelLibraryState): SpeechModel[] {
  return listKnownEntries(state.catalog, state)
}

/** `language` filters the list, and the recommendation follows it. */
export function listModelItems(
  state: ModelLibraryState,
  device: DeviceProfile,
  language?: string
): ModelItem[] {
  const { activeModel, catalog, isEntitled } = state
  const unlockedModels = catalog.filter((model) =>
    isUnlocked(model, isEntitled)
  )
  const recommendedModel = recommendModel(unlockedModels, device, language)
  return listKnownModels(state)
    .filter(({ languages }) => !language || languages.includes(language))
    .map((model) => {
      const installedModel = findInstalledEntry(state, model.id)
      const isDownloadable =
        isUnlocked(model, isEntitled) && fitsInMemory(model, device)
      return {
        model,
        download: findDownload(state, model.id),
        isInstalled: installedModel !== undefined,
        isActive: model.id === activeModel?.id,
        isLocked: !isUnlocked(installedModel ?? model, isEntitled),
        isRecommended: model === recommendedModel,
        exceedsMemory: !fitsInMemory(installedModel ?? model, device),
        hasUpdate:
          isDownloadable && !hasSameFiles(installedModel ?? model, model),
      }
    })
}
