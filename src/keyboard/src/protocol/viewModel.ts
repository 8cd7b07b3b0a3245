import type { Drawing, HexColor } from '@orbquill/orb'

export interface Frame {
  x: number
  y: number
  width: number
  height: number
}

/** System font, centered vertically in the element's frame. */
export interface ElementText {
  value: string
  size: number
  color: HexColor
  /** Default: regular. */
  weight?: 'regular' | 'medium' | 'semibold'
  /** Default: center. */
  align?: 'left' | 'center'
  /** Default: 1. Text that does not fit ends with an ellipsis. */
  maxLines?: number
}

export interface ElementAccessibility {
  label: string
  /** `nextKeyboard` marks the globe key, which iOS covers with a system-handled button. */
  role: 'key' | 'button' | 'text' | 'nextKeyboard'
  isSelected?: boolean
  /** Names a second action, which the host reports as `activate` with `isLongPress`. */
  longPressLabel?: string
}

/** Painted in this order: shadow, background, drawing, text. */
export interface ViewElement {
  /** Unique across layers. */
  id: string
  /** In keyboard coordinates, not relative to the layer. */
  frame: Frame
  background?: HexColor
  cornerRadius?: number
  /** The background's shape again, one point lower and without blur. */
  shadowColor?: HexColor
  /** Its view box is scaled to the largest square centered in `frame`. */
  drawing?: Drawing
  text?: ElementText
  /** Absent on decoration. */
  accessibility?: ElementAccessibility
}

export interface ViewLayer {
  id: string
  /** Elements are clipped to it. */
  frame: Frame
  elements: ViewElement[]
}

export interface ViewUpdate {
  height: number
  background: HexColor
  /**
   * The layers to paint, bottom first. The host keeps hidden layers, so that the
   * engine can show one again without sending it. The set of ids is bounded.
   */
  visibleLayerIds: string[]
  /** Each replaces the host's layer with the same id. */
  changedLayers: ViewLayer[]
}
