import type { Distribution, TrigramModel } from './types'

export const SENTENCE_START_WORD = '<s>'
const SENTENCE_END_WORD = '</s>'

function getBigramProbability(
  model: TrigramModel,
  lastWord: number,
  word: number
): number {
  const { probabilities, backoffWeight } = model.bigrams[lastWord]
  return (
    probabilities.get(word) ?? backoffWeight * model.unigramProbabilities[word]
  )
}

export interface Ngram {
  /** Word identifiers: the context, then the predicted word. */
  words: number[]
  /** Given that the sentence goes on, which it does whenever a word is being typed. */
  probability: number
  /** The relative entropy that dropping the n-gram adds to the model. */
  importance: number
}

/** The bigrams and trigrams whose words all pass `isIncluded`, most important first. */
export function rankNgrams(
  model: TrigramModel,
  isIncluded: (word: number) => boolean
): Ngram[] {
  const sentenceStart = model.words.indexOf(SENTENCE_START_WORD)
  const sentenceEnd = model.words.indexOf(SENTENCE_END_WORD)
  const getContextProbability = (word: number): number =>
    model.unigramProbabilities[word === sentenceStart ? sentenceEnd : word]
  const ngrams: Ngram[] = []

  function addNgrams(
    context: number[],
    contextProbability: number,
    { probabilities }: Distribution,
    getLowerOrderProbability: (word: number) => number
  ): void {
    if (!context.every(isIncluded)) return
    const backoffWeight = computeBackoffWeight(
      probabilities,
      getLowerOrderProbability
    )
    const endProbability =
      probabilities.get(sentenceEnd) ??
      backoffWeight * getLowerOrderProbability(sentenceEnd)
    for (const [word, probability] of probabilities) {
      // The model's text includes transcribed speech, whose repeated words nobody types.
      if (
        !isIncluded(word) ||
        word === sentenceStart ||
        word === context.at(-1)
      )
        continue
      const fallback = backoffWeight * getLowerOrderProbability(word)
      ngrams.push({
        words: [...context, word],
        probability: probability / (1 - endProbability),
        importance:
          contextProbability *
          (probability * Math.log(probability / fallback) -
            probability +
            fallback),
      })
    }
  }

  model.bigrams.forEach((bigrams, lastWord) => {
    addNgrams(
      [lastWord],
      getContextProbability(lastWord),
      bigrams,
      (word) => model.unigramProbabilities[word]
    )
    for (const [firstWord, trigrams] of model.trigrams[lastWord]) {
      addNgrams(
        [firstWord, lastWord],
        getContextProbability(firstWord) *
          getBigramProbability(model, firstWord, lastWord),
        trigrams,
        (word) => getBigramProbability(model, lastWord, word)
      )
    }
  })
  return ngrams.sort((first, second) => second.importance - first.importance)
}

/** Rounding can leave a context with no probability at all for its unlisted words. */
const MINIMUM_REMAINDER = 1e-3

/** The weight on the lower order that makes a context's probabilities sum to one. */
export function computeBackoffWeight(
  probabilities: Map<number, number>,
  getLowerOrderProbability: (word: number) => number
): number {
  let remainder = 1
  let lowerOrderRemainder = 1
  for (const [word, probability] of probabilities) {
    remainder -= probability
    lowerOrderRemainder -= getLowerOrderProbability(word)
  }
  return Math.min(
    Math.max(remainder, MINIMUM_REMAINDER) /
      Math.max(lowerOrderRemainder, MINIMUM_REMAINDER),
    1
  )
}
