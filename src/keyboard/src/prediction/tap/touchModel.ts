import type { KeyMap } from '../keyMap'
import {
  APOSTROPHE,
  BASE_SYMBOLS,
  BASE_SYMBOL_COUNT,
  IS_VOWEL,
  SYMBOL_COUNT,
  getSymbol,
  normalizeWord,
} from '../lexicon/alphabet'
import type { KeyPoint, TypedCharacter } from '../types'
import { EDIT_COSTS, getSubstitutionProbabilities } from './editCosts'

export const TOUCH_MODEL = {
  deviationX: 0.29,
  deviationY: 0.19,
  offsetY: 0.06,
  slipCost: 5,
  slipScale: 2.5,
  neighborDistance: 1.3,
  spaceDeviation: 0.5,
}

/** One typed character, as evidence for each thing that the user may have meant by it. */
export interface Tap {
  symbol: number
  point: KeyPoint | undefined
  /** By intended symbol. */
  costs: number[]
  /** The cost of the tap being no part of the word. */
  extraCost: number
  /** The cost of the tap being meant for the space bar. */
  spaceCost: number
}

export function interpretTap(
  { character, touch }: TypedCharacter,
  previous: Tap | undefined,
  keyMap: KeyMap
): Tap {
  const symbol = getSymbol(normalizeWord(character))
  // A character from another page has a touch, but not among the letter keys.
  const point = keyMap.centers[symbol] && (touch ?? keyMap.centers[symbol])
  return {
    symbol,
    point,
    costs: getSymbolCosts(symbol, point, keyMap),
    extraCost: getExtraCost(symbol, point, previous),
    spaceCost: point ? getSpaceCost(point, keyMap) : Infinity,
  }
}

/** A narrow Gaussian for aimed touches plus a wide one for slips. Not normalized. */
function getTouchDensity(point: KeyPoint, center: KeyPoint): number {
  const { deviationX, deviationY, offsetY, slipCost, slipScale } = TOUCH_MODEL
  const x = (point.x - center.x) / deviationX
  const y = (point.y - center.y - offsetY) / deviationY
  const cost = (x * x + y * y) / 2
  return Math.exp(-cost) + Math.exp(-slipCost - cost / (slipScale * slipScale))
}

/** The user either aimed at the intended key, or aimed at the typed key by a spelling error. */
function getSymbolCosts(
  typed: number,
  point: KeyPoint | undefined,
  { centers }: KeyMap
): number[] {
  const probabilities = getSubstitutionProbabilities(typed).slice()
  const typedCenter = centers[typed]
  if (point && typedCenter) {
    const typedDensity = getTouchDensity(point, typedCenter)
    const accentProbability = Math.exp(-EDIT_COSTS.omittedAccent)
    for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
      const center = centers[symbol]
      if (!center || center === typedCenter) continue
      if (
        symbol >= BASE_SYMBOL_COUNT &&
        center === centers[BASE_SYMBOLS[symbol]]
      ) {
        probabilities[symbol] =
          probabilities[BASE_SYMBOLS[symbol]] * accentProbability
      } else {
        probabilities[symbol] += getTouchDensity(point, center) / typedDensity
      }
    }
  }
  const maximum = Math.max(...probabilities)
  return probabilities.map((probability) => Math.log(maximum / probability))
}

function getExtraCost(
  symbol: number,
  point: KeyPoint | undefined,
  previous: Tap | undefined
): number {
  if (!previous) return EDIT_COSTS.extraFirstLetter
  if (symbol === previous.symbol) return EDIT_COSTS.extraDouble
  if (symbol === APOSTROPHE) return EDIT_COSTS.extraApostrophe
  if (IS_VOWEL[symbol]) return EDIT_COSTS.extraVowel
  const isNeighbor =
    point &&
    previous.point &&
    Math.hypot(point.x - previous.point.x, point.y - previous.point.y) <
      TOUCH_MODEL.neighborDistance
  return isNeighbor ? EDIT_COSTS.extraNeighbor : EDIT_COSTS.extraLetter
}

function getSpaceCost({ x, y }: KeyPoint, { spaceBar }: KeyMap): number {
  const distance = Math.hypot(
    Math.max(spaceBar.left - x, x - spaceBar.right, 0),
    spaceBar.y - y
  )
  return (
    EDIT_COSTS.letterForSpace + (distance / TOUCH_MODEL.spaceDeviation) ** 2 / 2
  )
}
