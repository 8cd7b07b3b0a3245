import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { SCREEN_PADDING } from './metrics'

interface TabHeaderProps {
  title: string
  accessory?: ReactNode
  /** `IconButton`s. */
  actions?: ReactNode
}

export function TabHeader({
  title,
  accessory,
  actions,
}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {accessory}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
  title: { flexGrow: 1, paddingVertical: 6 },
  // Aligns the last icon, not its touch target, with the screen's padding.
  actions: { flexDirection: 'row', marginRight: -10 },
})
