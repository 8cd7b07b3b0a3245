import { addAlpha } from '../color'
import { formatCircle, formatEllipse, movePoint, ORIGIN } from '../geometry'
import type { Point } from '../geometry'
import { createGlowPaint, createLinearPaint, createRadialPaint } from '../paint'
import { WHITE } from '../palette'
import type { HexColor, Shape } from '../shapes'

/** Light comes from above and slightly to the left. */
export const LIGHT_ANGLE = -2.1

const HALO_PATH = formatCircle(ORIGIN, 1)

/** A negative `distance` is on the unlit side of the origin. */
export function getLightAxisPoint(distance: number): Point {
  return movePoint(ORIGIN, LIGHT_ANGLE, distance)
}

export function drawGlow(
  center: Point,
  radius: number,
  color: HexColor,
  opacity: number
): Shape {
  return {
    path: formatCircle(center, radius),
    fill: createGlowPaint(center, radius, color, opacity),
  }
}

/** The light behind a style. It is fully transparent at the edge of the view box. */
export function drawHalo(color: HexColor, opacity: number): Shape {
  return {
    path: HALO_PATH,
    fill: createRadialPaint(ORIGIN, 1, [
      [0.45, addAlpha(color, opacity)],
      [0.72, addAlpha(color, opacity * 0.42)],
      [0.88, addAlpha(color, opacity * 0.11)],
      [1, addAlpha(color, 0)],
    ]),
  }
}

/** The specular reflection on a glossy sphere of `radius` at the origin. */
export function drawHighlight(radius: number, opacity: number): Shape {
  return {
    path: formatEllipse(
      getLightAxisPoint(radius * 0.66),
      radius * 0.19,
      radius * 0.36,
      LIGHT_ANGLE
    ),
    fill: createLinearPaint(
      getLightAxisPoint(radius * 0.85),
      getLightAxisPoint(radius * 0.5),
      [
        [0, addAlpha(WHITE, opacity)],
        [1, addAlpha(WHITE, 0)],
      ]
    ),
  }
}
