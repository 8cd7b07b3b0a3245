import type { SpeechModel } from '@orbquill/contracts/catalog'

export function createSpeechModel(
  overrides: Partial<SpeechModel> = {}
): SpeechModel {
  return {
    id: 'micro',
    name: 'Micro',
    version: '1',
    family: 'whisper',
    tier: 'free',
    languages: ['en', 'fr'],
    sizeMb: 44,
    ramMb: 130,
    speed: 3,
    accuracy: 3,
    isFastEnoughForKeyboard: true,
    url: 'https://models.invalid/model.bin',
    sha256: 'a'.repeat(64),
    sizeBytes: 44_000_000,
    voiceDetector: {
      url: 'https://models.invalid/vad.bin',
      sha256: 'b'.repeat(64),
      sizeBytes: 900_000,
    },
    ...overrides,
  }
}
