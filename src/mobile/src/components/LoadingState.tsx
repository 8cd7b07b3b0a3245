import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from './colors'

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={useColors().primary}
      style={styles.indicator}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, paddingVertical: 32 },
})
