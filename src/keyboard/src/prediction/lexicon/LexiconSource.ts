import type { LanguageRules } from '../languageRules'
import { FollowerModel } from '../personal/FollowerModel'
import type { Respelling, WordSource } from '../wordSource'
import { findNgramCompletions, findUnigramCompletions } from './completions'
import type { Lexicon } from './lexiconFile'
import {
  SENTENCE_START,
  findNgramContext,
  getNgramCost,
  type NgramContext,
} from './ngrams'
import { LANGUAGE_MODEL } from './parameters'
import { COST_STEP } from './trie'
import {
  CASE_INDEX_BITS,
  OFFENSIVE,
  UNVERIFIED,
  getSpelling,
  hasAttribute,
} from './wordAttributes'

/** About the unigram cost of a weekday, a month or a large country. */
const COMMON_NAME_COST = 10

export interface ActiveLanguage {
  lexicon: Lexicon
  rules: LanguageRules
  /** The probability that the next word is in this language. */
  probability: number
  searchShare: number
}

/** A language's words after two given words. */
export class LexiconSource implements WordSource {
  readonly trie: Lexicon
  readonly searchShare: number
  readonly respellings: readonly Respelling[]
  readonly languageCost: number
  readonly hasCompoundNouns: boolean
  readonly context: NgramContext
  private readonly followerModel: FollowerModel

  constructor(
    readonly language: ActiveLanguage,
    secondLastNode: number,
    lastNode: number,
    followers: string[]
  ) {
    this.trie = language.lexicon
    this.searchShare = language.searchShare
    this.respellings = language.rules.respellings
    this.hasCompoundNouns = language.rules.hasCompoundNouns
    this.followerModel = new FollowerModel(this.trie, followers)
    this.languageCost = -Math.log(language.probability)
    this.context = findNgramContext(this.trie, secondLastNode, lastNode)
  }

  getCost(node: number, contextWeight = 1): number {
    const { trie } = this
    const unigramWeight =
      this.context.lastNode === SENTENCE_START
        ? LANGUAGE_MODEL.unigramWeightAtSentenceStart
        : LANGUAGE_MODEL.unigramWeight
    const unigramCost = trie.wordCosts[node] * COST_STEP
    const contextCost = getNgramCost(trie, this.context, node) - unigramCost
    const probability =
      Math.exp(-unigramCost - contextWeight * contextCost) +
      unigramWeight * Math.exp(-unigramCost) +
      this.followerModel.getProbability(node)
    const cost = this.languageCost - Math.log(probability)
    return hasAttribute(trie, node, UNVERIFIED)
      ? cost + LANGUAGE_MODEL.unverifiedCost
      : cost
  }

  getSpelling(node: number): string {
    return getSpelling(this.trie, node)
  }

  getNameRarity(node: number): number {
    const isName =
      hasAttribute(this.trie, node, CASE_INDEX_BITS) &&
      !this.language.rules.capitalizesNouns
    return isName
      ? Math.max(this.trie.wordCosts[node] * COST_STEP - COMMON_NAME_COST, 0)
      : 0
  }

  isOffensive(node: number): boolean {
    return hasAttribute(this.trie, node, OFFENSIVE)
  }

  findCompletions(node: number): number[] {
    return [
      ...this.followerModel.findCompletions(node),
      ...findNgramCompletions(this.trie, this.context.trigrams.entries, node),
      ...findNgramCompletions(this.trie, this.context.bigrams.entries, node),
      ...findUnigramCompletions(this.trie, node),
    ]
  }

  getSourceAfter(node: number): WordSource | null {
    if (hasAttribute(this.trie, node, OFFENSIVE | UNVERIFIED)) return null
    return new LexiconSource(
      { ...this.language, probability: 1 },
      this.context.lastNode,
      node,
      []
    )
  }
}
