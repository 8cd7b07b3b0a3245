import type { SelectedModel } from '@/features/models/types'

export function createSelectedModel(modelId = 'micro'): SelectedModel {
  return {
    modelId,
    name: modelId,
    family: 'whisper',
    languages: ['en', 'fr'],
    modelPath: `models/${modelId}.bin`,
    voiceDetectorPath: 'models/vad.bin',
  }
}
