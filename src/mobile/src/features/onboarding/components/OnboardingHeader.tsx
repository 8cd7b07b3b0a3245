import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/components/colors'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE } from '@/components/metrics'

interface OnboardingHeaderProps {
  stepIndex: number
  stepCount: number
  onBack(): void
}

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onBack,
}: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common'])
  const colors = useColors()
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton
            icon="chevron-left"
            label={t('common:back')}
            onPress={onBack}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('progress', { step: stepIndex + 1, total: stepCount })}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === stepIndex && styles.currentDot,
              {
                backgroundColor:
                  index <= stepIndex ? colors.primary : colors.border,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
  },
  side: { width: MIN_TOUCH_SIZE },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  currentDot: { width: 24 },
})
