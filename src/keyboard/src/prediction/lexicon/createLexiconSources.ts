import { PHRASE_START } from '../textContext'
import { LexiconSource, type ActiveLanguage } from './LexiconSource'
import type { Lexicon } from './lexiconFile'
import { SENTENCE_START } from './ngrams'
import { COST_STEP, NO_NODE, findWord } from './trie'

export type LoadedLanguage = Pick<ActiveLanguage, 'lexicon' | 'rules'>

/** With no text to judge by, the layout's language is about twice as likely as the other. */
const SECOND_LANGUAGE_COST = 0.7
/** Rarer words, and unknown ones, say no more about the language than this. */
const MAXIMUM_EVIDENCE_COST = 16
/** The weight of a word's evidence, relative to the word after it. */
const EVIDENCE_DECAY = 0.6
/** Bilingual typists switch in the middle of a sentence, so neither language is ruled out. */
const SWITCH_PROBABILITY = 0.06

/** One source per language, each weighted by how well it explains `previousWords`. */
export function createLexiconSources(
  languages: LoadedLanguage[],
  previousWords: string[],
  followers: string[]
): LexiconSource[] {
  const contexts = languages.map(({ lexicon }, index) => {
    const nodes = previousWords.map((word) =>
      word === PHRASE_START ? SENTENCE_START : findWord(lexicon, word)
    )
    return {
      nodes,
      weight: Math.exp(
        -index * SECOND_LANGUAGE_COST - getEvidenceCost(lexicon, nodes)
      ),
    }
  })
  const totalWeight = contexts.reduce((sum, { weight }) => sum + weight, 0)
  return contexts.map(
    ({ nodes: [lastNode, secondLastNode = NO_NODE], weight }, index) => {
      const probability =
        SWITCH_PROBABILITY / languages.length +
        ((1 - SWITCH_PROBABILITY) * weight) / totalWeight
      const searchShare = (probability + 1 / languages.length) / 2
      return new LexiconSource(
        { ...languages[index], probability, searchShare },
        secondLastNode,
        lastNode,
        followers
      )
    }
  )
}

function getEvidenceCost(lexicon: Lexicon, nodes: number[]): number {
  return nodes
    .filter((node) => node !== SENTENCE_START)
    .map((node) =>
      node === NO_NODE ? Infinity : lexicon.wordCosts[node] * COST_STEP
    )
    .reduceRight(
      (sum, cost) =>
        (sum + Math.min(cost, MAXIMUM_EVIDENCE_COST)) * EVIDENCE_DECAY,
      0
    )
}
