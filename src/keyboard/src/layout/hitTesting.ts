import type { KeyGeometry, KeyPoint } from '../prediction/types'
import { getCenter } from '../utils/geometry'
import type { Point } from '../utils/geometry'
import type { Key, Layout, TextAction } from './types'

/**
 * How far, in key units, a letter's touch target reaches into a neighboring function
 * key. Letters are pressed far more often, and autocorrect can repair a stray letter
 * but not a stray shift or backspace.
 */
const LETTER_REACH = { x: 0.13, y: 0.2 }

export type TextKey = Key & { action: TextAction }

export function isTextKey(key: Key): key is TextKey {
  return key.action.type === 'text'
}

export function isLetterKey(key: Key): boolean {
  return isTextKey(key) && key.action.isLetter
}

/** Every point maps to a key: rows and their outer keys extend without limit. */
export function findNearestKey({ rows }: Layout, { x, y }: Point): Key {
  const row =
    rows.find(([{ cell }]) => y < cell.y + cell.height) ?? rows[rows.length - 1]
  return row.find(({ cell }) => x < cell.x + cell.width) ?? row[row.length - 1]
}

/** Like `findNearestKey`, with the letters' enlarged touch targets. */
export function findTouchedKey(layout: Layout, point: Point): Key {
  const nearestKey = findNearestKey(layout, point)
  if (isLetterKey(nearestKey)) return nearestKey
  const { x, y } = point
  const reachX = LETTER_REACH.x * layout.pitch.x
  const neighbors = [
    { x, y: y - LETTER_REACH.y * layout.pitch.y },
    { x: x - reachX, y },
    { x: x + reachX, y },
  ].map((neighborPoint) => findNearestKey(layout, neighborPoint))
  return neighbors.find(isLetterKey) ?? nearestKey
}

export function convertToKeyUnits<Value extends Point>(
  { origin, pitch }: Layout,
  point: Value
): Value {
  return {
    ...point,
    x: (point.x - origin.x) / pitch.x,
    y: (point.y - origin.y) / pitch.y,
  }
}

/** Null for a layout without letters. */
export function getKeyGeometry(layout: Layout): KeyGeometry | null {
  const letterKeys = layout.keys.filter(isTextKey).filter(isLetterKey)
  const spaceKey = layout.keys.find(({ action }) => action.type === 'space')
  if (letterKeys.length === 0 || !spaceKey) return null
  const keyCenters: Record<string, KeyPoint> = {}
  for (const { action, cell } of letterKeys) {
    keyCenters[action.text] = convertToKeyUnits(layout, getCenter(cell))
  }
  const { x, y } = convertToKeyUnits(layout, getCenter(spaceKey.cell))
  const halfWidth = spaceKey.cell.width / layout.pitch.x / 2
  return {
    keyCenters,
    spaceBar: { left: x - halfWidth, right: x + halfWidth, y },
  }
}
