import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { MAX_TEXT_SCALE } from '@/components/metrics'
import type { PaidFeature } from '../types'

const BENEFIT_ICONS = {
  meetings: 'users',
  translation: 'languages',
  history: 'history',
  calendar: 'calendar-search',
  premiumModels: 'cpu',
  vocabulary: 'book-a',
  designs: 'palette',
  widgets: 'layout-grid',
  places: 'map-pin',
  backup: 'archive',
} satisfies Record<Exclude<PaidFeature, 'search'>, IconName>

const BENEFITS = Object.keys(BENEFIT_ICONS) as (keyof typeof BENEFIT_ICONS)[]

/** Fits the longest word of a label beside its icon. */
const MIN_COLUMN_WIDTH = 116

/** Emphasizes `feature`. */
export function BenefitList({
  feature,
}: {
  feature?: PaidFeature
}): ReactElement {
  const { t } = useTranslation('subscription')
  const minWidth =
    MIN_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE)
  const tappedBenefit = feature === 'search' ? 'calendar' : feature
  return (
    <Card role="list" aria-label={t('included')} style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View
          key={benefit}
          role="listitem"
          style={[styles.benefit, { minWidth }]}
        >
          <Icon name={BENEFIT_ICONS[benefit]} size={17} />
          <AppText
            variant={benefit === tappedBenefit ? 'captionStrong' : 'caption'}
            color={benefit === tappedBenefit ? 'primary' : 'textPrimary'}
            style={styles.label}
          >
            {t(`benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 9 },
  benefit: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
})
