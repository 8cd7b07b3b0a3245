import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Introduction } from '@/components/Introduction'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { ReturnIllustration } from '@/features/keyboardMode/components/ReturnIllustration'
import { useTurnOnKeyboardMode } from '@/features/keyboardMode/hooks/useTurnOnKeyboardMode'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function KeyboardModeReadyScreen({
  navigation,
}: RootScreenProps<'KeyboardModeReady'>): ReactElement {
  const { t } = useTranslation(['keyboardMode', 'common'])
  const { keyboardMode, services } = useRuntime()
  const { status, failure } = useStore(keyboardMode.store)
  const turnOn = useTurnOnKeyboardMode()
  const isOn = status === 'on'

  return (
    <Screen
      header={
        <StackHeader
          leading={
            <IconButton
              icon="x"
              label={t('common:close')}
              onPress={navigation.goBack}
            />
          }
        />
      }
      footer={
        isOn ? (
          <Button
            variant="secondary"
            icon="mic-off"
            label={t('turnOff')}
            onPress={keyboardMode.turnOff}
          />
        ) : (
          <Button
            icon="mic"
            label={t('turnOn')}
            isLoading={status === 'starting'}
            onPress={turnOn}
          />
        )
      }
    >
      {isOn ? (
        <Introduction
          illustration={<ReturnIllustration />}
          title={t('ready.title')}
          message={t(`ready.${services.device.platform}`)}
        />
      ) : (
        <Introduction
          illustration={<IconTile icon="keyboard" size={88} />}
          title={t('question.title')}
          message={t('question.message')}
        />
      )}
      {failure ? (
        <Banner icon="mic-off" message={t(`failures.${failure}`)} />
      ) : (
        <Banner icon="shield-check" tone="primary" message={t('privacy')} />
      )}
    </Screen>
  )
}
