import type { LocalTranslationModel } from '@/services/Translator'

type SentenceFunction = (
  sentence: string,
  model: LocalTranslationModel
) => string | null

/** By default it "translates" to upper case. It knows Latin script and ASCII punctuation only. */
export function createFakeTranslator(
  translateSentence: SentenceFunction = (sentence) => sentence.toUpperCase()
) {
  const translator = {
    sentences: [] as string[],
    /** Such as `load en-fr` and `release en-fr`, in order. */
    events: [] as string[],
    async loadModel(model: LocalTranslationModel) {
      const name = `${model.sourceLanguage}-${model.targetLanguage}`
      translator.events.push(`load ${name}`)
      return {
        findUnknownCharacters: async (text: string) =>
          text.match(/[^\p{Script=Latin}\s -~]/gu) ?? [],
        async translateSentence(sentence: string) {
          translator.sentences.push(sentence)
          return translateSentence(sentence, model)
        },
        async release() {
          translator.events.push(`release ${name}`)
        },
      }
    },
  }
  return translator
}
