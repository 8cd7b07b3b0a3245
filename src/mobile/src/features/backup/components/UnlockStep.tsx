import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { TextField } from '@/components/TextField'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { BackupContents } from '../backupSchema'
import type { BackupFile } from '../file/readBackupFile'
import type { BackupTask } from '../hooks/useBackupTask'
import { usePasswordVisibility } from '../hooks/usePasswordVisibility'
import { StepLayout } from './StepLayout'

interface UnlockStepProps {
  task: BackupTask
  file: BackupFile
  onChangeFile(): void
  onUnlocked(contents: BackupContents): void
}

export function UnlockStep({
  task,
  file,
  onChangeFile,
  onUnlocked,
}: UnlockStepProps): ReactElement {
  const { t } = useTranslation('backup')
  const { backups } = useRuntime()
  const formatBytes = useByteFormatter()
  const { inputProps, toggleButton } = usePasswordVisibility()
  const [password, setPassword] = useState('')

  function changePassword(text: string): void {
    setPassword(text)
    task.clearFailure()
  }

  function unlockFile(): void {
    if (password === '') return
    task.runStep(async (reportProgress) =>
      onUnlocked(await backups.unlockBackup(file, password, reportProgress))
    )
  }

  return (
    <StepLayout
      task={task}
      action={{
        label: t('restore.unlock'),
        isDisabled: password === '',
        onPress: unlockFile,
      }}
    >
      <RowGroup>
        <Row
          icon="file-lock"
          title={file.name ?? t('title')}
          titleLineCount={3}
          subtitle={formatBytes(file.byteCount)}
        />
      </RowGroup>
      <TextField
        {...inputProps}
        label={t('password.label')}
        hint={t('restore.passwordHint')}
        error={
          task.failureCode === 'wrongPassword'
            ? t('errors.wrongPassword')
            : undefined
        }
        control={toggleButton}
        value={password}
        onChangeText={changePassword}
        autoFocus
        autoComplete="current-password"
        readOnly={task.isRunning}
        enterKeyHint="done"
        onSubmitEditing={unlockFile}
      />
      <Button
        variant="plain"
        size="small"
        label={t('restore.changeFile')}
        isDisabled={task.isRunning}
        onPress={onChangeFile}
      />
    </StepLayout>
  )
}
