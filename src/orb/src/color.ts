import type { HexColor } from './shapes'

export interface HslColor {
  hueDegrees: number
  saturation: number
  lightness: number
}

function parseChannel(color: HexColor, index: number): number {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
}

function parseRgb(color: HexColor): number[] {
  return [0, 1, 2].map((index) => parseChannel(color, index))
}

function formatChannel(value: number): string {
  return Math.round(value * 255)
    .toString(16)
    .padStart(2, '0')
    .toUpperCase()
}

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` color. */
export function addAlpha(color: HexColor, opacity: number): HexColor {
  return color + formatChannel(opacity)
}

export function splitAlpha(color: HexColor): {
  opaqueColor: HexColor
  opacity: number
} {
  const opaqueColor = color.slice(0, 7)
  return {
    opaqueColor,
    opacity: color === opaqueColor ? 1 : parseChannel(color, 3),
  }
}

/** Perceived brightness from 0 to 1, with the Rec. 709 weights. */
export function getLuma(color: HexColor): number {
  const [red, green, blue] = parseRgb(color)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function convertToHsl(color: HexColor): HslColor {
  const [red, green, blue] = parseRgb(color)
  const maximum = Math.max(red, green, blue)
  const chroma = maximum - Math.min(red, green, blue)
  const lightness = maximum - chroma / 2
  if (chroma === 0) return { hueDegrees: 0, saturation: 0, lightness }

  let sector = (red - green) / chroma + 4
  if (maximum === red) sector = (green - blue) / chroma + 6
  else if (maximum === green) sector = (blue - red) / chroma + 2
  return {
    hueDegrees: (sector * 60) % 360,
    saturation: chroma / (1 - Math.abs(2 * lightness - 1)),
    lightness,
  }
}

export function convertToHex({
  hueDegrees,
  saturation,
  lightness,
}: HslColor): HexColor {
  const amplitude = saturation * Math.min(lightness, 1 - lightness)
  const channels = [0, 8, 4].map((channelOffset) => {
    const phase = (channelOffset + hueDegrees / 30 + 12) % 12
    const weight = Math.max(-1, Math.min(phase - 3, 9 - phase, 1))
    return formatChannel(lightness - amplitude * weight)
  })
  return `#${channels.join('')}`
}
