import * as z from 'zod/mini'
import {
  createEntryListSchema,
  entryIdSchema,
  remoteFileSchema,
} from './catalog'
import type { RemoteFile } from './catalog'

/** Every pack translates to and from this language, and other pairs go through it. */
export const PIVOT_LANGUAGE = 'en'

/** ISO 639. */
const languageCodeSchema = z.string().check(z.regex(/^[a-z]{2,3}$/))
const countSchema = z.int().check(z.positive())

export const languagePairSchema = z.object({
  sourceLanguage: languageCodeSchema,
  targetLanguage: languageCodeSchema,
})
export type LanguagePair = z.infer<typeof languagePairSchema>

/** An encoder and a merged decoder in Optimum's ONNX layout, for one direction. */
const translationModelSchema = z.extend(languagePairSchema, {
  /** Precedes every sentence, for a model that knows several directions. */
  inputPrefix: z.string(),
  attentionHeadCount: countSchema,
  attentionHeadSize: countSchema,
  files: z.object({
    encoder: remoteFileSchema,
    decoder: remoteFileSchema,
    /** The SentencePiece unigram model of the source language. */
    sentencePieces: remoteFileSchema,
    /** A JSON object from piece to token id. */
    vocabulary: remoteFileSchema,
  }),
})
export type TranslationModel = z.infer<typeof translationModelSchema>
export type TranslationFiles<File> = Record<
  keyof TranslationModel['files'],
  File
>

export const languagePackSchema = z.object({
  id: entryIdSchema,
  code: languageCodeSchema,
  sizeMb: z.number().check(z.positive()),
  models: z.array(translationModelSchema).check(z.minLength(1)),
})
export type LanguagePack = z.infer<typeof languagePackSchema>

/** The response of `GET /language-packs`. */
export const languagePackListSchema = z.object({
  packs: createEntryListSchema(languagePackSchema),
})
export type LanguagePackList = z.infer<typeof languagePackListSchema>

export function mapFiles<Result>(
  { files }: TranslationModel,
  mapFile: (file: RemoteFile) => Result
): TranslationFiles<Result> {
  return {
    encoder: mapFile(files.encoder),
    decoder: mapFile(files.decoder),
    sentencePieces: mapFile(files.sentencePieces),
    vocabulary: mapFile(files.vocabulary),
  }
}

export function mapPackFiles(
  pack: LanguagePack,
  mapFile: (file: RemoteFile, model: TranslationModel) => RemoteFile
): LanguagePack {
  const models = pack.models.map((model) => ({
    ...model,
    files: mapFiles(model, (file) => mapFile(file, model)),
  }))
  return { ...pack, models }
}

/** A file that two models share is listed once. */
export function listPackFiles({
  models,
}: Pick<LanguagePack, 'models'>): RemoteFile[] {
  const files = models.flatMap((model) => Object.values(model.files))
  return [...new Map(files.map((file) => [file.sha256, file])).values()]
}
