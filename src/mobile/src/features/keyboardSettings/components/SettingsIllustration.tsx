import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { LIGHT_COLORS, useColors } from '@/components/colors'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { RowGroup } from '@/components/RowGroup'
import { useServices } from '@/runtime/RuntimeContext'

const IOS_SWITCH_COLOR = '#34C759'

export interface IllustratedRow {
  label: string
  icon?: IconName
  accessory: IconName | 'switch'
}

function IllustratedSwitch(): ReactElement {
  const isIos = useServices().device.platform === 'ios'
  const backgroundColor = isIos ? IOS_SWITCH_COLOR : LIGHT_COLORS.primary
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <View style={styles.thumb} />
    </View>
  )
}

/** A small picture of rows in the system's settings. */
export function SettingsIllustration({
  rows,
}: {
  rows: IllustratedRow[]
}): ReactElement {
  const colors = useColors()
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.primarySubtle }]}
    >
      <RowGroup>
        {rows.map(({ label, icon, accessory }) => (
          <View key={label} style={styles.row}>
            {icon && <Icon name={icon} size={16} color="textSecondary" />}
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
            {accessory === 'switch' ? (
              <IllustratedSwitch />
            ) : (
              <Icon name={accessory} size={16} />
            )}
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { padding: 6, borderRadius: 22 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  label: { flex: 1 },
  track: { width: 32, padding: 2, borderRadius: 10, alignItems: 'flex-end' },
  thumb: {
    width: 15,
    height: 15,
    borderRadius: 8,
    backgroundColor: LIGHT_COLORS.surface,
  },
})
