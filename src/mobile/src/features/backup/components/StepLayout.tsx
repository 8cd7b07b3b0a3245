import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { GAP } from '@/components/metrics'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import type { Action } from '@/components/types'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { MAX_FILE_BYTES } from '../file/header'
import type { BackupTask } from '../hooks/useBackupTask'

interface StepLayoutProps {
  task: BackupTask
  action: Action & { isDisabled?: boolean }
  children: ReactNode
}

/** Its footer holds the step's main action, or its progress, below any failure. */
export function StepLayout({
  task,
  action,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation('backup')
  const formatBytes = useByteFormatter()
  const { failureCode } = task
  const footer = (
    <>
      {/* A wrong password is shown beside its field. */}
      {failureCode && failureCode !== 'wrongPassword' && (
        <ScrollView style={styles.failure}>
          <Banner
            icon="triangle-alert"
            tone="danger"
            message={t(`errors.${failureCode}`, {
              maxSize: formatBytes(MAX_FILE_BYTES),
            })}
          />
        </ScrollView>
      )}
      <MainAction task={task} action={action} />
    </>
  )
  return (
    <Screen header={<StackHeader title={t('title')} />} footer={footer}>
      {children}
    </Screen>
  )
}

function MainAction({
  task,
  action,
}: Pick<StepLayoutProps, 'task' | 'action'>): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const { progress } = task
  if (!progress) return <Button {...action} isLoading={task.isRunning} />

  const label = t(`phases.${progress.phase}`)
  if (progress.phase === 'committing')
    return <Button {...action} label={label} isLoading />
  return (
    <View style={styles.progress}>
      <View style={styles.meter}>
        <AppText variant="bodyStrong" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={progress.fraction} />
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('common:cancel')}
        onPress={task.cancelStep}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // At the largest text size, a long message would push the action off a small screen.
  failure: { maxHeight: 280 },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
  },
  meter: { flexGrow: 1, flexShrink: 1, gap: 8 },
})
