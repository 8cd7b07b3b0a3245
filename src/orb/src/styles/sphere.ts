import { addAlpha } from '../color'
import {
  createSmoothNode,
  formatClosedCurve,
  FULL_TURN,
  getArcHandleLength,
  movePoint,
  ORIGIN,
  scaleLength,
} from '../geometry'
import type { CurveNode } from '../geometry'
import { createGlowPaint, createLinearPaint, createRadialPaint } from '../paint'
import { WHITE } from '../palette'
import type { HexColor, Shape } from '../shapes'
import type { Frame } from './frame'
import {
  drawGlow,
  drawHalo,
  drawHighlight,
  getLightAxisPoint,
  LIGHT_ANGLE,
} from './lighting'

/** The fewest nodes that follow three lobes without flat spots. */
const NODE_COUNT = 8
const NODE_ANGLE = FULL_TURN / NODE_COUNT

/** A circle deformed by a two-lobed and a three-lobed wave that travel in opposite directions. */
function createOutline(
  radius: number,
  amplitude: number,
  phase: number,
  rotation = 0
): CurveNode[] {
  return Array.from({ length: NODE_COUNT }, (_, index) => {
    const angle = rotation + index * NODE_ANGLE
    const twoLobePhase = 2 * angle + phase
    const threeLobePhase = 3 * angle - 1.3 * phase
    const scale =
      1 + amplitude * (Math.sin(twoLobePhase) + Math.sin(threeLobePhase))
    const slope =
      amplitude * (2 * Math.cos(twoLobePhase) + 3 * Math.cos(threeLobePhase))
    return createSmoothNode(
      movePoint(ORIGIN, angle, radius * scale),
      angle + Math.atan2(scale, slope),
      radius * Math.hypot(scale, slope) * getArcHandleLength(NODE_ANGLE)
    )
  })
}

function drawOuterLayer(
  outline: CurveNode[],
  color: HexColor,
  opacity: number
): Shape {
  return {
    path: formatClosedCurve(outline),
    fill: { type: 'solid', color: addAlpha(color, opacity) },
  }
}

/** Half of `outline`, closed by an S-curve. Shared nodes keep it inside the body without clipping. */
function drawSwirl(
  outline: CurveNode[],
  angle: number,
  radius: number,
  color: HexColor,
  opacity: number
): Shape {
  const [tailNode, ...rimNodes] = outline.slice(0, NODE_COUNT / 2 + 1)
  return {
    path: formatClosedCurve([
      { ...tailNode, controlIn: tailNode.controlOut },
      ...rimNodes,
      createSmoothNode(
        movePoint(ORIGIN, angle + FULL_TURN / 4, radius * 0.22),
        angle + 0.85,
        radius * 0.72
      ),
    ]),
    fill: createGlowPaint(
      movePoint(ORIGIN, angle + 0.35, radius * 0.5),
      radius * 1.25,
      color,
      opacity
    ),
  }
}

function drawBody(
  { palette, level, timeSeconds }: Frame,
  radius: number
): Shape[] {
  const rotation = 0.35 * timeSeconds
  const outline = createOutline(
    radius,
    0.014 + 0.026 * level,
    1.2 * timeSeconds,
    rotation
  )
  const oppositeOutline = [...outline.slice(NODE_COUNT / 2), outline[0]]
  const path = formatClosedCurve(outline)
  const litPoint = getLightAxisPoint(radius)
  const unlitPoint = getLightAxisPoint(-radius)
  const brightCenter = movePoint(
    ORIGIN,
    LIGHT_ANGLE - 0.4 + 0.6 * Math.sin(0.5 * timeSeconds),
    radius * 0.75
  )
  const accentCenter = movePoint(
    ORIGIN,
    LIGHT_ANGLE - 0.2 + 0.7 * Math.sin(0.37 * timeSeconds),
    -radius * 0.8
  )
  const swirlOpacity = 0.4 + 0.25 * level
  return [
    {
      path,
      fill: createLinearPaint(litPoint, unlitPoint, [
        [0.3, palette.base],
        [0.8, palette.shade],
      ]),
    },
    {
      path,
      fill: createGlowPaint(brightCenter, radius * 1.2, palette.bright, 1),
    },
    {
      path,
      fill: createGlowPaint(accentCenter, radius * 1.15, palette.accent, 1),
    },
    drawSwirl(outline, rotation, radius, palette.accent, swirlOpacity),
    drawSwirl(
      oppositeOutline,
      rotation + FULL_TURN / 2,
      radius,
      palette.bright,
      swirlOpacity
    ),
    {
      path,
      fill: createRadialPaint(getLightAxisPoint(radius * 0.1), radius * 1.15, [
        [0.6, addAlpha(WHITE, 0)],
        [0.82, addAlpha(WHITE, 0.08)],
        [1, addAlpha(WHITE, 0.42)],
      ]),
      stroke: createLinearPaint(litPoint, unlitPoint, [
        [0, addAlpha(WHITE, 0.75)],
        [0.5, addAlpha(WHITE, 0.15)],
        [1, addAlpha(WHITE, 0.5)],
      ]),
      strokeWidth: scaleLength(0.008),
    },
  ]
}

/** The Orbs style: a glass sphere that swells and deforms with the voice. */
export function drawSphere(frame: Frame): Shape[] {
  const { palette, level, timeSeconds } = frame
  const radius = 0.68 + 0.06 * level + 0.008 * Math.sin(1.4 * timeSeconds)
  const layerRadius = radius + 0.055 + 0.045 * level
  const layerAmplitude = 0.034 + 0.034 * level
  return [
    drawHalo(palette.base, 0.42 + 0.3 * level),
    drawOuterLayer(
      createOutline(layerRadius, layerAmplitude, 2 - 0.9 * timeSeconds),
      palette.accent,
      0.24
    ),
    drawOuterLayer(
      createOutline(layerRadius, layerAmplitude, 4.6 + 1.5 * timeSeconds),
      palette.bright,
      0.16
    ),
    ...drawBody(frame, radius),
    drawGlow(getLightAxisPoint(radius * 0.54), radius * 0.45, WHITE, 0.36),
    drawHighlight(radius, 0.66),
  ]
}
