import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { useColors } from './colors'
import { GAP } from './metrics'

interface NumberedStepProps {
  stepNumber: number
  instruction: string
  /** Shown below the instruction. */
  children?: ReactNode
}

export function NumberedStep({
  stepNumber,
  instruction,
  children,
}: NumberedStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <View style={[styles.number, { backgroundColor: useColors().primary }]}>
        <AppText variant="captionStrong" color="onPrimary">
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{instruction}</AppText>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  number: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 7,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 8, paddingTop: 1 },
})
