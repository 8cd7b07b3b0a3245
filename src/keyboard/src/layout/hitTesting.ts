import type { KeyGeometry, KeyPoint } from '../prediction/types'
import { getCenter } from '../utils/geometry'
import type { Point } from '../utils/geometry'
import type { Key, Layout, TextAction } from './types'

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
