import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Introduction } from '@/components/Introduction'
import { Screen } from '@/components/Screen'
import { SetupSteps } from '@/features/keyboardSettings/components/SetupSteps'
import { useKeyboardSetupAction } from '@/features/keyboardSettings/hooks/useKeyboardSetupAction'
import { useServices } from '@/runtime/RuntimeContext'
import type { StepProps } from '../types'
import { StepFooter } from './StepFooter'

export function KeyboardStep({ header, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('keyboardSettings', { keyPrefix: 'setup' })
  const { platform } = useServices().device
  const setupAction = useKeyboardSetupAction()
  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          pendingAction={setupAction}
          completionMessage={t('enabled')}
          onContinue={onContinue}
        />
      }
    >
      <Introduction title={t('title')} message={t(`${platform}.privacy`)}>
        <Card>
          <SetupSteps />
        </Card>
      </Introduction>
    </Screen>
  )
}
