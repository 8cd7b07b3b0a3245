import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Introduction } from '@/components/Introduction'
import { Screen } from '@/components/Screen'
import { useServices } from '@/runtime/RuntimeContext'
import type { StepProps } from '../types'
import { WaveformIllustration } from './WaveformIllustration'

export function MicrophoneStep({
  header,
  onContinue,
}: StepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common'])
  const { permissions } = useServices()
  // A refusal continues too: typing works without the microphone, and dictating explains the rest.
  const { mutate: requestMicrophone, isPending } = useMutation({
    mutationFn: () => permissions.requestPermission('microphone'),
    onSuccess: onContinue,
  })
  return (
    <Screen
      header={header}
      // App Review rejects a button that says Allow ahead of the system's prompt.
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={isPending}
          onPress={requestMicrophone}
        />
      }
    >
      <Introduction
        illustration={<WaveformIllustration />}
        title={t('microphone.title')}
        message={t('microphone.message')}
      />
    </Screen>
  )
}
