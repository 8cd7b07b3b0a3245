import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { AppText } from './AppText'
import { Button } from './Button'
import { useColors } from './colors'
import type { Tone } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import type { Action } from './types'

interface BannerProps {
  icon: IconName
  message: string
  tone?: Tone
  action?: Action
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`]
  const isCompact = useIsCompactLayout()
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.content}>
        {!isCompact && <Icon name={icon} color={tone} size={18} />}
        <AppText variant="caption" color={tone} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 14,
    borderRadius: 12,
  },
  content: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  message: { flex: 1, fontSize: 14 },
})
