import { BYTES_PER_MB } from '@orbquill/contracts/catalog'
import {
  listPackFiles,
  PIVOT_LANGUAGE,
} from '@orbquill/contracts/languagePacks'
import type {
  LanguagePack,
  TranslationModel,
} from '@orbquill/contracts/languagePacks'
import { OPUS_RELEASES } from './opusReleases'
import type { OpusRelease } from './opusReleases'

function createOpusModel(release: OpusRelease): TranslationModel {
  const { sourceLanguage, targetLanguage, revision } = release
  const baseUrl = `https://huggingface.co/Xenova/opus-mt-${sourceLanguage}-${targetLanguage}/resolve/${revision}`
  return {
    sourceLanguage,
    targetLanguage,
    inputPrefix: '',
    attentionHeadCount: 8,
    attentionHeadSize: 64,
    files: {
      encoder: {
        ...release.encoder,
        url: `${baseUrl}/onnx/encoder_model_quantized.onnx`,
      },
      decoder: {
        ...release.decoder,
        url: `${baseUrl}/onnx/decoder_model_merged_quantized.onnx`,
      },
      sentencePieces: {
        ...release.sentencePieces,
        url: `${baseUrl}/source.spm`,
      },
      vocabulary: { ...release.vocabulary, url: `${baseUrl}/vocab.json` },
    },
  }
}

function getPackCode({
  sourceLanguage,
  targetLanguage,
}: TranslationModel): string {
  return sourceLanguage === PIVOT_LANGUAGE ? targetLanguage : sourceLanguage
}

/** Groups the models that translate between one language and the pivot. */
export function createLanguagePacks(
  allModels: TranslationModel[]
): LanguagePack[] {
  return [...new Set(allModels.map(getPackCode))].map((code) => {
    const models = allModels.filter((model) => getPackCode(model) === code)
    const totalBytes = listPackFiles({ models }).reduce(
      (total, { sizeBytes }) => total + sizeBytes,
      0
    )
    const sizeMb = Math.round(totalBytes / BYTES_PER_MB)
    return { id: `${PIVOT_LANGUAGE}-${code}`, code, sizeMb, models }
  })
}

export const LANGUAGE_PACKS = createLanguagePacks(
  OPUS_RELEASES.map(createOpusModel)
)
