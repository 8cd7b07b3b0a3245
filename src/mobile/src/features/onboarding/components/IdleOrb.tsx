import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { OrbView } from '@/features/appearance/components/OrbView'
import { useOrbAppearance } from '@/features/appearance/useOrbAppearance'

/** The user's orb at rest, animated while its screen is in view. */
export function IdleOrb({ size }: { size: number }): ReactElement {
  const { style, colorHex } = useOrbAppearance()
  return (
    <OrbView
      style={style}
      colorHex={colorHex}
      size={size}
      isAnimated={useIsFocused()}
    />
  )
}
