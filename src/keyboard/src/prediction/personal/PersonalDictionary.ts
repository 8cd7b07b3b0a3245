import { normalizeWord } from '../lexicon/alphabet'
import { LearningStore } from './LearningStore'
import { PersonalIndex } from './PersonalIndex'

const WORD_SEPARATOR = /[\s,./()-]+/

/** The user's own words: those learned from typing, and the phrases of the app's vocabulary. */
export class PersonalDictionary {
  readonly store: LearningStore
  index: PersonalIndex
  /** Each phrase and each of its words, by its normalized form. */
  private readonly vocabulary = new Map<string, string>()

  constructor(snapshot: string | null) {
    this.store = new LearningStore(snapshot)
    this.index = this.createIndex()
  }

  getSpelling(normalizedWord: string): string | undefined {
    return (
      this.store.getSpelling(normalizedWord) ??
      this.vocabulary.get(normalizedWord)
    )
  }

  setVocabulary(phrases: string[]): void {
    this.vocabulary.clear()
    for (const phrase of phrases) {
      for (const spelling of [phrase, ...phrase.split(WORD_SEPARATOR)]) {
        if (spelling !== '')
          this.vocabulary.set(normalizeWord(spelling), spelling)
      }
    }
    this.index = this.createIndex()
  }

  addEvidence(spelling: string, amount: number): void {
    const word = normalizeWord(spelling)
    const previousSpelling = this.store.getSpelling(word)
    this.store.addEvidence(spelling, amount)
    if (this.store.getSpelling(word) !== previousSpelling)
      this.index.addSpelling(spelling)
  }

  removeLearnedWord(normalizedWord: string): void {
    this.store.removeWord(normalizedWord)
    this.index = this.createIndex()
  }

  resetLearnedWords(): void {
    this.store.removeAll()
    this.index = this.createIndex()
  }

  private createIndex(): PersonalIndex {
    return new PersonalIndex([...this.vocabulary, ...this.store.getWords()])
  }
}
