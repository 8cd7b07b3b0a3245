import { addAlpha } from './color'
import { scaleCoordinate, scaleLength } from './geometry'
import type { Point } from './geometry'
import type { GradientStop, HexColor, Paint } from './shapes'

type StopTuple = [offset: number, color: HexColor]

function createStops(stops: StopTuple[]): GradientStop[] {
  return stops.map(([offset, color]) => ({ offset, color }))
}

export function createLinearPaint(
  start: Point,
  end: Point,
  stops: StopTuple[]
): Paint {
  return {
    type: 'linear',
    startX: scaleCoordinate(start.x),
    startY: scaleCoordinate(start.y),
    endX: scaleCoordinate(end.x),
    endY: scaleCoordinate(end.y),
    stops: createStops(stops),
  }
}

export function createRadialPaint(
  center: Point,
  radius: number,
  stops: StopTuple[]
): Paint {
  return {
    type: 'radial',
    centerX: scaleCoordinate(center.x),
    centerY: scaleCoordinate(center.y),
    radius: scaleLength(radius),
    stops: createStops(stops),
  }
}

/** Fades out along a bell curve, because a linear fade ends in a visible ring. */
export function createGlowPaint(
  center: Point,
  radius: number,
  color: HexColor,
  opacity: number
): Paint {
  return createRadialPaint(center, radius, [
    [0, addAlpha(color, opacity)],
    [0.22, addAlpha(color, opacity * 0.86)],
    [0.62, addAlpha(color, opacity * 0.28)],
    [0.82, addAlpha(color, opacity * 0.07)],
    [1, addAlpha(color, 0)],
  ])
}
