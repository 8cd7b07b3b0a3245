import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { Introduction } from '@/components/Introduction'
import { NumberedStep } from '@/components/NumberedStep'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import type { RootScreenProps } from '@/navigation/types'
import { useServices } from '@/runtime/RuntimeContext'

export function MicrophoneDeniedScreen({
  navigation,
}: RootScreenProps<'MicrophoneDenied'>): ReactElement {
  const { t } = useTranslation('dictation', { keyPrefix: 'microphoneDenied' })
  const { device, lifecycle, permissions } = useServices()
  const steps = ['open', device.platform, 'return'] as const

  const closeWhenGranted = useCallback(async () => {
    if ((await permissions.getStatus('microphone')) === 'granted')
      navigation.goBack()
  }, [navigation, permissions])
  useFocusEffect(
    useCallback(
      () => lifecycle.subscribeToForeground(closeWhenGranted),
      [closeWhenGranted, lifecycle]
    )
  )

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button label={t('openSettings')} onPress={permissions.openSettings} />
      }
    >
      <Introduction
        illustration={<IconTile icon="mic-off" size={88} />}
        title={t('title')}
        message={t('message')}
      />
      <Card>
        {steps.map((step, index) => (
          <NumberedStep
            key={step}
            stepNumber={index + 1}
            instruction={t(`steps.${step}`)}
          />
        ))}
      </Card>
    </Screen>
  )
}
