import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { Icon } from '@/components/Icon'
import { MIN_TOUCH_SIZE } from '@/components/metrics'
import { Pill } from './Pill'

interface ModelPillProps {
  /** Undefined when no model is installed. */
  modelName?: string
  onPress(): void
}

export function ModelPill({
  modelName,
  onPress,
}: ModelPillProps): ReactElement {
  const { t } = useTranslation('home')
  const label = modelName
    ? t('model.active', { name: modelName })
    : t('model.missing')
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Pill
        leading={
          <Icon name={modelName ? 'shield-check' : 'download'} size={15} />
        }
        label={label}
      />
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
})
