import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DISABLED_OPACITY } from '@/components/metrics'
import { SegmentedControl } from '@/components/SegmentedControl'
import { ExportStep } from '@/features/backup/components/ExportStep'
import { RestoreFlow } from '@/features/backup/components/RestoreFlow'
import { useBackupTask } from '@/features/backup/hooks/useBackupTask'

const TABS = ['export', 'restore'] as const
type Tab = (typeof TABS)[number]

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup')
  const [selectedTab, setSelectedTab] = useState<Tab>('export')
  const task = useBackupTask()
  // The commit cannot be canceled, so the screen stays to show its outcome.
  usePreventRemove(task.progress?.phase === 'committing', () => {})

  function selectTab(tab: Tab): void {
    if (task.isRunning) return
    task.clearFailure()
    setSelectedTab(tab)
  }

  const tabs = (
    <View style={task.isRunning && styles.disabled}>
      <SegmentedControl
        label={t('title')}
        options={TABS.map((tab) => ({ value: tab, label: t(`${tab}.tab`) }))}
        value={selectedTab}
        onChange={selectTab}
      />
    </View>
  )
  return selectedTab === 'export' ? (
    <ExportStep tabs={tabs} task={task} />
  ) : (
    <RestoreFlow tabs={tabs} task={task} />
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
})
