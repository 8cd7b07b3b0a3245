import type { Appearance } from '@orbquill/contracts/appearance'
import { VIEW_BOX_SIZE } from './geometry'
import { clampLevel } from './level'
import { createPalette } from './palette'
import type { Drawing, HexColor, Shape } from './shapes'
import { drawBars } from './styles/bars'
import { drawBloom } from './styles/bloom'
import type { Frame } from './styles/frame'
import { drawSphere } from './styles/sphere'
import { drawVenom } from './styles/venom'

export type OrbStyle = Appearance['style']

export interface OrbOptions {
  style: OrbStyle
  /** `#RRGGBB`. */
  colorHex: HexColor
  /** Voice level from 0 to 1. Other values are clamped. */
  level: number
  /** Milliseconds from any origin, including the Unix epoch. */
  timeMs: number
}

const STYLE_RENDERERS: Record<OrbStyle, (frame: Frame) => Shape[]> = {
  orbs: drawSphere,
  bloom: drawBloom,
  venom: drawVenom,
  bars: drawBars,
}

export function drawOrb({
  style,
  colorHex,
  level,
  timeMs,
}: OrbOptions): Drawing {
  return {
    viewBoxSize: VIEW_BOX_SIZE,
    shapes: STYLE_RENDERERS[style]({
      palette: createPalette(colorHex),
      level: clampLevel(level),
      timeSeconds: timeMs / 1000,
    }),
  }
}
