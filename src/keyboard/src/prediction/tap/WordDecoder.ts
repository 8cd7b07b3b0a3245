import { hasCapital } from '../../utils/letterCase'
import { rankCandidates, type Candidate } from '../candidates'
import type { KeyMap } from '../keyMap'
import { ALPHABET, normalizeWord } from '../lexicon/alphabet'
import type { Position } from '../position'
import type { TypedCharacter } from '../types'
import { getCaseCost, getCompletionCaseCost } from './caseCosts'
import {
  collectCompletions,
  collectHomophones,
  collectWholeWords,
} from './collectCandidates'
import { getHandOffsetCost } from './handOffset'
import { getKeepCost } from './keepCost'
import { CASE_COSTS } from './parameters'
import { TapSearch } from './TapSearch'
import { interpretTap, type Tap } from './touchModel'

export interface DecodedWord {
  /** As typed. */
  text: string
  /** The cost of `text` being what the user meant, comparable with the candidates' costs. */
  keepCost: number
  /** Best first. */
  wholeWords: Candidate[]
  completions: Candidate[]
}

/** Decodes the word at one position, keeping its work on the characters that have not changed. */
export class WordDecoder {
  private readonly searches: TapSearch[]
  private readonly taps: Tap[] = []
  private characters: TypedCharacter[] = []
  private decodedWord: DecodedWord | null = null

  constructor(
    readonly position: Position,
    private readonly keyMap: KeyMap
  ) {
    this.searches = position.sources.map((source) => new TapSearch(source))
  }

  decodeWord(characters: TypedCharacter[]): DecodedWord {
    const unchangedCount = countCommonPrefix(characters, this.characters)
    if (unchangedCount < Math.max(characters.length, this.characters.length)) {
      this.replaceCharacters(characters, unchangedCount)
    }
    return (this.decodedWord ??= this.collectResults())
  }

  private replaceCharacters(
    characters: TypedCharacter[],
    unchangedCount: number
  ): void {
    const { taps } = this
    taps.length = unchangedCount
    for (const character of characters.slice(unchangedCount))
      taps.push(interpretTap(character, taps, this.keyMap))
    const typedWord = taps.map(({ symbol }) => ALPHABET[symbol]).join('')
    for (const search of this.searches)
      search.setTaps(taps, typedWord, unchangedCount)
    this.characters = [...characters]
    this.decodedWord = null
  }

  private collectResults(): DecodedWord {
    const { position, searches, taps, keyMap } = this
    const text = this.characters.map(({ character }) => character).join('')
    const touchCost =
      getLiteralTouchCost(taps) + getHandOffsetCost(taps, text, keyMap)
    const readings =
      text === ''
        ? []
        : searches.flatMap((search) =>
            collectWholeWords(search, taps[taps.length - 1])
          )
    const wholeWords = position.lexiconSources.flatMap((source) =>
      collectHomophones(source, normalizeWord(text), touchCost)
    )
    const nameRarityWeight = hasCapital(text) ? CASE_COSTS.nameRarityWeight : 0
    let keepCost = touchCost + getKeepCost(text, position)
    for (const { spelling, cost, isOffensive, nameRarity } of readings) {
      const readingCost = cost + getHandOffsetCost(taps, spelling, keyMap)
      // A mistyped offensive word stays as typed, and is not corrected to a similar word.
      if (isOffensive) keepCost = Math.min(keepCost, readingCost)
      else
        wholeWords.push({
          spelling,
          cost: readingCost + nameRarityWeight * nameRarity,
        })
    }
    return {
      text,
      keepCost,
      wholeWords: this.rankWithCase(wholeWords, text, getCaseCost),
      completions: this.rankWithCase(
        searches.flatMap(collectCompletions),
        text,
        getCompletionCaseCost
      ),
    }
  }

  private rankWithCase(
    candidates: Candidate[],
    typedText: string,
    getCost: typeof getCaseCost
  ): Candidate[] {
    const { isSentenceStart } = this.position.context
    return rankCandidates(
      candidates.map(({ spelling, cost }) => ({
        spelling,
        cost: cost + getCost(spelling, typedText, isSentenceStart),
      }))
    )
  }
}

/** The cost of each touch being meant for the key that it hit. */
function getLiteralTouchCost(taps: Tap[]): number {
  return taps.reduce((sum, { costs, symbol }) => sum + costs[symbol], 0)
}

function countCommonPrefix(
  first: TypedCharacter[],
  second: TypedCharacter[]
): number {
  const index = first.findIndex(
    ({ character, touch }, index) =>
      character !== second[index]?.character ||
      touch?.x !== second[index].touch?.x ||
      touch?.y !== second[index].touch?.y
  )
  return index < 0 ? first.length : index
}
