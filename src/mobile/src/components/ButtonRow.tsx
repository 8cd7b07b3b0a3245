import { Children } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

/** Buttons side by side, or stacked when their labels are too long. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
})
