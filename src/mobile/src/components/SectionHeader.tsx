import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { MIN_TOUCH_SIZE } from './metrics'
import type { Action } from './types'

interface SectionHeaderProps {
  title: string
  action?: Action
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margins absorb the height that the action's touch target adds.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -4,
    marginBottom: -12,
  },
  title: { flex: 1, paddingVertical: 8 },
})
