import { ALPHABET, BASE_SYMBOLS } from './lexicon/alphabet'
import type { KeyGeometry, KeyPoint } from './types'

export interface KeyMap {
  /** By symbol. An accented letter without a key of its own is on its base letter's key. */
  centers: (KeyPoint | undefined)[]
  /** Halfway between the outermost letter keys. */
  middleX: number
  spaceBar: KeyGeometry['spaceBar']
}

/** Until a layout is set, words are corrected by spelling alone. */
export const EMPTY_KEY_MAP: KeyMap = {
  centers: [],
  middleX: 0,
  spaceBar: { left: 0, right: 0, y: Infinity },
}

export function createKeyMap({ keyCenters, spaceBar }: KeyGeometry): KeyMap {
  const centers = Array.from(
    ALPHABET,
    (character, symbol) =>
      keyCenters[character] ?? keyCenters[ALPHABET[BASE_SYMBOLS[symbol]]]
  )
  const columns = Object.values(keyCenters).map(({ x }) => x)
  return {
    centers,
    middleX: (Math.min(...columns) + Math.max(...columns)) / 2,
    spaceBar,
  }
}
