import { ORB_COLORS } from '@orbquill/orb'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { useColors } from '@/components/colors'
import { MIN_TOUCH_SIZE } from '@/components/metrics'

interface ColorSwatchesProps {
  value: string
  onChange(colorHex: string): void
}

export function ColorSwatches({
  value,
  onChange,
}: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation('studio')
  const colors = useColors()
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.swatches}>
      {ORB_COLORS.map((colorHex) => (
        <AppPressable
          key={colorHex}
          role="radio"
          aria-checked={colorHex === value}
          aria-label={t(`colors.${colorHex}`)}
          onPress={() => onChange(colorHex)}
          style={[
            styles.ring,
            colorHex === value && { borderColor: colors.textPrimary },
          ]}
        >
          <View style={[styles.swatch, { backgroundColor: colorHex }]} />
        </AppPressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // At 320 points the touch targets overflow into the screen's padding, evenly on both sides.
  swatches: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    minWidth: ORB_COLORS.length * MIN_TOUCH_SIZE,
  },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  swatch: { flex: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
})
