import { convertToHex, convertToHsl, getLuma } from './color'
import type { HexColor } from './shapes'

/** The colors that Voice Studio offers. The first is the default. */
export const ORB_COLORS = [
  '#4F5BE8',
  '#A56BFF',
  '#F0569B',
  '#FF7A45',
  '#F2B824',
  '#22B889',
  '#2FB7E8',
] as const

export const WHITE = '#FFFFFF'

/** Wide enough to look iridescent, narrow enough to read as one color. */
const COMPANION_HUE_SHIFT_DEGREES = 38

/** Lime hues overpower a yellow or green base and turn olive when translucent. */
const LIME_HUE_DEGREES = { start: 52, end: 138 }

/** `#RRGGBB` colors derived from the user's color. */
export interface Palette {
  base: HexColor
  /** The brighter neighboring hue, for the lit side. */
  bright: HexColor
  /** The other neighboring hue, for the opposite side. */
  accent: HexColor
  shade: HexColor
}

function avoidLimeHue(hueDegrees: number): number {
  const { start, end } = LIME_HUE_DEGREES
  if (hueDegrees <= start || hueDegrees >= end) return hueDegrees
  return hueDegrees < (start + end) / 2 ? start : end
}

export function createPalette(colorHex: HexColor): Palette {
  if (!/^#[0-9a-f]{6}$/i.test(colorHex)) {
    throw new RangeError(`colorHex must be #RRGGBB, received ${colorHex}`)
  }
  const { hueDegrees, saturation, lightness } = convertToHsl(colorHex)
  const createCompanion = (direction: number): HexColor =>
    convertToHex({
      hueDegrees: avoidLimeHue(
        hueDegrees + direction * COMPANION_HUE_SHIFT_DEGREES
      ),
      saturation: Math.min(saturation * 1.25, 1),
      lightness: 0.5 + 0.27 * lightness,
    })
  const brightDirection =
    getLuma(createCompanion(1)) > getLuma(createCompanion(-1)) ? 1 : -1
  return {
    base: colorHex,
    bright: createCompanion(brightDirection),
    accent: createCompanion(-brightDirection),
    // Darkening without a hue shift turns orange and yellow brown.
    shade: convertToHex({
      hueDegrees:
        hueDegrees - (brightDirection * COMPANION_HUE_SHIFT_DEGREES) / 2.5,
      saturation,
      lightness: lightness * 0.84,
    }),
  }
}
