// SVG fragments in a coordinate system where the orb has radius 100 at the origin.
import { createPalette, drawOrb, ORB_COLORS } from '@orbquill/orb'
import { formatSvg } from './formatSvg'

const PALETTE = createPalette(ORB_COLORS[0])

/** Half the side of the view box in which a silent Orbs drawing has radius 100. */
const ORB_EXTENT = 147

/** A quill along the x axis with its nib on the right: notched vanes around a slit shaft. */
const QUILL_PATH = [
  'M -78 -14',
  'C -56 -30 -30 -38 -6 -38 L 12 -21 L 9 -37',
  'C 38 -34 62 -22 76 -7',
  'C 92 -5 106 -6 118 -14 C 128 -7 142 -2 156 0',
  'C 142 2 128 7 118 14 C 106 6 92 5 76 8',
  'C 64 21 50 28 32 31 L 37 17 L 18 32',
  'C 8 33 -4 31 -14 28 L -8 15 L -26 24',
  'C -48 16 -66 2 -78 -14 Z',
  'M -46 -11 C -8 -3 36 -2 88 0.5 C 36 4 -8 1 -46 -11 Z',
  'M 115 0 A 3.5 3.5 0 0 1 122 0 A 3.5 3.5 0 0 1 115 0 Z',
].join(' ')

/** The nib leaves the orb at the lower right, like the tail of a Q. */
function formatQuill(attributes: string): string {
  return `<path d="${QUILL_PATH}" transform="rotate(48)" fill-rule="evenodd" stroke-linejoin="round" ${attributes}/>`
}

export const ICON_BACKGROUND = `
  <radialGradient id="background" gradientUnits="userSpaceOnUse" cx="-60" cy="-110" r="330">
    <stop stop-color="#23284D"/><stop offset="1" stop-color="#0C0E18"/>
  </radialGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`

/**
 * The orb is rotated so that the quill does not cover its highlight. The nib is
 * tinted so that it shows on the light splash screen too.
 */
export const COLOR_LOGO = `
  <g transform="rotate(72)"><svg x="${-ORB_EXTENT}" y="${-ORB_EXTENT}" width="${2 * ORB_EXTENT}" height="${2 * ORB_EXTENT}">
    ${formatSvg(drawOrb({ style: 'orbs', colorHex: PALETTE.base, level: 0, timeMs: 0 }))}
  </svg></g>
  <linearGradient id="quill">
    <stop offset="0.7" stop-color="#FFFFFF"/><stop offset="0.9" stop-color="#97A0FF"/>
  </linearGradient>
  <filter id="shadow" y="-50%" height="200%">
    <feDropShadow dx="2" dy="2" stdDeviation="4" flood-color="#1B1470" flood-opacity="0.45"/>
  </filter>
  ${formatQuill('fill="url(#quill)" filter="url(#shadow)"')}`

/** For Android's themed icons, which use only the alpha channel. */
export const MONOCHROME_LOGO = `
  <mask id="gap">
    <circle r="120" fill="#FFFFFF"/>
    ${formatQuill('stroke="#000000" stroke-width="18"')}
  </mask>
  <circle r="98" fill="none" stroke="#000000" stroke-width="14" mask="url(#gap)"/>
  ${formatQuill('fill="#000000"')}`
