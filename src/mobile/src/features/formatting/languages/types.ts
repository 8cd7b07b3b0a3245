import type { PhraseSet } from '../parsePhrases'

/** Decides the spacing around a command's symbol and the case of the next word. */
export type CommandKind =
  | 'sentenceEnd'
  | 'clauseEnd'
  | 'lineBreak'
  | 'opening'
  | 'closing'
  | 'connector'

/** Both patterns match the lower-case determiner and the words, as written, up to the command. */
export interface CompoundRules {
  /** Whether `words`, as written, can stand between a determiner and the command word. */
  isModifierPhrase(words: string[]): boolean
  /** A usual start of the compound: "a two week", "the application". */
  typicalPattern: RegExp
  /** A phrase that may still lack its noun: "that", "a weird". */
  incompletePattern: RegExp
  /** Phrases before the determiner that call for this noun: "during". */
  prepositions: PhraseSet
  /** Phrases before the determiner that call for another noun: "thanks for". */
  excludedPrefixes: PhraseSet
}

/** Every phrase is in lower case. Context phrases have one or two words. */
export interface Command {
  phrases: PhraseSet
  /** Includes the spaces that the language's typography adds, as in French " ?". */
  symbol: string
  kind: CommandKind
  /** The words are literal directly after one of these: "trial period". */
  literalPrefixes?: PhraseSet
  /** The words are literal directly before one of these: "period drama". */
  literalSuffixes?: PhraseSet
  /** Whether it has an everyday meaning besides the mark: "Coma despacio". */
  isCommonWord?: boolean
  /** Matches a word that modifies it at the start of a heading: "Application period". */
  headingPattern?: RegExp
  /** Present if it can end any compound noun. */
  compound?: CompoundRules
  /** Whether it is literal between two numbers: "drei Komma fünf". */
  isDecimalSeparator?: boolean
  /** Whether it is literal before a number: "Punkt acht". */
  isNumberLabel?: boolean
  isSurname?: boolean
  /** Whether it is a command only with the engine's punctuation on both sides: "Wait, dash, no". */
  requiresPause?: boolean
  /** Whether it is a command only with its opening or closing counterpart: "quote", "unquote". */
  requiresPair?: boolean
}

export interface LanguageRules {
  commands: Command[]
  /** Phrases that make a noun of any command after them: "a comma", "the word comma". */
  determiners: PhraseSet
  /** Determiners that can also end a clause: "I know that". */
  demonstratives: PhraseSet
  /** Complete phrases that look like the start of a noun phrase: "all the best". */
  clauseEndings: PhraseSet
  /** Matches a noun that acts as a determiner: "Apple's". */
  possessivePattern?: RegExp
  /** Whether `word`, as written, can stand between a determiner and its noun. */
  isAdjective(word: string): boolean
  /** Prepositions and verbs that rarely end a statement: "ends with", "use". */
  wordsBeforeObject: PhraseSet
  conjunctions: PhraseSet
  copulas: PhraseSet
  numberWords: PhraseSet
  /** Words that often open a sentence and are never names. */
  sentenceStarters: PhraseSet
  /** Words that continue a sentence after a noun, unless a subject pronoun follows them. */
  continuationWords: PhraseSet
  subjectPronouns: PhraseSet
  fillerPattern: RegExp
  /** Words that keep their comma at the start of a clause: "Well, um, yes". */
  interjections: PhraseSet
  /** Words that keep a comma before them: "I tried, um, but". */
  clauseStarters: PhraseSet
  /** Words that no comma follows: "and, um, we". */
  linkingWords: PhraseSet
  /** Present in a language that opens questions and exclamations with ¿ and ¡. */
  invertedMarks?: {
    /** Matches a clause that starts with a question word. */
    openingClausePattern: RegExp
    /** Matches a clause that only trails a question: a name, or "por favor". */
    trailingClausePattern: RegExp
  }
}
