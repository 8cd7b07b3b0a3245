import type { Frame } from '../protocol'

export interface Point {
  x: number
  y: number
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value))
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y)
}

export function getCenter(frame: Frame): Point {
  return { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 }
}

/** Zero when `point` is inside `frame`. */
export function getDistanceToFrame(point: Point, frame: Frame): number {
  return getDistance(point, {
    x: clamp(point.x, frame.x, frame.x + frame.width),
    y: clamp(point.y, frame.y, frame.y + frame.height),
  })
}

/** Returns the item whose frame is closest to `point`, if it is within `maxDistance`. */
export function findNearest<Item extends { frame: Frame }>(
  items: Item[],
  point: Point,
  maxDistance: number
): Item | null {
  let nearestItem: Item | null = null
  let nearestDistance = maxDistance
  for (const item of items) {
    const distance = getDistanceToFrame(point, item.frame)
    if (distance <= nearestDistance) {
      nearestItem = item
      nearestDistance = distance
    }
  }
  return nearestItem
}

function roundToHalfPoint(value: number): number {
  return Math.round(value * 2) / 2
}

/** The result lies on half points, which keeps edges sharp and the JSON short. */
export function insetFrame(
  frame: Frame,
  insetX: number,
  insetY: number
): Frame {
  return {
    x: roundToHalfPoint(frame.x + insetX),
    y: roundToHalfPoint(frame.y + insetY),
    width: roundToHalfPoint(Math.max(0, frame.width - 2 * insetX)),
    height: roundToHalfPoint(Math.max(0, frame.height - 2 * insetY)),
  }
}

/** A length in points, or `fill` for an equal share of the remaining length. */
export type Extent = number | 'fill'

/** Lays `extents` end to end. Without a `fill` extent they are centered. */
function distributeExtents(
  start: number,
  totalLength: number,
  extents: Extent[]
): { start: number; length: number }[] {
  const fillCount = extents.filter((extent) => extent === 'fill').length
  const remainder = extents.reduce<number>(
    (length, extent) => (extent === 'fill' ? length : length - extent),
    totalLength
  )
  let end = fillCount === 0 ? start + remainder / 2 : start
  return extents.map((extent) => {
    const length =
      extent === 'fill' ? Math.max(0, remainder) / fillCount : extent
    end += length
    return { start: end - length, length }
  })
}

export function splitColumns(frame: Frame, widths: Extent[]): Frame[] {
  return distributeExtents(frame.x, frame.width, widths).map(
    ({ start, length }) => ({ ...frame, x: start, width: length })
  )
}

export function splitRows(frame: Frame, heights: Extent[]): Frame[] {
  return distributeExtents(frame.y, frame.height, heights).map(
    ({ start, length }) => ({ ...frame, y: start, height: length })
  )
}
