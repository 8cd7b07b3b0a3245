import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import type { PaidFeature } from '../types'

const BENEFIT_ICONS = {
  meetings: 'users',
  translation: 'languages',
  history: 'history',
  calendar: 'calendar-days',
  premiumModels: 'cpu',
  vocabulary: 'book-a',
  designs: 'palette',
  widgets: 'layout-grid',
  places: 'map-pin',
  backup: 'archive',
} satisfies Record<Exclude<PaidFeature, 'search'>, IconName>

const BENEFITS = Object.keys(BENEFIT_ICONS) as (keyof typeof BENEFIT_ICONS)[]

/** Emphasizes `feature`. */
export function BenefitList({
  feature,
}: {
  feature?: PaidFeature
}): ReactElement {
  const { t } = useTranslation('subscription')
  const width = useIsCompactLayout() ? '100%' : '50%'
  const tappedBenefit = feature === 'search' ? 'history' : feature
  return (
    <Card role="list" aria-label={t('included')} style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" style={[styles.benefit, { width }]}>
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
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 9,
    columnGap: 0,
    paddingRight: 4,
  },
  benefit: {
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
})
