import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from '@/components/ChoiceRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useRuntime } from '@/runtime/RuntimeContext'
import { countRecords } from '../backupSchema'
import type { BackupContents } from '../backupSchema'
import type { BackupTask } from '../hooks/useBackupTask'
import { countUnfinishedRecordings } from '../storage/readRecords'
import { RESTORE_MODES } from '../types'
import type { RestoreMode } from '../types'
import { ContentsCard } from './ContentsCard'
import { StepLayout } from './StepLayout'

interface ReviewStepProps {
  task: BackupTask
  contents: BackupContents
  onRestored(mode: RestoreMode): void
}

export function ReviewStep({
  task,
  contents,
  onRestored,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const { backups, services } = useRuntime()
  const { formatDay, formatTime } = useDateFormatter()
  const [selectedMode, setSelectedMode] = useState<RestoreMode>('merge')
  const date = new Date(contents.createdAt)

  async function confirmReplacement(): Promise<boolean> {
    const count = await countUnfinishedRecordings(services.database)
    const paragraphs: string[] = [t('replace.confirmMessage')]
    if (count > 0) paragraphs.push(t('replace.unfinished', { count }))
    return services.dialogs.requestConfirmation({
      title: t('replace.confirmTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('replace.label'),
      cancelLabel: t('common:cancel'),
    })
  }

  function restoreContents(): void {
    task.runStep(async (reportProgress) => {
      if (selectedMode === 'replace' && !(await confirmReplacement())) return
      await backups.restoreBackup(contents, selectedMode, reportProgress)
      onRestored(selectedMode)
    })
  }

  return (
    <StepLayout
      task={task}
      action={{ label: t('restore.action'), onPress: restoreContents }}
    >
      <ContentsCard
        title={t('restore.contents', {
          day: formatDay(date),
          time: formatTime(date),
        })}
        counts={countRecords(contents)}
      />
      <SectionHeader title={t('restore.mode')} />
      <RowGroup>
        {RESTORE_MODES.map((mode) => (
          <ChoiceRow
            key={mode}
            role="radio"
            label={t(`${mode}.label`)}
            description={t(`${mode}.description`)}
            isChecked={mode === selectedMode}
            isDisabled={task.isRunning}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </RowGroup>
    </StepLayout>
  )
}
