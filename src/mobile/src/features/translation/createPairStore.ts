import {
  languagePairSchema,
  PIVOT_LANGUAGE,
} from '@orbquill/contracts/languagePacks'
import type {
  LanguagePack,
  LanguagePair,
} from '@orbquill/contracts/languagePacks'
import type { StoreApi } from 'zustand/vanilla'
import type { InstallState } from '@/features/downloads/installState'
import type { AppServices } from '@/services/AppServices'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { getLanguageCode } from '@/utils/getLanguageCode'
import { listMissingLanguages } from './languagePairs'

/** Known to have packs before the backend's list has been fetched. */
const DEFAULT_TARGET_LANGUAGES = ['fr', 'de', 'es']

function getDefaultPair(languageTags: string[]): LanguagePair {
  const phoneLanguage = languageTags
    .map(getLanguageCode)
    .find((language) => DEFAULT_TARGET_LANGUAGES.includes(language))
  return {
    sourceLanguage: PIVOT_LANGUAGE,
    targetLanguage: phoneLanguage ?? DEFAULT_TARGET_LANGUAGES[0],
  }
}

/** The last language pair. */
export function createPairStore({
  keyValueStorage,
  device,
}: Pick<AppServices, 'keyValueStorage' | 'device'>): Promise<
  StoreApi<LanguagePair>
> {
  return createPersistedStore({
    storage: keyValueStorage,
    key: 'languagePair',
    schema: languagePairSchema,
    defaultState: getDefaultPair(device.languageTags),
  })
}

/** When a language of the pair has no pack, resets the pair to the newest installed pack. */
export function syncPairWithPacks(
  pairStore: StoreApi<LanguagePair>,
  installStore: StoreApi<InstallState<LanguagePack>>
): void {
  installStore.subscribe(({ installedEntries, downloads }) => {
    const packs = [...installedEntries, ...downloads.map(({ entry }) => entry)]
    const missingLanguages = listMissingLanguages(packs, pairStore.getState())
    const newestPack = installedEntries.at(-1)
    if (newestPack && missingLanguages.length > 0) {
      pairStore.setState({
        sourceLanguage: PIVOT_LANGUAGE,
        targetLanguage: newestPack.code,
      })
    }
  })
}
