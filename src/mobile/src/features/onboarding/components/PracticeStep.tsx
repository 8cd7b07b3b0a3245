import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Introduction } from '@/components/Introduction'
import { Screen } from '@/components/Screen'
import { TextField } from '@/components/TextField'
import { KeyboardModeCard } from '@/features/keyboardMode/components/KeyboardModeCard'
import { useServices } from '@/runtime/RuntimeContext'
import type { StepProps } from '../types'

export function PracticeStep({ header, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'practice' })
  const { platform } = useServices().device
  return (
    <Screen
      header={header}
      footer={<Button label={t('finish')} onPress={onContinue} />}
    >
      <Introduction title={t('title')} message={t('message')}>
        <KeyboardModeCard />
        <TextField
          multiline
          isLabelHidden
          label={t('field')}
          placeholder={t('placeholder')}
          hint={t(`hint.${platform}`)}
        />
      </Introduction>
    </Screen>
  )
}
