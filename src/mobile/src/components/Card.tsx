import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ViewProps } from 'react-native'
import { useColors } from './colors'
import { GAP, RADIUS } from './metrics'

interface CardProps extends ViewProps {
  isSelected?: boolean
}

export function Card({
  isSelected,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors()
  const borderColor = isSelected ? colors.primary : colors.border
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
      {...viewProps}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, padding: 16, gap: GAP },
})
