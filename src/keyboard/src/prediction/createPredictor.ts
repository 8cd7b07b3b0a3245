import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { listSuggestions, rankCandidates } from './candidates'
import { decodeGlidePath } from './glide/decodeGlidePath'
import { EMPTY_KEY_MAP, createKeyMap } from './keyMap'
import { LANGUAGE_RULES } from './languageRules'
import { hasCapital } from './letterCase'
import { MAXIMUM_WORD_LENGTH, normalizeWord } from './lexicon/alphabet'
import type { LoadedLanguage } from './lexicon/createLexiconSources'
import { findEntries } from './lexicon/findEntries'
import { openLexicon } from './lexicon/lexiconFile'
import { Learner } from './personal/Learner'
import { PersonalDictionary } from './personal/PersonalDictionary'
import { createPosition, type Position } from './position'
import { buildPrediction } from './tap/buildPrediction'
import { isSpaceLikelier } from './tap/spaceBarEdge'
import { WordDecoder, joinCharacters } from './tap/WordDecoder'
import { CONTEXT_LENGTH } from './textContext'
import type {
  CommittedWord,
  GlideInput,
  KeyGeometry,
  Prediction,
  Predictor,
  PredictorOptions,
  ResourceReader,
  TypedCharacter,
  WordInput,
} from './types'

export function createPredictor(options: PredictorOptions): Predictor {
  return new LexiconPredictor(options)
}

/** The work that key presses within one word share. */
interface WordCache {
  contextText: string
  position: Position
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
    // An opening quote, or the parts before a hyphen, stay as typed.
    const partStart = findLastPartStart(characters)
    const prefix = joinCharacters(characters.slice(0, partStart))
    const part = characters.slice(partStart)
    if (part.length > MAXIMUM_WORD_LENGTH)
      return { correction: null, candidates: [] }

    const text = joinCharacters(part)
    const word = normalizeWord(text)
    const wholeWord = normalizeWord(prefix + text)
    const { position, decoder } = this.getWordCache(
      textBefore.slice(-CONTEXT_LENGTH) + prefix
    )
    const isListedCompound =
      prefix !== '' &&
      (this.dictionary.getSpelling(wholeWord) !== undefined ||
        findEntries(position.lexiconSources, wholeWord).length > 0)
    const { correction, candidates } = buildPrediction(
      {
        text,
        personalSpelling: this.dictionary.getSpelling(word),
        isProtected: isListedCompound || this.learner.isReverted(wholeWord),
      },
      decoder.decodeWord(part),
      position
    )
    return {
      correction: correction && prefix + correction,
      candidates: candidates.map((candidate) => prefix + candidate),
    }
  }

  isSpaceIntended({ textBefore, characters }: WordInput): boolean {
    const { position, decoder } = this.getWordCache(textBefore)
    return isSpaceLikelier(
      characters.slice(-MAXIMUM_WORD_LENGTH),
      decoder,
      position,
      this.keyMap
    )
  }

  decodeGlide({ textBefore, points }: GlideInput): string[] {
    const { sources } = this.getWordCache(textBefore).position
    return listSuggestions(
      rankCandidates(decodeGlidePath(points, sources, this.keyMap))
    )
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
      findEntries(lexiconSources, normalizedWord)[0]?.spelling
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

  private getWordCache(textBefore: string): WordCache {
    const contextText = textBefore.slice(-CONTEXT_LENGTH)
    const hasIndexChanged = this.dictionary.index.indexNextBatch()
    if (hasIndexChanged || this.wordCache?.contextText !== contextText) {
      const position = createPosition(
        contextText,
        this.languages,
        this.dictionary
      )
      this.wordCache = {
        contextText,
        position,
        decoder: new WordDecoder(position.sources, this.keyMap),
      }
    }
    return this.wordCache
  }
}

function findLastPartStart(characters: TypedCharacter[]): number {
  const letters = characters.map(({ character }) => normalizeWord(character))
  const start = letters.lastIndexOf('-') + 1
  return letters[start] === "'" ? start + 1 : start
}
