import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import type { Action } from '@/components/types'

interface StepFooterProps {
  /** Null once the step is complete. */
  pendingAction: Action | null
  completionMessage: string
  onContinue(): void
}

export function StepFooter({
  pendingAction,
  completionMessage,
  onContinue,
}: StepFooterProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common'])
  return pendingAction ? (
    <>
      <Button {...pendingAction} />
      <Button
        variant="plain"
        size="small"
        label={t('later')}
        onPress={onContinue}
      />
    </>
  ) : (
    <>
      <Banner icon="circle-check" tone="success" message={completionMessage} />
      <Button label={t('common:continue')} onPress={onContinue} />
    </>
  )
}
