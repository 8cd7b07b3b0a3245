import type { RemoteFile } from '@orbquill/contracts/catalog'
import { mapFiles } from '@orbquill/contracts/languagePacks'
import type { LanguagePack } from '@orbquill/contracts/languagePacks'

export const MODEL_FILE: RemoteFile = {
  url: 'https://models.invalid/model.onnx',
  sha256: 'a'.repeat(64),
  sizeBytes: 100,
}

/** Translates `code` to and from English. */
export function createLanguagePack(
  code = 'fr',
  file = MODEL_FILE
): LanguagePack {
  const model = {
    inputPrefix: '',
    attentionHeadCount: 8,
    attentionHeadSize: 64,
    files: {
      encoder: file,
      decoder: file,
      sentencePieces: file,
      vocabulary: file,
    },
  }
  return {
    id: `en-${code}`,
    code,
    sizeMb: 220,
    models: [
      { ...model, sourceLanguage: 'en', targetLanguage: code },
      { ...model, sourceLanguage: code, targetLanguage: 'en' },
    ],
  }
}

export function createLocalModel(targetLanguage = 'fr') {
  const [model] = createLanguagePack(targetLanguage).models
  return { ...model, paths: mapFiles(model, ({ sha256 }) => `/${sha256}`) }
}
