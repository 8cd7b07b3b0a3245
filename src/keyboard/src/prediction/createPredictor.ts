import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { listSuggestions } from './candidates'
import { decodeGlidePath } from './glide/decodeGlidePath'
import { EMPTY_KEY_MAP, createKeyMap } from './keyMap'
import { LANGUAGE_RULES } from './languageRules'
import { applyTypedCase, hasCapital } from '../utils/letterCase'
import { MAXIMUM_WORD_LENGTH, normalizeWord } from './lexicon/alphabet'
import type { LoadedLanguage } from './lexicon/createLexiconSources'
import { findEntries } from './lexicon/findEntries'
import { openLexicon } from './lexicon/lexiconFile'
import { Learner } from './personal/Learner'
import { PersonalDictionary } from './personal/PersonalDictionary'
import { createPosition } from './position'
import { findCorrection } from './tap/autocorrect'
import { isSpaceLikelier } from './tap/spaceBarEdge'
import { WordDecoder } from './tap/WordDecoder'
import { CONTEXT_LENGTH } from './textContext'
import type {
  CommittedWord,
  GlideInput,
  KeyGeometry,
  Prediction,
  Predictor,
  PredictorOptions,
  ResourceReader,
  WordInput,
} from './types'

export function createPredictor(options: PredictorOptions): Predictor {
  return new LexiconPredictor(options)
}

/** The work that key presses within one word share. */
interface WordCache {
  contextText: string
  decoder: WordDecoder
}

class LexiconPredictor implements Predictor {
  private readonly readResource: ResourceReader
  private readonly dictionary: PersonalDictionary
  private learner: Learner
  private languages: LoadedLanguage[] = []
  private keyMap = EMPTY_KEY_MAP
  private wordCache: WordCache | null = null

  constructor({ readResource, learnedWordsSnapshot }: PredictorOptions) {
    this.readResource = readResource
    this.dictionary = new PersonalDictionary(learnedWordsSnapshot)
    this.learner = new Learner(this.dictionary, false)
  }

  setLanguages(codes: KeyboardLanguage[]): void {
    this.languages = codes.flatMap(
      (code) =>
        this.languages.find(({ rules }) => rules === LANGUAGE_RULES[code]) ??
        this.loadLanguage(code) ??
        []
    )
    this.wordCache = null
  }

  setGeometry(geometry: KeyGeometry): void {
    this.keyMap = createKeyMap(geometry)
    this.wordCache = null
  }

  setVocabulary(phrases: string[]): void {
    this.dictionary.setVocabulary(phrases)
    this.wordCache = null
  }

  startField({ allowsLearning }: { allowsLearning: boolean }): void {
    this.learner = new Learner(this.dictionary, allowsLearning)
    this.wordCache = null
  }

  predictWord({ textBefore, characters }: WordInput): Prediction {
    if (characters.length > MAXIMUM_WORD_LENGTH)
      return { correction: null, candidates: [] }
    const text = characters.map(({ character }) => character).join('')
    const word = normalizeWord(text)
    const decoder = this.getDecoder(textBefore, word)
    const decodedWord = decoder.decodeWord(characters)
    const { wholeWords, completions } = decodedWord
    return {
      correction: this.learner.isReverted(word)
        ? null
        : findCorrection(
            decodedWord,
            this.dictionary.getSpelling(word),
            decoder.position
          ),
      candidates: listSuggestions([...wholeWords, ...completions]).map(
        (spelling) => applyTypedCase(spelling, text)
      ),
    }
  }

  isSpaceIntended({ textBefore, characters }: WordInput): boolean {
    return isSpaceLikelier(
      characters.slice(-MAXIMUM_WORD_LENGTH),
      this.getDecoder(textBefore),
      this.keyMap
    )
  }

  decodeGlide({ textBefore, points }: GlideInput): string[] {
    const { sources } = this.getDecoder(textBefore).position
    return listSuggestions(decodeGlidePath(points, sources, this.keyMap))
  }

  isCommonWord(word: string): boolean {
    const normalizedWord = normalizeWord(word)
    const { lexiconSources } = createPosition(
      '',
      this.languages,
      this.dictionary
    )
    const spelling =
      this.dictionary.getSpelling(normalizedWord) ??
      findEntries(lexiconSources, normalizedWord).find(
        ({ isVerified }) => isVerified
      )?.spelling
    return spelling !== undefined && !hasCapital(spelling)
  }

  recordWord(committedWord: CommittedWord): void {
    this.learner.recordWord(
      committedWord,
      createPosition(committedWord.textBefore, this.languages, this.dictionary)
    )
    this.wordCache = null
  }

  recordRevertedCorrection(typedWord: string): void {
    this.learner.recordRevertedCorrection(typedWord)
  }

  isLearnedWord(word: string): boolean {
    return this.dictionary.store.getSpelling(normalizeWord(word)) !== undefined
  }

  removeLearnedWord(word: string): void {
    this.dictionary.removeLearnedWord(normalizeWord(word))
    this.wordCache = null
  }

  resetLearnedWords(): void {
    this.dictionary.resetLearnedWords()
    this.wordCache = null
  }

  takeLearnedWordsSnapshot(): string | null {
    return this.dictionary.store.takeSnapshot()
  }

  /** Null for a missing or corrupt lexicon: typing goes on without that language's predictions. */
  private loadLanguage(code: KeyboardLanguage): LoadedLanguage | null {
    const file = this.readResource(`${code}.lexicon`)
    const lexicon = file && openLexicon(file)
    return lexicon && { lexicon, rules: LANGUAGE_RULES[code] }
  }

  private getDecoder(textBefore: string, typedPrefix = ''): WordDecoder {
    const contextText = textBefore.slice(-CONTEXT_LENGTH)
    const hasIndexChanged = this.dictionary.index.indexNextBatch(typedPrefix)
    if (hasIndexChanged || this.wordCache?.contextText !== contextText) {
      const position = createPosition(
        contextText,
        this.languages,
        this.dictionary
      )
      this.wordCache = {
        contextText,
        decoder: new WordDecoder(position, this.keyMap),
      }
    }
    return this.wordCache.decoder
  }
}
