import type { InferenceSession } from 'onnxruntime-common'
import type {
  LocalTranslationModel,
  SentenceTranslator,
} from '@/services/Translator'
import { createTokenizer } from './createTokenizer'
import { generateTokens } from './generateTokens'
import type { OnnxBinding } from './OnnxBinding'

/** Further threads spin between the small steps of decoding, against iOS's background CPU limit. */
export const THREAD_COUNT = 1
/** The length of Marian's position table. */
const MAX_TOKEN_COUNT = 512

export interface OnnxEnvironment {
  binding: OnnxBinding
  readBytes(path: string): Promise<Uint8Array>
  readText(path: string): Promise<string>
}

/** A longer output is a repetition loop, not a translation. */
function getMaxOutputCount(sourceTokenCount: number): number {
  return Math.min(3 * sourceTokenCount + 10, MAX_TOKEN_COUNT)
}

export async function loadOnnxModel(
  { binding, readBytes, readText }: OnnxEnvironment,
  model: LocalTranslationModel
): Promise<SentenceTranslator> {
  const { paths } = model
  const createSession = (path: string): Promise<InferenceSession> =>
    binding.InferenceSession.create(path, { intraOpNumThreads: THREAD_COUNT })

  const tokenizer = createTokenizer(
    await readBytes(paths.sentencePieces),
    await readText(paths.vocabulary)
  )
  const encoder = await createSession(paths.encoder)
  const decoder = await createSession(paths.decoder).catch(async (error) => {
    await encoder.release()
    throw error
  })

  return {
    findUnknownCharacters: async (text) =>
      [...new Set(text)].filter(
        (character) => !tokenizer.isKnownCharacter(character)
      ),
    async translateSentence(sentence) {
      const sourceTokenIds = tokenizer.encodeText(model.inputPrefix + sentence)
      if (sourceTokenIds.length > MAX_TOKEN_COUNT) return null
      const tokenIds = await generateTokens(
        { ...model, ...tokenizer, binding, encoder, decoder },
        sourceTokenIds,
        getMaxOutputCount(sourceTokenIds.length)
      )
      return tokenIds && tokenizer.decodeTokens(tokenIds)
    },
    async release() {
      await Promise.all([encoder.release(), decoder.release()])
    },
  }
}
