import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path } from 'react-native-svg'
import { useColors } from '@/components/colors'
import { IconTile } from '@/components/IconTile'
import { PhoneIllustration } from './PhoneIllustration'

/** A phone that turns speech into lines of text with no connection. */
export function OfflineIllustration(): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <PhoneIllustration>
        <Path
          d="M68 190h84M68 206h66"
          stroke={colors.border}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d="M68 222h38"
          stroke={colors.primary}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </PhoneIllustration>
      <View style={styles.offlineTile}>
        <IconTile icon="plane" tone="warning" size={48} />
      </View>
      <View style={styles.privacyTile}>
        <IconTile icon="lock" tone="success" size={48} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  offlineTile: {
    position: 'absolute',
    top: 30,
    left: 14,
    transform: [{ rotate: '-8deg' }],
  },
  privacyTile: {
    position: 'absolute',
    top: 150,
    right: 12,
    transform: [{ rotate: '8deg' }],
  },
})
