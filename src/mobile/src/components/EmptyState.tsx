import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import type { Tone } from './colors'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import type { Action } from './types'

interface EmptyStateProps {
  icon: IconName
  tone?: Tone
  title: string
  message: string
  action?: Action
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={68} />
      <View style={styles.texts}>
        <AppText variant="header" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 32,
  },
  texts: { gap: 6, width: '100%', maxWidth: 310 },
})
