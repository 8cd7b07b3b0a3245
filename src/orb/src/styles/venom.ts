import { addAlpha } from '../color'
import {
  createPolarNode,
  formatClosedCurve,
  formatEllipse,
  FULL_TURN,
  movePoint,
  ORIGIN,
  scaleLength,
} from '../geometry'
import {
  createGlowPaint,
  createLinearPaint,
  createRadialPaint,
  drawHalo,
} from '../paint'
import { WHITE } from '../palette'
import type { Palette } from '../palette'
import type { Paint, Shape } from '../shapes'
import type { Frame } from './frame'

/** Odd, so that the outline is never symmetric, and few enough to resolve at 44 points. */
const SPIKE_COUNT = 11
const SPIKE_ANGLE = FULL_TURN / SPIKE_COUNT
const LIGHT_ANGLE = -2.1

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
      height: 0.115 + 0.04 * slowWave + level * (0.19 + 0.075 * fastWave),
    }
  })
}

function formatOutline(spikes: Spike[], radius: number): string {
  return formatClosedCurve(
    spikes.flatMap(({ angle, height }) => [
      createPolarNode(angle, radius + height, 0.062 - 0.1 * height),
      createPolarNode(angle + SPIKE_ANGLE / 2, radius, 0.085 + 0.08 * height),
    ])
  )
}

/** A thin reflection along one flank, which makes the spike read as a cone. */
function formatReflection({ angle, height }: Spike, radius: number): string {
  const tip = movePoint(ORIGIN, angle - 0.01, radius + height - 0.045)
  const root = movePoint(ORIGIN, angle - 0.2, radius - 0.13)
  return formatClosedCurve([
    { controlIn: tip, anchor: tip, controlOut: tip },
    {
      controlIn: movePoint(ORIGIN, angle + 0.08, radius - 0.08),
      anchor: root,
      controlOut: movePoint(ORIGIN, angle - 0.14, radius),
    },
  ])
}

function createRimPaint(palette: Palette, opacity: number): Paint {
  return createLinearPaint(
    movePoint(ORIGIN, LIGHT_ANGLE, 0.65),
    movePoint(ORIGIN, LIGHT_ANGLE, -0.65),
    [
      [0, addAlpha(palette.bright, opacity)],
      [0.5, addAlpha(palette.base, opacity)],
      [1, addAlpha(palette.accent, opacity)],
    ]
  )
}

/** A glossy black ferrofluid whose spikes rise with the voice. */
export function drawVenom(frame: Frame): Shape[] {
  const { palette, level, timeSeconds } = frame
  const radius = 0.6 - 0.07 * level
  const spikes = createSpikes(frame)
  const path = formatOutline(spikes, radius)
  const center = movePoint(ORIGIN, LIGHT_ANGLE, radius * 0.5)
  return [
    drawHalo(palette.base, 0.42 + 0.3 * level),
    {
      path,
      fill: createRadialPaint(center, 0.75, [
        [0, '#2B2F45'],
        [0.5, '#0B0C16'],
        [1, '#040409'],
      ]),
      stroke: createRimPaint(palette, 1),
      strokeWidth: scaleLength(0.026),
    },
    {
      path: spikes.map((spike) => formatReflection(spike, radius)).join(' '),
      fill: createRimPaint(palette, 0.55),
    },
    {
      path: formatEllipse(ORIGIN, radius * 0.95, radius * 0.95, 0),
      fill: createGlowPaint(
        movePoint(
          ORIGIN,
          LIGHT_ANGLE + 0.6 * Math.sin(0.5 * timeSeconds),
          -radius * 0.28
        ),
        radius * 0.7,
        palette.base,
        0.5 + 0.4 * level
      ),
    },
    {
      path: formatEllipse(center, radius * 0.16, radius * 0.3, LIGHT_ANGLE),
      fill: createLinearPaint(
        movePoint(center, LIGHT_ANGLE, radius * 0.16),
        movePoint(center, LIGHT_ANGLE, -radius * 0.14),
        [
          [0, addAlpha(WHITE, 0.72)],
          [1, addAlpha(WHITE, 0)],
        ]
      ),
    },
  ]
}
