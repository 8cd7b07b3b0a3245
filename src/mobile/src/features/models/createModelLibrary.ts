import { speechModelSchema } from '@orbquill/contracts/catalog'
import type { SpeechModel } from '@orbquill/contracts/catalog'
import * as z from 'zod/mini'
import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { createInstaller } from '@/features/downloads/createInstaller'
import type {
  InstallerServices,
  ProgressStore,
} from '@/features/downloads/createInstaller'
import { findInstalledEntry } from '@/features/downloads/installState'
import type { InstallState } from '@/features/downloads/installState'
import type { AccessStore } from '@/features/subscription/types'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { fetchCatalog } from './api/fetchCatalog'
import {
  findBestModel,
  findKeyboardModel,
  fitsInMemory,
  getModelFiles,
  isUnlocked,
} from './modelRules'
import type { ModelSelector, SelectedModel } from './types'

const savedStateSchema = z.object({
  catalog: z.array(speechModelSchema),
  /** Kept through a lapse, so that a renewal brings a premium model back. */
  chosenModelId: z.nullable(z.string()),
})

export interface ModelLibraryState extends InstallState<SpeechModel> {
  /** The last valid catalog; empty before the first. */
  catalog: SpeechModel[]
  isEntitled: boolean
  activeModel: SpeechModel | null
  keyboardModel: SpeechModel | null
}

export interface ModelLibrary extends ModelSelector {
  store: StoreApi<ModelLibraryState>
  progressStore: ProgressStore
  /** The models that are installed and unlocked. */
  listUsableModels(): SelectedModel[]
  /** Rejects with an axios error or `MalformedCatalogError`, and keeps the cached catalog. */
  refreshCatalog(): Promise<SpeechModel[]>
  /** Starts, retries or updates. No effect for a model that is locked or cannot fit in memory. */
  downloadModel(model: SpeechModel): Promise<void>
  cancelDownload(modelId: string): Promise<void>
  deleteModel(modelId: string): Promise<void>
  /** No effect for a model that is locked or not installed. */
  setActiveModel(modelId: string): void
}

interface ModelLibraryOptions {
  services: InstallerServices
  accessStore: AccessStore
}

/** Makes no request of its own, except to resume an unfinished download when online. */
export async function createModelLibrary({
  services,
  accessStore,
}: ModelLibraryOptions): Promise<ModelLibrary> {
  const savedStore = await createPersistedStore({
    storage: services.keyValueStorage,
    key: 'models',
    schema: savedStateSchema,
    defaultState: { catalog: [], chosenModelId: null },
  })
  // Nothing may reject after this resumes downloads: a retry would start them twice.
  const installer = await createInstaller({
    services,
    rootDirectory: 'models',
    entrySchema: speechModelSchema,
    getFiles: getModelFiles,
  })

  function listUnlockedModels(): SpeechModel[] {
    const { isEntitled } = accessStore.getState()
    return installer.store
      .getState()
      .installedEntries.filter((model) => isUnlocked(model, isEntitled))
  }

  function deriveState(): ModelLibraryState {
    const { catalog, chosenModelId } = savedStore.getState()
    const { isEntitled } = accessStore.getState()
    const models = listUnlockedModels()
    const activeModel =
      models.find(({ id }) => id === chosenModelId) ?? findBestModel(models)
    return {
      ...installer.store.getState(),
      catalog,
      isEntitled,
      activeModel,
      keyboardModel: findKeyboardModel(models, activeModel),
    }
  }

  /** Turns a default into a choice, so that a later download does not displace it. */
  function saveDefaultChoice(state: ModelLibraryState): void {
    const { chosenModelId } = savedStore.getState()
    if (chosenModelId && findInstalledEntry(state, chosenModelId)) return
    const activeModelId = state.activeModel?.id ?? null
    if (activeModelId !== chosenModelId)
      savedStore.setState({ chosenModelId: activeModelId })
  }

  function createSelectedModel(model: SpeechModel): SelectedModel {
    return {
      modelId: model.id,
      name: model.name,
      family: model.family,
      languages: model.languages,
      modelPath: installer.getFilePath(model.id, model),
      voiceDetectorPath: installer.getFilePath(model.id, model.voiceDetector),
    }
  }

  const store = createStore(deriveState)
  for (const source of [installer.store, savedStore, accessStore]) {
    source.subscribe(() => store.setState(deriveState()))
  }
  store.subscribe(saveDefaultChoice)
  saveDefaultChoice(store.getState())

  return {
    store,
    progressStore: installer.progressStore,
    cancelDownload: installer.cancelDownload,
    deleteModel: installer.uninstallEntry,
    removeIfCorrupt: installer.removeIfCorrupt,
    listUsableModels: () => listUnlockedModels().map(createSelectedModel),
    getActiveModel() {
      const { activeModel } = store.getState()
      return activeModel && createSelectedModel(activeModel)
    },
    getKeyboardModel() {
      const { keyboardModel } = store.getState()
      return keyboardModel && createSelectedModel(keyboardModel)
    },
    async refreshCatalog() {
      const catalog = await fetchCatalog(services.httpClient)
      savedStore.setState({ catalog })
      return catalog
    },
    async downloadModel(model) {
      const { isEntitled } = accessStore.getState()
      if (
        isUnlocked(model, isEntitled) &&
        fitsInMemory(model, services.device)
      ) {
        await installer.installEntry(model)
      }
    },
    setActiveModel(modelId) {
      if (listUnlockedModels().some(({ id }) => id === modelId)) {
        savedStore.setState({ chosenModelId: modelId })
      }
    },
  }
}
