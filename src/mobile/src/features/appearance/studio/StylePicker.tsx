import { ORB_STYLES } from '@orbquill/contracts/appearance'
import type { Appearance } from '@orbquill/contracts/appearance'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { OrbView } from '../components/OrbView'
import { isFreeStyle } from '../getAvailableAppearance'

interface StylePickerProps {
  appearance: Appearance
  onSelect(style: Appearance['style']): void
}

export function StylePicker({
  appearance,
  onSelect,
}: StylePickerProps): ReactElement {
  const { t } = useTranslation('studio')
  const isEntitled = useIsEntitled()
  const flexBasis = useIsCompactLayout() ? '40%' : '20%'
  return (
    <View role="radiogroup" aria-label={t('style')} style={styles.picker}>
      {ORB_STYLES.map((style) => {
        const name = t(`styles.${style}`)
        const isSelected = style === appearance.style
        const isLocked = !isEntitled && !isFreeStyle(style)
        return (
          <AppPressable
            key={style}
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? t('lockedStyle', { name }) : name}
            onPress={() => onSelect(style)}
            style={[styles.option, { flexBasis }]}
          >
            <Card isSelected={isSelected} style={styles.card}>
              <OrbView
                style={style}
                colorHex={appearance.colorHex}
                size={54}
                isAnimated={false}
              />
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primary' : 'textPrimary'}
              >
                {name}
              </AppText>
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock" color="premium" size={13} />
                </View>
              )}
            </Card>
          </AppPressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1 },
  card: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
  lock: { position: 'absolute', top: 6, right: 6 },
})
