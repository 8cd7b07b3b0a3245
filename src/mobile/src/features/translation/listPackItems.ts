import type { LanguagePack } from '@orbquill/contracts/languagePacks'
import {
  findDownload,
  findInstalledEntry,
  listKnownEntries,
} from '@/features/downloads/installState'
import type { Download, InstallState } from '@/features/downloads/installState'

export interface PackItem {
  /** The newest known version. */
  pack: LanguagePack
  isInstalled: boolean
  hasUpdate: boolean
  download: Download<LanguagePack> | undefined
}

/** A file that has only moved to another URL needs no update. */
function getVersionKey({ models }: LanguagePack): string {
  return JSON.stringify(models, (key, value) => (key === 'url' ? null : value))
}

/** Includes the packs on this phone that `catalog` no longer lists, so that they can be deleted. */
export function listPackItems(
  catalog: LanguagePack[],
  state: InstallState<LanguagePack>
): PackItem[] {
  return listKnownEntries(catalog, state).map((pack) => {
    const installedPack = findInstalledEntry(state, pack.id)
    return {
      pack,
      isInstalled: installedPack !== undefined,
      hasUpdate: getVersionKey(installedPack ?? pack) !== getVersionKey(pack),
      download: findDownload(state, pack.id),
    }
  })
}
