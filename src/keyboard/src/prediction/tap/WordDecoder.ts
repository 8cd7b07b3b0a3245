import type { Candidate } from '../candidates'
import type { KeyMap } from '../keyMap'
import { ALPHABET } from '../lexicon/alphabet'
import type { TypedCharacter } from '../types'
import type { WordSource } from '../wordSource'
import { collectCompletions, collectWholeWords } from './collectCandidates'
import { TapSearch } from './TapSearch'
import { interpretTap, type Tap } from './touchModel'

export interface DecodedWord {
  /** As typed. */
  text: string
  wholeWords: Candidate[]
  completions: Candidate[]
  /** The cost of the touches if each was meant for the key that it hit. */
  touchCost: number
}

/** Decodes the word at one position, keeping its work on the characters that have not changed. */
export class WordDecoder {
  private readonly searches: TapSearch[]
  private readonly taps: Tap[] = []
  private characters: TypedCharacter[] = []

  constructor(
    sources: WordSource[],
    private readonly keyMap: KeyMap
  ) {
    this.searches = sources.map((source) => new TapSearch(source))
  }

  decodeWord(characters: TypedCharacter[]): DecodedWord {
    const { searches, taps } = this
    const unchangedCount = countCommonPrefix(characters, this.characters)
    this.characters = [...characters]
    taps.length = unchangedCount
    for (const character of characters.slice(unchangedCount)) {
      taps.push(interpretTap(character, taps[taps.length - 1], this.keyMap))
    }

    const typedWord = taps.map(({ symbol }) => ALPHABET[symbol]).join('')
    for (const search of searches)
      search.setTaps(taps, typedWord, unchangedCount)
    return {
      text: joinCharacters(characters),
      wholeWords: taps.length > 0 ? searches.flatMap(collectWholeWords) : [],
      completions: searches.flatMap(collectCompletions),
      touchCost: taps.reduce(
        (sum, { costs, symbol }) => sum + costs[symbol],
        0
      ),
    }
  }
}

export function joinCharacters(characters: TypedCharacter[]): string {
  return characters.map(({ character }) => character).join('')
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
