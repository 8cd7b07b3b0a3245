import { addAlpha } from '../color'
import {
  formatClosedCurve,
  FULL_TURN,
  movePoint,
  ORIGIN,
  scaleLength,
} from '../geometry'
import { createRadialPaint } from '../paint'
import { WHITE } from '../palette'
import type { HexColor, Shape } from '../shapes'
import type { Frame } from './frame'
import { drawGlow, drawHalo } from './lighting'

/**
 * Alternate petals share a path. Neighbors still blend where they overlap, and
 * a ring needs two copies of its gradients instead of eight.
 */
const PETAL_INDEX_GROUPS = [
  [0, 2, 4, 6],
  [1, 3, 5, 7],
]
const PETAL_ANGLE = FULL_TURN / PETAL_INDEX_GROUPS.flat().length

interface Ring {
  radius: number
  rotation: number
  innerColor: HexColor
  middleColor: HexColor
  tipColor: HexColor
}

function formatPetal(
  angle: number,
  length: number,
  spreadAngle: number
): string {
  return formatClosedCurve([
    {
      controlIn: movePoint(ORIGIN, angle + 2.2 * spreadAngle, length * 0.46),
      anchor: ORIGIN,
      controlOut: movePoint(ORIGIN, angle - 2.2 * spreadAngle, length * 0.46),
    },
    {
      controlIn: movePoint(ORIGIN, angle - spreadAngle, length * 0.86),
      anchor: movePoint(ORIGIN, angle, length),
      controlOut: movePoint(ORIGIN, angle + spreadAngle, length * 0.86),
    },
  ])
}

function drawRing({ level, timeSeconds }: Frame, ring: Ring): Shape[] {
  const fill = createRadialPaint(ORIGIN, ring.radius, [
    [0.2, addAlpha(ring.innerColor, 0.9)],
    [0.6, addAlpha(ring.middleColor, 0.72)],
    [0.97, addAlpha(ring.tipColor, 0.95)],
  ])
  const stroke = createRadialPaint(ORIGIN, ring.radius, [
    [0.2, addAlpha(WHITE, 0)],
    [1, addAlpha(WHITE, 0.6)],
  ])
  const formatRingPetal = (index: number): string => {
    const ripple = Math.sin(2 * index * PETAL_ANGLE + 2.2 * timeSeconds) - 1
    const length = ring.radius * (1 + ripple * (0.012 + 0.025 * level))
    return formatPetal(
      ring.rotation + index * PETAL_ANGLE,
      length,
      0.37 + 0.09 * level
    )
  }
  return PETAL_INDEX_GROUPS.map((indexes) => ({
    path: indexes.map(formatRingPetal).join(' '),
    fill,
    stroke,
    strokeWidth: scaleLength(0.006),
  }))
}

/** Two rings of translucent petals that open with the voice. */
export function drawBloom(frame: Frame): Shape[] {
  const { palette, level, timeSeconds } = frame
  const rotation = 0.1 * timeSeconds
  return [
    drawHalo(palette.base, 0.22 + 0.2 * level),
    ...drawRing(frame, {
      radius: 0.79 + 0.19 * level,
      rotation,
      innerColor: palette.shade,
      middleColor: palette.base,
      tipColor: palette.bright,
    }),
    ...drawRing(frame, {
      radius: 0.52 + 0.2 * level,
      rotation: rotation + PETAL_ANGLE / 2 + 0.1 * Math.sin(0.6 * timeSeconds),
      innerColor: palette.accent,
      middleColor: palette.shade,
      tipColor: palette.accent,
    }),
    drawGlow(ORIGIN, 0.36 + 0.12 * level, palette.accent, 0.9),
    drawGlow(ORIGIN, 0.2 + 0.12 * level, WHITE, 1),
  ]
}
