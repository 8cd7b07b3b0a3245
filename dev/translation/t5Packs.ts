import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { TranslationFiles } from '@orbquill/contracts/languagePacks'
import { createLanguagePacks } from '../../src/backend/src/catalog/languagePacks'
import { HEAD_COUNT, HEAD_SIZE } from './conversion/t5Layers'

export const T5_URL = 'https://huggingface.co/google-t5/t5-small/resolve/main'

/** The output of `convertT5` for `T5_URL`. Constant, so that listing the packs needs no download. */
const T5_FILES: TranslationFiles<RemoteFile> = {
  encoder: {
    url: T5_URL,
    sha256: '8fd58ff50cb861267bd557d3558f46e1a37ea2db0d40bfb064d0c13d7f5f3b00',
    sizeBytes: 35_612_634,
  },
  decoder: {
    url: T5_URL,
    sha256: '7dbb1826e96fafee788f9c89e5edfc62dfebe68f81d318e8e5312adde02c18e2',
    sizeBytes: 41_981_720,
  },
  sentencePieces: {
    url: `${T5_URL}/spiece.model`,
    sha256: 'd60acb128cf7b7f2536e8f38a5b18a05535c9e14c7a355904270e15b0945ea86',
    sizeBytes: 791_656,
  },
  vocabulary: {
    url: T5_URL,
    sha256: 'a21c2efe59585ac5642341c8622ad160c63430ca966acaa08913c58e3eef0002',
    sizeBytes: 544_391,
  },
}

/** t5-small translates only from English, and knows no Spanish. */
export const T5_PACKS = createLanguagePacks(
  Object.entries({ fr: 'French', de: 'German' }).map(
    ([targetLanguage, name]) => ({
      sourceLanguage: 'en',
      targetLanguage,
      inputPrefix: `translate English to ${name}: `,
      attentionHeadCount: HEAD_COUNT,
      attentionHeadSize: HEAD_SIZE,
      files: T5_FILES,
    })
  )
)
