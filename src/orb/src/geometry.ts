/**
 * Coordinates are emitted as integers, which are short in JSON and fast to
 * format. At this size the rounding is a quarter of a pixel on a 320-point orb
 * at 3x, so slow motion does not shimmer.
 */
export const VIEW_BOX_SIZE = 4000

export const FULL_TURN = 2 * Math.PI

/** In unit coordinates: the view box spans -1 to 1, and y points down. */
export interface Point {
  x: number
  y: number
}

export const ORIGIN: Point = { x: 0, y: 0 }

/** A point on a cubic Bézier curve, with the control points before and after it. */
export interface CurveNode {
  controlIn: Point
  anchor: Point
  controlOut: Point
}

export function scaleLength(unitLength: number): number {
  return Math.round((unitLength * VIEW_BOX_SIZE) / 2)
}

export function scaleCoordinate(unitCoordinate: number): number {
  return scaleLength(unitCoordinate + 1)
}

/** `angle` is in radians, clockwise from the positive x axis. */
export function movePoint(
  point: Point,
  angle: number,
  distance: number
): Point {
  return {
    x: point.x + Math.cos(angle) * distance,
    y: point.y + Math.sin(angle) * distance,
  }
}

export function createSmoothNode(
  anchor: Point,
  tangentAngle: number,
  handleLength: number
): CurveNode {
  return {
    controlIn: movePoint(anchor, tangentAngle, -handleLength),
    anchor,
    controlOut: movePoint(anchor, tangentAngle, handleLength),
  }
}

function formatPoint(point: Point): string {
  return `${scaleCoordinate(point.x)} ${scaleCoordinate(point.y)}`
}

export function formatLine(start: Point, end: Point): string {
  return `M ${formatPoint(start)} L ${formatPoint(end)}`
}

export function formatClosedCurve(nodes: CurveNode[]): string {
  const segments = nodes.map((node, index) => {
    const nextNode = nodes[(index + 1) % nodes.length]
    return `C ${formatPoint(node.controlOut)} ${formatPoint(nextNode.controlIn)} ${formatPoint(nextNode.anchor)}`
  })
  return `M ${formatPoint(nodes[0].anchor)} ${segments.join(' ')} Z`
}

/** The handle length with which a cubic segment follows an arc of the unit circle. */
export function getArcHandleLength(arcAngle: number): number {
  return (4 / 3) * Math.tan(arcAngle / 4)
}

export function formatEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  rotation: number
): string {
  const handleLength = getArcHandleLength(FULL_TURN / 4)
  const radii = [radiusX, radiusY, radiusX, radiusY]
  return formatClosedCurve(
    radii.map((radius, index) => {
      const angle = rotation + (index * FULL_TURN) / 4
      return createSmoothNode(
        movePoint(center, angle, radius),
        angle + FULL_TURN / 4,
        handleLength * radii[(index + 1) % 4]
      )
    })
  )
}

export function formatCircle(center: Point, radius: number): string {
  return formatEllipse(center, radius, radius, 0)
}
