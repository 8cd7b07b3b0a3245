import type { KeyMap } from '../keyMap'
import {
  APOSTROPHE,
  BASE_SYMBOLS,
  SYMBOL_COUNT,
  getSymbol,
  normalizeWord,
} from '../lexicon/alphabet'
import type { KeyPoint, TypedCharacter } from '../types'
import { getMismatchDegree, getSubstitutionProbabilities } from './editCosts'
import { EDIT_COSTS, SPACE_BAR_EDGE, TOUCH_MODEL } from './parameters'

const LIKELY_EXTRA_SYMBOLS = [getSymbol('e'), APOSTROPHE]
/** How many taps back a letter may be echoed from. */
const ECHO_DISTANCE = 3

/** One typed character, as evidence for each thing that the user may have meant by it. */
export interface Tap {
  symbol: number
  /** Undefined for a character that has no key. */
  point: KeyPoint | undefined
  /** By intended symbol. The likeliest costs 0. */
  costs: number[]
  /** The cost of the tap being no part of the word. */
  extraCost: number
  /** The cost of the tap being meant for the space bar. */
  spaceCost: number
}

export function interpretTap(
  { character, touch }: TypedCharacter,
  previousTaps: Tap[],
  keyMap: KeyMap
): Tap {
  const symbol = getSymbol(normalizeWord(character))
  const extraCost = getExtraCost(symbol, previousTaps)
  const isFirst = previousTaps.length === 0
  const center = keyMap.centers[symbol]
  if (!center) {
    const costs = convertToCosts(getSubstitutionProbabilities(symbol), isFirst)
    return {
      symbol,
      point: undefined,
      costs,
      extraCost,
      spaceCost: Infinity,
    }
  }

  const point = touch ?? center
  return {
    symbol,
    point,
    costs: convertToCosts(
      getSymbolProbabilities(symbol, center, point, keyMap),
      isFirst
    ),
    extraCost,
    spaceCost: getSpaceCost(point, keyMap),
  }
}

/** A narrow Gaussian for aimed touches plus a wide one for slips. Not normalized. */
function getTouchDensity(
  point: KeyPoint,
  center: KeyPoint,
  middleX: number
): number {
  const { deviationX, deviationY, inwardPull, thumbSkew, slipCost, slipScale } =
    TOUCH_MODEL
  const x =
    (point.x - center.x + inwardPull * (center.x - middleX)) / deviationX
  const y = (point.y - center.y) / deviationY
  const side = Math.sign(center.x - middleX)
  const cost = (x * x + y * y) / 2 + thumbSkew * side * x * y
  return (
    Math.exp(-cost) +
    Math.exp(-slipCost - cost / (slipScale * slipScale)) +
    Number.EPSILON
  )
}

/** The user either aimed at the intended key, or aimed at the typed key by a spelling error. */
function getSymbolProbabilities(
  typed: number,
  typedCenter: KeyPoint,
  point: KeyPoint,
  { centers, middleX }: KeyMap
): number[] {
  const probabilities = getSubstitutionProbabilities(typed).slice()
  const typedDensity = getTouchDensity(point, typedCenter, middleX)
  const accentProbability = Math.exp(-EDIT_COSTS.omittedAccent)
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
    const center = centers[symbol]
    if (!center || center === typedCenter) continue
    const baseSymbol = BASE_SYMBOLS[symbol]
    if (baseSymbol !== symbol && center === centers[baseSymbol]) {
      probabilities[symbol] =
        Math.max(probabilities[symbol], probabilities[baseSymbol]) *
        accentProbability
    } else {
      probabilities[symbol] +=
        getTouchDensity(point, center, middleX) / typedDensity
    }
  }
  return probabilities
}

function convertToCosts(
  probabilities: readonly number[],
  isFirstLetter: boolean
): number[] {
  const maximum = Math.max(...probabilities)
  const costs = probabilities.map((probability) =>
    Math.log(maximum / probability)
  )
  return isFirstLetter
    ? costs.map(
        (cost) => cost + EDIT_COSTS.wrongFirstLetter * getMismatchDegree(cost)
      )
    : costs
}

function getExtraCost(symbol: number, previousTaps: Tap[]): number {
  if (previousTaps.length === 0) return EDIT_COSTS.extraFirstLetter
  if (symbol === previousTaps[previousTaps.length - 1].symbol)
    return EDIT_COSTS.extraDouble
  const isLikely =
    LIKELY_EXTRA_SYMBOLS.includes(symbol) ||
    previousTaps.slice(-ECHO_DISTANCE).some((tap) => tap.symbol === symbol)
  return isLikely ? EDIT_COSTS.extraLikelyLetter : EDIT_COSTS.extraLetter
}

/** Free on the space bar's edge, and as costly as a slip from the middle of the row above it. */
function getSpaceCost({ x, y }: KeyPoint, { spaceBar }: KeyMap): number {
  const distance = Math.hypot(
    Math.max(spaceBar.left - x, x - spaceBar.right, 0),
    spaceBar.y - y
  )
  const { neutralDistance, costPerRow } = SPACE_BAR_EDGE
  return Math.min(
    Math.max(distance - neutralDistance, 0) * costPerRow,
    EDIT_COSTS.letterForSpace + (distance / TOUCH_MODEL.spaceDeviation) ** 2 / 2
  )
}
