import { Children } from 'react'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Divider } from './Divider'

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
})
