import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { BackupContents } from '../backupSchema'
import type { BackupFile } from '../file/readBackupFile'
import type { BackupTask } from '../hooks/useBackupTask'
import type { RestoreMode } from '../types'
import { ReviewStep } from './ReviewStep'
import { StepLayout } from './StepLayout'
import { UnlockStep } from './UnlockStep'

type RestoreState =
  | { step: 'pick' }
  | { step: 'unlock'; file: BackupFile }
  | { step: 'review'; contents: BackupContents }
  | { step: 'done'; mode: RestoreMode }

interface RestoreFlowProps {
  /** Shown until a file is picked. */
  tabs: ReactElement
  task: BackupTask
}

export function RestoreFlow({ tabs, task }: RestoreFlowProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const { backups } = useRuntime()
  const navigation = useAppNavigation()
  const [state, setState] = useState<RestoreState>({ step: 'pick' })

  function pickFile(): void {
    task.runStep(async (reportProgress) => {
      const file = await backups.pickBackup(reportProgress)
      setState({ step: 'unlock', file })
    })
  }

  switch (state.step) {
    case 'pick':
      return (
        <StepLayout
          task={task}
          action={{ label: t('restore.pick'), onPress: pickFile }}
        >
          {tabs}
          <EmptyState
            icon="archive-restore"
            title={t('restore.title')}
            message={t('restore.message')}
          />
        </StepLayout>
      )
    case 'unlock':
      return (
        <UnlockStep
          task={task}
          file={state.file}
          onChangeFile={pickFile}
          onUnlocked={(contents) => setState({ step: 'review', contents })}
        />
      )
    case 'review':
      return (
        <ReviewStep
          task={task}
          contents={state.contents}
          onRestored={(mode) => setState({ step: 'done', mode })}
        />
      )
    case 'done':
      return (
        <StepLayout
          task={task}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        >
          <EmptyState
            icon="circle-check"
            tone="success"
            title={t('restore.done')}
            message={t(`${state.mode}.done`)}
          />
        </StepLayout>
      )
  }
}
