import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from './colors'
import { RADIUS } from './metrics'

interface RowSegmentProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row's part of a `RowGroup` card, for a list that recycles single rows. */
export function RowSegment({
  isFirst,
  isLast,
  children,
}: RowSegmentProps): ReactElement {
  const colors = useColors()
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
})
