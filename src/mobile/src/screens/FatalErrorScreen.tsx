import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/components/colors'
import { ErrorState } from '@/components/ErrorState'
import { SCREEN_PADDING } from '@/components/metrics'

export function FatalErrorScreen({
  onRetry,
}: {
  onRetry(): void
}): ReactElement {
  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <ErrorState onRetry={onRetry} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SCREEN_PADDING },
})
