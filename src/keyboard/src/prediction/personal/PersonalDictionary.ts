import { normalizeWord } from '../lexicon/alphabet'
import { LearningStore } from './LearningStore'
import { PersonalIndex } from './PersonalIndex'

const PUNCTUATION = /[,./()-]/g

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
    // One native split takes a fraction of the time of a regular expression split per phrase.
    const words = phrases.join(' ').replace(PUNCTUATION, ' ').split(' ')
    for (const spelling of phrases.concat(words)) {
      if (spelling !== '')
        this.vocabulary.set(normalizeWord(spelling), spelling)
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
