import { isAllCapitals } from '../../utils/letterCase'
import { MAXIMUM_WORD_LENGTH, normalizeWord } from '../lexicon/alphabet'
import { findEntries } from '../lexicon/findEntries'
import type { Position } from '../position'
import type { CommittedWord } from '../types'
import { REQUIRED_EVIDENCE } from './LearningStore'
import type { PersonalDictionary } from './PersonalDictionary'

/** Reverts in two fields reach `REQUIRED_EVIDENCE`. */
const REVERT_EVIDENCE = 2
/** A lexicon word rarer than this gains from being learned: 3 in a million. */
const RARE_WORD_COST = 12.7
const LEARNABLE_WORD = /^(?:\p{L}['’-]?)+$/u

/** Decides what to learn from the words committed in one field. */
export class Learner {
  private readonly revertedWords = new Set<string>()
  /** Learned from only when the next word is committed, since until then it can be reverted. */
  private lastCorrection: { word: string; position: Position } | null = null

  constructor(
    private readonly dictionary: PersonalDictionary,
    private readonly allowsLearning: boolean
  ) {}

  isReverted(normalizedWord: string): boolean {
    return this.revertedWords.has(normalizedWord)
  }

  recordWord({ word, source }: CommittedWord, position: Position): void {
    if (!this.allowsLearning) return
    if (this.lastCorrection)
      this.learnPair(this.lastCorrection.word, this.lastCorrection.position)
    this.lastCorrection = source === 'corrected' ? { word, position } : null
    if (source === 'corrected' || this.isReverted(normalizeWord(word))) return

    const [entry] = findEntries(position.lexiconSources, normalizeWord(word))
    if (!entry?.isVerified || entry.unigramCost > RARE_WORD_COST) {
      // An unknown word is picked only to keep it as typed, which is deliberate.
      this.addEvidence(
        word,
        position,
        source === 'picked' && !entry ? REQUIRED_EVIDENCE : 1
      )
    }
    this.learnPair(word, position)
  }

  recordRevertedCorrection(typedWord: string): void {
    const word = normalizeWord(typedWord)
    if (this.lastCorrection && !this.isReverted(word)) {
      this.addEvidence(typedWord, this.lastCorrection.position, REVERT_EVIDENCE)
    }
    this.lastCorrection = null
    this.revertedWords.add(word)
  }

  private addEvidence(
    typedWord: string,
    { context, lexiconSources }: Position,
    amount: number
  ): void {
    if (
      typedWord.length > MAXIMUM_WORD_LENGTH ||
      context.isInsideToken ||
      !LEARNABLE_WORD.test(typedWord)
    )
      return
    const word = normalizeWord(typedWord)
    const entries = findEntries(lexiconSources, word)
    if (entries.some(({ isOffensive }) => isOffensive)) return

    // A capital at a sentence start, or caps lock, says nothing about the word's own case.
    const knownSpelling =
      this.dictionary.getSpelling(word) ?? entries[0]?.spelling
    let spelling = typedWord
    if (isAllCapitals(typedWord)) spelling = knownSpelling ?? typedWord
    else if (context.isSentenceStart)
      spelling = knownSpelling ?? word[0] + typedWord.slice(1)
    this.dictionary.addEvidence(spelling, amount)
  }

  private learnPair(word: string, position: Position): void {
    const pair = [position.context.words[0], normalizeWord(word)] as const
    if (
      !position.context.isInsideToken &&
      pair.every((member) => this.isSuggestible(member, position))
    ) {
      this.dictionary.store.addPair(...pair)
    }
  }

  private isSuggestible(
    normalizedWord: string,
    { lexiconSources }: Position
  ): boolean {
    if (this.dictionary.getSpelling(normalizedWord) !== undefined) return true
    const [entry] = findEntries(lexiconSources, normalizedWord)
    return entry !== undefined && entry.isVerified && !entry.isOffensive
  }
}
