import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import type { Appearance } from '@orbquill/contracts/appearance'

export function isFreeStyle(style: Appearance['style']): boolean {
  return style === 'orbs' || style === 'bars'
}

/** The chosen style stays stored through a lapse, so that a renewal brings it back. */
export function getAvailableAppearance(
  appearance: Appearance,
  isEntitled: boolean
): Appearance {
  return isEntitled || isFreeStyle(appearance.style)
    ? appearance
    : { ...appearance, style: DEFAULT_APPEARANCE.style }
}
