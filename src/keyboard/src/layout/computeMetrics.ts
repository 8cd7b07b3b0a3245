import type { Mode } from '../engine/types'
import type { OneHandedSide } from '../options/createPreferenceStore'
import type { Environment, Frame } from '../protocol'

interface KeyStyle {
  barHeight: number
  rowPitch: number
  gapX: number
  gapY: number
  cornerRadius: number
  fontSize: number
  iconSize: number
}

export interface Metrics extends KeyStyle {
  /** The whole keyboard. */
  frame: Frame
  /** The row directly above the keys. */
  barFrame: Frame
  keysFrame: Frame
  /** The space beside one-handed keys. */
  gutterFrame: Frame | null
}

const PHONE_PORTRAIT: KeyStyle = {
  barHeight: 52,
  rowPitch: 54,
  gapX: 6,
  gapY: 11,
  cornerRadius: 7,
  fontSize: 23,
  iconSize: 21,
}
const PHONE_NARROW: KeyStyle = {
  ...PHONE_PORTRAIT,
  rowPitch: 52,
  gapX: 5,
  fontSize: 21,
  iconSize: 20,
}
const PHONE_LANDSCAPE: KeyStyle = {
  ...PHONE_PORTRAIT,
  barHeight: 44,
  rowPitch: 39,
  gapY: 7,
  fontSize: 20,
  iconSize: 19,
}
const TABLET_PORTRAIT: KeyStyle = {
  barHeight: 56,
  rowPitch: 66,
  gapX: 10,
  gapY: 10,
  cornerRadius: 9,
  fontSize: 25,
  iconSize: 24,
}
const TABLET_LANDSCAPE: KeyStyle = {
  ...TABLET_PORTRAIT,
  rowPitch: 82,
  gapX: 12,
  gapY: 12,
  fontSize: 28,
  iconSize: 26,
}

const NARROW_WIDTH = 350
export const WIDE_WIDTH = 560
const EDGE_PADDING = 2
/** The number row adds less than a whole row, because all five rows share the height. */
const NUMBER_ROW_FACTOR = 0.7
/** One-handed keys stay within a thumb's reach and leave room for a 44-point button. */
const ONE_HANDED_WIDTH_FACTOR = 0.84
const ONE_HANDED_MAX_WIDTH = 380

function selectKeyStyle(
  { isTablet, isLandscape }: Environment,
  keysWidth: number
): KeyStyle {
  if (isLandscape && !isTablet) return PHONE_LANDSCAPE
  if (keysWidth < NARROW_WIDTH) return PHONE_NARROW
  // A tablet's floating, split-view and one-handed keyboards have a phone's width.
  if (!isTablet || keysWidth < WIDE_WIDTH) return PHONE_PORTRAIT
  return isLandscape ? TABLET_LANDSCAPE : TABLET_PORTRAIT
}

export function computeMetrics(
  environment: Environment,
  mode: Mode,
  hasNumberRow: boolean,
  oneHandedSide: OneHandedSide | null
): Metrics {
  const width = oneHandedSide
    ? Math.min(
        Math.round(environment.width * ONE_HANDED_WIDTH_FACTOR),
        ONE_HANDED_MAX_WIDTH
      )
    : environment.width
  const gutterWidth = environment.width - width
  const x = oneHandedSide === 'right' ? gutterWidth : 0
  const style = selectKeyStyle(environment, width)
  const barY = mode === 'emojiSearch' ? style.barHeight : 0
  const keysY = barY + style.barHeight
  // The options panel keeps its height while the number row is toggled on it.
  const rowCount =
    hasNumberRow && mode !== 'options' ? 4 + NUMBER_ROW_FACTOR : 4
  const keysHeight = Math.round(rowCount * style.rowPitch)
  return {
    ...style,
    frame: {
      x: 0,
      y: 0,
      width: environment.width,
      height: keysY + keysHeight + EDGE_PADDING,
    },
    barFrame: { x, y: barY, width, height: style.barHeight },
    keysFrame: {
      x: x + EDGE_PADDING,
      y: keysY,
      width: Math.max(1, width - 2 * EDGE_PADDING),
      height: keysHeight,
    },
    gutterFrame: oneHandedSide && {
      x: oneHandedSide === 'right' ? 0 : width,
      y: keysY,
      width: gutterWidth,
      height: keysHeight,
    },
  }
}
