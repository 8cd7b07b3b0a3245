import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from './colors'
import type { Tone } from './colors'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  fraction: number
  tone?: Tone
}

export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useColors()
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
})
