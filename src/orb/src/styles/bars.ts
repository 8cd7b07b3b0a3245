import { addAlpha } from '../color'
import { formatLine, ORIGIN, scaleLength } from '../geometry'
import { createLinearPaint } from '../paint'
import { WHITE } from '../palette'
import type { Palette } from '../palette'
import type { Shape } from '../shapes'
import type { Frame } from './frame'
import { drawGlow } from './lighting'

/** Uneven, so that a still frame reads as a waveform. */
const RELATIVE_HEIGHTS = [0.2, 0.55, 1, 0.68, 0.86, 0.46, 0.18]
/** Bars and gaps stay about 3.5 and 2 points wide at 44 points. */
const BAR_WIDTH = 0.155
const BAR_SPACING = 0.24

function drawBar(palette: Palette, x: number, halfLength: number): Shape[] {
  const path = formatLine({ x, y: -halfLength }, { x, y: halfLength })
  const top = { x, y: -halfLength - BAR_WIDTH / 2 }
  const bottom = { x, y: halfLength + BAR_WIDTH / 2 }
  const glossX = x - BAR_WIDTH * 0.17
  return [
    {
      path,
      stroke: createLinearPaint(top, bottom, [
        [0, palette.bright],
        [0.5, palette.base],
        [1, palette.accent],
      ]),
      strokeWidth: scaleLength(BAR_WIDTH),
    },
    {
      path: formatLine(
        { x: glossX, y: -halfLength - 0.015 },
        { x: glossX, y: halfLength }
      ),
      stroke: createLinearPaint(top, bottom, [
        [0, addAlpha(WHITE, 0.7)],
        [0.55, addAlpha(WHITE, 0)],
      ]),
      strokeWidth: scaleLength(BAR_WIDTH * 0.24),
    },
  ]
}

/** Seven rounded bars that grow with the voice. */
export function drawBars({ palette, level, timeSeconds }: Frame): Shape[] {
  const bars = RELATIVE_HEIGHTS.flatMap((relativeHeight, index) => {
    const slowWave = Math.sin(1.6 * timeSeconds - 0.9 * index)
    const fastWave = Math.cos((6 + 0.7 * index) * timeSeconds)
    const halfLength =
      relativeHeight *
      (0.44 + 0.04 * slowWave + level * (0.27 + 0.15 * fastWave))
    const x = (index - (RELATIVE_HEIGHTS.length - 1) / 2) * BAR_SPACING
    return drawBar(palette, x, halfLength)
  })
  return [drawGlow(ORIGIN, 1, palette.base, 0.2 + 0.2 * level), ...bars]
}
