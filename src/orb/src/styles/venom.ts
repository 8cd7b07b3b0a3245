import { addAlpha } from '../color'
import {
  createSmoothNode,
  formatClosedCurve,
  FULL_TURN,
  movePoint,
  ORIGIN,
  scaleLength,
} from '../geometry'
import type { CurveNode } from '../geometry'
import { createLinearPaint, createRadialPaint } from '../paint'
import { WHITE } from '../palette'
import type { Shape } from '../shapes'
import type { Frame } from './frame'
import {
  drawGlow,
  drawHalo,
  drawHighlight,
  getLightAxisPoint,
} from './lighting'

/** Odd, so that the outline is never symmetric, and few enough to resolve at 44 points. */
const SPIKE_COUNT = 11
const SPIKE_ANGLE = FULL_TURN / SPIKE_COUNT
const FLUID_COLOR = '#05050C'

interface Spike {
  angle: number
  height: number
}

function createSpikes({ level, timeSeconds }: Frame): Spike[] {
  return Array.from({ length: SPIKE_COUNT }, (_, index) => {
    const slowWave = Math.sin(2.4 * index + 0.9 * timeSeconds)
    const fastWave = Math.sin(4.1 * index + (3 + 0.23 * index) * timeSeconds)
    return {
      angle: index * SPIKE_ANGLE + 0.12 * timeSeconds,
      height: 0.16 + 0.05 * slowWave + level * (0.135 + 0.075 * fastWave),
    }
  })
}

function createPolarNode(
  angle: number,
  radius: number,
  handleLength: number
): CurveNode {
  return createSmoothNode(
    movePoint(ORIGIN, angle, radius),
    angle + FULL_TURN / 4,
    handleLength
  )
}

/** A taller spike has a sharper tip and a wider valley. */
function formatOutline(
  spikes: Spike[],
  radius: number,
  heightScale: number
): string {
  return formatClosedCurve(
    spikes.flatMap(({ angle, height }) => [
      createPolarNode(
        angle,
        radius + height * heightScale,
        radius * heightScale * (0.105 - 0.14 * height)
      ),
      createPolarNode(
        angle + SPIKE_ANGLE / 2,
        radius,
        radius * (0.15 + 0.16 * height)
      ),
    ])
  )
}

/** A glossy black ferrofluid whose spikes rise with the voice. */
export function drawVenom(frame: Frame): Shape[] {
  const { palette, level } = frame
  const radius = 0.6 - 0.05 * level
  const spikes = createSpikes(frame)
  const body: Shape = {
    path: formatOutline(spikes, radius, 1),
    fill: createRadialPaint(ORIGIN, 1.15, [
      [0.5, FLUID_COLOR],
      [1, palette.shade],
    ]),
    stroke: createLinearPaint(
      getLightAxisPoint(0.65),
      getLightAxisPoint(-0.65),
      [
        [0, palette.bright],
        [0.5, palette.base],
        [1, palette.accent],
      ]
    ),
    strokeWidth: scaleLength(0.036),
  }
  // Reflections on an inset outline make the surface look rounded and wet.
  const insetPath = formatOutline(spikes, radius - 0.055, 0.72)
  return [
    drawHalo(palette.base, 0.5 + 0.3 * level),
    body,
    {
      path: insetPath,
      fill: createRadialPaint(getLightAxisPoint(0.26), 1, [
        [0.45, addAlpha(palette.shade, 0)],
        [0.7, addAlpha(palette.shade, 0.28 + 0.12 * level)],
        [0.87, addAlpha(palette.base, 0.75 + 0.15 * level)],
        [1, addAlpha(palette.accent, 0.9)],
      ]),
    },
    {
      path: insetPath,
      fill: createRadialPaint(getLightAxisPoint(-0.3), 1, [
        [0.66, addAlpha(palette.base, 0)],
        [0.86, addAlpha(palette.bright, 0.22)],
        [1, addAlpha(WHITE, 0.55)],
      ]),
    },
    drawGlow(
      getLightAxisPoint(radius * 0.38),
      radius * 0.58,
      palette.base,
      0.3 + 0.2 * level
    ),
    drawHighlight(radius * 0.88, 0.85),
  ]
}
