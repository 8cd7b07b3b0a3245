import type { RemoteFile, SpeechModel } from '@orbquill/contracts/catalog'
import { mapPackFiles } from '@orbquill/contracts/languagePacks'
import type { LanguagePack } from '@orbquill/contracts/languagePacks'

/**
 * Points `file` at `storageUrl/SHA256`, or leaves the publisher's URL when there is
 * no `storageUrl`. Publishers reuse file names; a checksum is unique and immutable.
 */
function relocateFile<File extends RemoteFile>(
  file: File,
  storageUrl: string | undefined
): File {
  return storageUrl ? { ...file, url: `${storageUrl}/${file.sha256}` } : file
}

export function relocateModel(
  model: SpeechModel,
  storageUrl: string | undefined
): SpeechModel {
  return {
    ...relocateFile(model, storageUrl),
    voiceDetector: relocateFile(model.voiceDetector, storageUrl),
  }
}

export function relocatePack(
  pack: LanguagePack,
  storageUrl: string | undefined
): LanguagePack {
  return mapPackFiles(pack, (file) => relocateFile(file, storageUrl))
}
