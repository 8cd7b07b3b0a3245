import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { useColors } from './colors'
import type { Tone } from './colors'

interface BadgeProps {
  label: string
  tone?: Tone
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: 11,
    paddingHorizontal: 8,
    paddingVertical: 1,
  },
  label: { fontSize: 12 },
})
