import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Introduction } from '@/components/Introduction'
import { Screen } from '@/components/Screen'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { StepProps } from '../types'
import { OfflineIllustration } from './OfflineIllustration'
import { StepFooter } from './StepFooter'

export function ModelStep({ header, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'model' })
  const navigation = useAppNavigation()
  const model = useStore(
    useRuntime().modelLibrary.store,
    (state) => state.activeModel
  )
  const chooseAction = {
    label: t('choose'),
    onPress: () => navigation.navigate('Models'),
  }
  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          pendingAction={model ? null : chooseAction}
          completionMessage={t('ready', { name: model?.name })}
          onContinue={onContinue}
        />
      }
    >
      <Introduction
        illustration={<OfflineIllustration />}
        title={t('title')}
        message={t('message')}
      />
    </Screen>
  )
}
