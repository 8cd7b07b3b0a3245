import type {
  TranslationFiles,
  TranslationModel,
} from '@orbquill/contracts/languagePacks'

export interface LocalTranslationModel extends TranslationModel {
  /** Absolute. */
  paths: TranslationFiles<string>
}

/** Takes one call at a time. */
export interface SentenceTranslator {
  /** The characters of `text` that the model can neither read nor write. */
  findUnknownCharacters(text: string): Promise<string[]>
  /** Null when `sentence` is too long for the model, or the model does not finish it. */
  translateSentence(sentence: string): Promise<string | null>
  release(): Promise<void>
}

export interface Translator {
  loadModel(model: LocalTranslationModel): Promise<SentenceTranslator>
}
