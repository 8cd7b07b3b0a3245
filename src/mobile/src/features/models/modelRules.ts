import { BYTES_PER_MB } from '@orbquill/contracts/catalog'
import type { RemoteFile, SpeechModel } from '@orbquill/contracts/catalog'
import { getTotalBytes } from '@/features/downloads/createDownloader'
import type { Device } from '@/services/Device'
import { getLanguageCode } from '@/utils/getLanguageCode'

/** iOS terminates a foreground app at roughly half of the phone's memory. */
const MAX_MEMORY_FRACTION = 0.5

/** In Keyboard Mode the model stays loaded behind another app, which needs the rest. */
const RECOMMENDED_MEMORY_FRACTION = 0.2

export type DeviceProfile = Pick<Device, 'languageTags' | 'totalMemoryBytes'>

export function getModelFiles(model: SpeechModel): RemoteFile[] {
  return [model.voiceDetector, model]
}

export function getDownloadBytes(model: SpeechModel): number {
  return getTotalBytes(getModelFiles(model))
}

export function hasSameFiles(left: SpeechModel, right: SpeechModel): boolean {
  return (
    left.sha256 === right.sha256 &&
    left.voiceDetector.sha256 === right.voiceDetector.sha256
  )
}

export function isUnlocked(model: SpeechModel, isEntitled: boolean): boolean {
  return isEntitled || model.tier === 'free'
}

function getMemoryFraction(model: SpeechModel, device: DeviceProfile): number {
  return (model.ramMb * BYTES_PER_MB) / device.totalMemoryBytes
}

export function fitsInMemory(
  model: SpeechModel,
  device: DeviceProfile
): boolean {
  return getMemoryFraction(model, device) <= MAX_MEMORY_FRACTION
}

/** The most accurate, and among those the fastest. */
export function findBestModel(models: SpeechModel[]): SpeechModel | null {
  const rankedModels = [...models].sort(
    (left, right) => right.accuracy - left.accuracy || right.speed - left.speed
  )
  return rankedModels[0] ?? null
}

export function findKeyboardModel(
  models: SpeechModel[],
  activeModel: SpeechModel | null
): SpeechModel | null {
  if (activeModel?.isFastEnoughForKeyboard) return activeModel
  return findBestModel(models.filter((model) => model.isFastEnoughForKeyboard))
}

/** The phone's languages that some model supports, as catalog codes, most preferred first. */
export function getPreferredLanguages(
  models: SpeechModel[],
  languageTags: string[]
): string[] {
  const codes = languageTags.map(getLanguageCode)
  return [...new Set(codes)].filter((code) =>
    models.some(({ languages }) => languages.includes(code))
  )
}

/** The best of `models` for everyday dictation in `language`, by default the phone's. */
export function recommendModel(
  models: SpeechModel[],
  device: DeviceProfile,
  language = getPreferredLanguages(models, device.languageTags)[0]
): SpeechModel | null {
  return findBestModel(
    models.filter(
      (model) =>
        model.isFastEnoughForKeyboard &&
        model.languages.includes(language) &&
        getMemoryFraction(model, device) <= RECOMMENDED_MEMORY_FRACTION
    )
  )
}
