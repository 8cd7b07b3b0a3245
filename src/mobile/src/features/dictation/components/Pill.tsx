import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'

interface PillProps {
  leading: ReactNode
  label: string
}

export function Pill({ leading, label }: PillProps): ReactElement {
  const backgroundColor = useColors().primarySubtle
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {leading}
      <AppText variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 24,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
})
