/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = string

export interface GradientStop {
  /** Position along the gradient, from 0 to 1. */
  offset: number
  color: HexColor
}

/** Gradients use view box coordinates and extend their end colors outward. */
export type Paint =
  | { type: 'solid'; color: HexColor }
  | {
      type: 'linear'
      startX: number
      startY: number
      endX: number
      endY: number
      stops: GradientStop[]
    }
  | {
      type: 'radial'
      centerX: number
      centerY: number
      radius: number
      stops: GradientStop[]
    }

export interface Shape {
  /**
   * SVG path data limited to the absolute commands M, L, C and Z. Every segment
   * names its command, and one space separates tokens: `M 0 0 L 10 0 Z`.
   */
  path: string
  /** Filled with the nonzero winding rule. */
  fill?: Paint
  /** Stroked after the fill, with round caps and joins. */
  stroke?: Paint
  strokeWidth?: number
}

/** Shapes in painting order, inside a square view box with its origin at the top left. */
export interface Drawing {
  viewBoxSize: number
  shapes: Shape[]
}
