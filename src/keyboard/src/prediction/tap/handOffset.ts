import type { KeyMap } from '../keyMap'
import { getSymbol } from '../lexicon/alphabet'
import type { KeyPoint } from '../types'
import { HAND_OFFSET, TOUCH_MODEL } from './parameters'
import type { Tap } from './touchModel'

/** The weight of a zero offset, in touches. */
const PRIOR_TOUCH_COUNT = 5
/** In key units. A more distant key was not missed: the user aimed at the typed one. */
const MAXIMUM_ERROR = { x: 1.3, y: 0.95 }

/**
 * A hand tends to keep its offset from the keys during a word, so this cost is negative when
 * reading `taps` as `spelling` gives them errors in one direction.
 */
export function getHandOffsetCost(
  taps: Tap[],
  spelling: string,
  { centers }: KeyMap
): number {
  const letters =
    spelling.length === taps.length ? spelling.toLowerCase() : null
  let sumX = 0
  let sumY = 0
  let previousErrorX = 0
  let previousErrorY = 0
  let covariance = 0
  for (let index = 0; index < taps.length; index++) {
    const { symbol, point } = taps[index]
    const typedCenter = centers[symbol]
    if (!point || !typedCenter) continue
    const intendedCenter = letters && centers[getSymbol(letters[index])]
    const center =
      intendedCenter && isWithinReach(point, intendedCenter)
        ? intendedCenter
        : typedCenter
    const errorX = (point.x - center.x) / TOUCH_MODEL.deviationX
    const errorY = (point.y - center.y) / TOUCH_MODEL.deviationY
    sumX += errorX
    sumY += errorY
    covariance += errorX * previousErrorX + errorY * previousErrorY
    previousErrorX = errorX
    previousErrorY = errorY
  }
  const squaredOffset =
    (sumX * sumX + sumY * sumY) / (taps.length + PRIOR_TOUCH_COUNT)
  return (
    -HAND_OFFSET.wordWeight * squaredOffset -
    HAND_OFFSET.consecutiveWeight * covariance
  )
}

function isWithinReach(point: KeyPoint, center: KeyPoint): boolean {
  return (
    Math.abs(point.x - center.x) < MAXIMUM_ERROR.x &&
    Math.abs(point.y - center.y) < MAXIMUM_ERROR.y
  )
}
