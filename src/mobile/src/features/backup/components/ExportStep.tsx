import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { FormTextField } from '@/components/FormTextField'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { BackupTask } from '../hooks/useBackupTask'
import { useLocalCounts } from '../hooks/useLocalCounts'
import { usePasswordVisibility } from '../hooks/usePasswordVisibility'
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../passwordSchema'
import { ContentsCard } from './ContentsCard'
import { StepLayout } from './StepLayout'

interface ExportStepProps {
  tabs: ReactElement
  task: BackupTask
}

export function ExportStep({ tabs, task }: ExportStepProps): ReactElement {
  const { t } = useTranslation('backup')
  const { backups, toasts } = useRuntime()
  const { data: counts } = useLocalCounts()
  const { inputProps, toggleButton } = usePasswordVisibility()
  const form = useForm({
    defaultValues: { password: '', confirmation: '' },
    resolver: zodResolver(newPasswordSchema, {
      error: ({ path }) =>
        path?.[0] === 'confirmation'
          ? t('password.mismatch')
          : t('password.tooShort', { min: MIN_PASSWORD_LENGTH }),
    }),
  })
  const submitPassword = form.handleSubmit(({ password }) =>
    task.runStep(async (reportProgress) => {
      await backups.exportBackup(password, reportProgress)
      form.reset()
      toasts.showToast({ message: t('export.done') })
    })
  )

  return (
    <StepLayout
      task={task}
      action={{ label: t('export.action'), onPress: submitPassword }}
    >
      {tabs}
      <Banner icon="key-round" message={t('password.warning')} />
      <FormTextField
        {...inputProps}
        form={form}
        name="password"
        label={t('password.label')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        control={toggleButton}
        autoComplete="new-password"
        readOnly={task.isRunning}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormTextField
        {...inputProps}
        form={form}
        name="confirmation"
        label={t('password.confirmation')}
        autoComplete="new-password"
        readOnly={task.isRunning}
        enterKeyHint="done"
        onSubmitEditing={() => submitPassword()}
      />
      {counts && (
        <ContentsCard
          title={t('export.contents')}
          counts={counts.recordCounts}
        />
      )}
      {counts && counts.unfinishedCount > 0 && (
        <Banner
          icon="mic-off"
          tone="primary"
          message={t('export.unfinished', { count: counts.unfinishedCount })}
        />
      )}
    </StepLayout>
  )
}
