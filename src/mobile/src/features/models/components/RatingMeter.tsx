import { MAX_RATING } from '@orbquill/contracts/catalog'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'

interface RatingMeterProps {
  label: string
  value: number
}

export function RatingMeter({ label, value }: RatingMeterProps): ReactElement {
  const { t } = useTranslation('models')
  const colors = useColors()
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating', { label, value, maximum: MAX_RATING })}
      style={styles.meter}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.segments}>
        {Array.from({ length: MAX_RATING }, (_, index) => {
          const backgroundColor = index < value ? colors.primary : colors.border
          return (
            <View key={index} style={[styles.segment, { backgroundColor }]} />
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, gap: 4 },
  // Wider than the labels, so that two meters are equal and wrap only with large text.
  segments: { flexDirection: 'row', gap: 3, minWidth: 112 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
})
