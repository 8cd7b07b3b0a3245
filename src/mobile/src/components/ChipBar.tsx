import type { PropsWithChildren, ReactElement, Ref } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SCREEN_PADDING } from './metrics'

/** A line of chips that scrolls to the screen's edges. */
export function ChipBar({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING },
})
