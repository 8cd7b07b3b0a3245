import { Lucide } from '@react-native-vector-icons/lucide/static'
import type { LucideIconName } from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'
import { useColors } from './colors'
import type { ColorName } from './colors'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the surrounding control carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  const colors = useColors()
  return <Lucide aria-hidden name={name} size={size} color={colors[color]} />
}
