import type { Palette } from '../palette'

/** The input of every style. */
export interface Frame {
  palette: Palette
  /** From 0 (silent) to 1 (loud). */
  level: number
  /**
   * Can be a Unix time, so no angular speed may depend on `level`: the product
   * would jump by millions of turns between frames.
   */
  timeSeconds: number
}
