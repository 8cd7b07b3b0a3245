import { useWindowDimensions } from 'react-native'

// Below this, a long word no longer fits between a row's icon and its switch.
const MIN_SCALED_WIDTH = 240

/** True when large text leaves little room on a line. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
