import type { TouchPoint } from '../engine/types'
import {
  convertToKeyUnits,
  findNearestKey,
  isLetterKey,
  isTextKey,
} from '../layout/hitTesting'
import type { Key, Layout } from '../layout/types'
import type { KeyPoint } from '../prediction/types'
import { allowsSuggestions } from '../typing/fieldRules'
import type { KeysSession } from './types'

/**
 * How far, in key units, a letter's touch target extends into the cell of a function key
 * beside or below it. Letters are pressed far more often, and autocorrect can repair a
 * stray letter but not a stray shift or backspace.
 */
const LETTER_HIT_SLOP = { x: 0.28, y: 0.22 }
/** Applies within a burst, where shift and backspace are rarely intended. */
const BURST_LETTER_HIT_SLOP = { x: 0.45, y: 0.35 }
/** Shorter than the time that it takes to notice a typo or to read a suggestion. */
const BURST_INTERVAL_MS = 280
/** Taps for letters and taps for the space bar overlap this many rows around its top edge. */
const SPACE_OVERLAP = 0.35

/** Whether the touch comes right after a letter. After a space, a quick shift is deliberate. */
export function isInBurst(
  { typing, lastTapTimeMs }: KeysSession,
  point: TouchPoint
): boolean {
  return (
    point.timeMs - lastTapTimeMs < BURST_INTERVAL_MS &&
    Boolean(typing.getSuggestions().word?.text)
  )
}

function findLetterWithinSlop(
  layout: Layout,
  { x, y }: TouchPoint,
  hitSlop: KeyPoint
): Key | undefined {
  const slopX = hitSlop.x * layout.pitch.x
  return [
    { x, y },
    { x, y: y - hitSlop.y * layout.pitch.y },
    { x: x - slopX, y },
    { x: x + slopX, y },
  ]
    .map((point) => findNearestKey(layout, point))
    .find(isLetterKey)
}

/** Lets the language model choose between the space bar and the letter above it. */
function resolveSpaceOverlap(
  { typing, shift }: KeysSession,
  layout: Layout,
  point: TouchPoint
): Key | undefined {
  const overlap = SPACE_OVERLAP * layout.pitch.y
  const upperKey = findNearestKey(layout, { x: point.x, y: point.y - overlap })
  const lowerKey = findNearestKey(layout, { x: point.x, y: point.y + overlap })
  if (
    lowerKey.action.type !== 'space' ||
    !isTextKey(upperKey) ||
    !upperKey.action.isLetter
  )
    return undefined
  const isSpace = typing.isSpaceIntended({
    character: shift.apply(upperKey.action.text),
    touch: convertToKeyUnits(layout, point),
  })
  if (isSpace === null) return findNearestKey(layout, point)
  return isSpace ? lowerKey : upperKey
}

/** The key that a touch is meant for. Without autocorrect it is always the nearest one. */
export function findIntendedKey(session: KeysSession, point: TouchPoint): Key {
  const { state, preferences } = session.context
  const layout = session.layouts.getLayout()
  const nearestKey = findNearestKey(layout, point)
  const hasAutocorrect =
    state.mode === 'keys' &&
    allowsSuggestions(state.field) &&
    preferences.get().typingOptions.autocorrect
  if (!hasAutocorrect) return nearestKey
  const isUnlikelyKey =
    ['shift', 'backspace'].includes(nearestKey.action.type) &&
    isInBurst(session, point)
  const hitSlop = isUnlikelyKey ? BURST_LETTER_HIT_SLOP : LETTER_HIT_SLOP
  return (
    resolveSpaceOverlap(session, layout, point) ??
    findLetterWithinSlop(layout, point, hitSlop) ??
    nearestKey
  )
}
