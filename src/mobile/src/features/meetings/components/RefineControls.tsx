import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import type { Refinement } from '../hooks/useRefinement'

export function RefineControls({
  fraction,
  start,
  cancel,
}: Refinement): ReactElement {
  const { t } = useTranslation('meetings')
  if (fraction === null) {
    return (
      <Button
        variant="secondary"
        icon="sparkles"
        label={t('refine.action')}
        onPress={start}
      />
    )
  }
  return (
    <>
      <ProgressBar label={t('refine.running')} fraction={fraction} />
      <Button variant="secondary" label={t('refine.cancel')} onPress={cancel} />
    </>
  )
}
