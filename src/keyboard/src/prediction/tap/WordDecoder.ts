import { rankCandidates, type Candidate } from '../candidates'
import type { KeyMap } from '../keyMap'
import { ALPHABET } from '../lexicon/alphabet'
import type { Position } from '../position'
import type { TypedCharacter } from '../types'
import { getCaseCost, getCompletionCaseCost } from './caseCosts'
import { collectCompletions, collectWholeWords } from './collectCandidates'
import { getKeepCost } from './keepCost'
import { TapSearch } from './TapSearch'
import { getTapCost, interpretTap, type Tap } from './touchModel'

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
    const { position, searches, taps } = this
    const text = this.characters.map(({ character }) => character).join('')
    const rankWithCase = (
      candidates: Candidate[],
      getCost: typeof getCaseCost
    ): Candidate[] =>
      rankCandidates(
        candidates.map(({ spelling, cost }) => ({
          spelling,
          cost:
            cost + getCost(spelling, text, position.context.isSentenceStart),
        }))
      )
    const wholeWords =
      text === ''
        ? []
        : searches.flatMap((search) =>
            collectWholeWords(search, taps[taps.length - 1])
          )
    // A mistyped offensive word stays as typed, and is not turned into its innocent neighbor.
    const offensiveCosts = wholeWords
      .filter(({ isOffensive }) => isOffensive)
      .map(({ cost }) => cost)
    return {
      text,
      keepCost: Math.min(
        getLiteralTouchCost(taps) + getKeepCost(text, position),
        ...offensiveCosts
      ),
      wholeWords: rankWithCase(
        wholeWords.filter(({ isOffensive }) => !isOffensive),
        getCaseCost
      ),
      completions: rankWithCase(
        searches.flatMap(collectCompletions),
        getCompletionCaseCost
      ),
    }
  }
}

/** The cost of each touch being meant for the key that it hit. */
function getLiteralTouchCost(taps: Tap[]): number {
  let cost = 0
  let previousError = 0
  for (const tap of taps) {
    cost += getTapCost(tap, tap.symbol, previousError)
    previousError = tap.errors[tap.symbol]
  }
  return cost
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
