import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import type { Tone } from './colors'
import { Icon } from './Icon'
import { MIN_TOUCH_SIZE } from './metrics'

interface CheckLabelProps {
  label: string
  tone?: Tone
}

/** Replaces a small button whose action is done. */
export function CheckLabel({
  label,
  tone = 'primary',
}: CheckLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name="circle-check" color={tone} size={18} />
      <AppText variant="bodyStrong" color={tone}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
})
