import {
  languagePackSchema,
  listPackFiles,
} from '@orbquill/contracts/languagePacks'
import type {
  LanguagePack,
  LanguagePackList,
} from '@orbquill/contracts/languagePacks'
import * as z from 'zod/mini'
import type { StoreApi } from 'zustand/vanilla'
import { createInstaller } from '@/features/downloads/createInstaller'
import type {
  Installer,
  InstallerServices,
} from '@/features/downloads/createInstaller'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { fetchLanguagePacks } from './api/fetchLanguagePacks'

export interface PackLibrary extends Installer<LanguagePack> {
  /** The backend's last valid list; empty before the first. */
  catalogStore: StoreApi<LanguagePackList>
  /** Keeps the cached list when it rejects. */
  refreshCatalog(): Promise<LanguagePack[]>
}

export async function createPackLibrary(
  services: InstallerServices
): Promise<PackLibrary> {
  const catalogStore = await createPersistedStore({
    storage: services.keyValueStorage,
    key: 'languagePacks',
    schema: z.object({ packs: z.array(languagePackSchema) }),
    defaultState: { packs: [] },
  })
  const installer = await createInstaller<LanguagePack>({
    services,
    rootDirectory: 'languagePacks',
    entrySchema: languagePackSchema,
    getFiles: listPackFiles,
  })
  return {
    ...installer,
    catalogStore,
    async refreshCatalog() {
      const packs = await fetchLanguagePacks(services.httpClient)
      catalogStore.setState({ packs })
      return packs
    },
  }
}
