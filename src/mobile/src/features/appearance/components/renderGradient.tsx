import { splitAlpha } from '@orbquill/orb'
import type { GradientStop, Paint } from '@orbquill/orb'
import type { ReactElement } from 'react'
import { LinearGradient, RadialGradient, Stop } from 'react-native-svg'

function renderStop(
  { offset, color }: GradientStop,
  index: number
): ReactElement {
  // On iOS and Android, react-native-svg discards the alpha channel of stopColor.
  const { opaqueColor, opacity } = splitAlpha(color)
  return (
    <Stop
      key={index}
      offset={offset}
      stopColor={opaqueColor}
      stopOpacity={opacity}
    />
  )
}

/** Returns the child of `Defs` for `paint`, or null when it is not a gradient. */
export function renderGradient(
  paint: Paint | undefined,
  id: string
): ReactElement | null {
  switch (paint?.type) {
    case 'linear':
      return (
        <LinearGradient
          key={id}
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={paint.startX}
          y1={paint.startY}
          x2={paint.endX}
          y2={paint.endY}
        >
          {paint.stops.map(renderStop)}
        </LinearGradient>
      )
    case 'radial':
      return (
        <RadialGradient
          key={id}
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={paint.centerX}
          cy={paint.centerY}
          r={paint.radius}
        >
          {paint.stops.map(renderStop)}
        </RadialGradient>
      )
    default:
      return null
  }
}
