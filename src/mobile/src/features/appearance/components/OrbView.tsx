import { drawOrb } from '@orbquill/orb'
import type { HexColor, OrbStyle } from '@orbquill/orb'
import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { DrawingView } from './DrawingView'
import { useVoiceAnimation } from './useVoiceAnimation'

interface OrbViewProps {
  style: OrbStyle
  colorHex: HexColor
  /** Width and height in points. */
  size: number
  /** Returns the voice level from 0 to 1. It is polled, so that the parent does not re-render. */
  getLevel?: () => number
  /** False shows a still, silent orb. Pass false while the screen is hidden. */
  isAnimated: boolean
}

export function OrbView({
  style,
  colorHex,
  size,
  getLevel,
  isAnimated,
}: OrbViewProps): ReactElement {
  const { level, timeMs } = useVoiceAnimation(isAnimated, getLevel)
  const drawing = useMemo(
    () => drawOrb({ style, colorHex, level, timeMs }),
    [style, colorHex, level, timeMs]
  )
  return <DrawingView drawing={drawing} size={size} />
}
