import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { OrbView } from '@/features/appearance/components/OrbView'
import { useOrbAppearance } from '@/features/appearance/useOrbAppearance'
import type { PaidFeature } from '../types'

export function PaywallHeadline({
  feature,
}: {
  feature?: PaidFeature
}): ReactElement {
  const { t } = useTranslation('subscription')
  const { colorHex } = useOrbAppearance()
  const isFocused = useIsFocused()
  const topic = feature ?? 'general'
  return (
    <View style={styles.headline}>
      <OrbView
        style="bloom"
        colorHex={colorHex}
        size={104}
        isAnimated={isFocused}
      />
      <Badge label={t('name')} tone="premium" />
      <AppText role="heading" variant="heading" align="center">
        {t(`headlines.${topic}.title`)}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`headlines.${topic}.message`)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 6, paddingTop: 4 },
})
