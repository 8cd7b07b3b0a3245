import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { SCREEN_PADDING } from '@/components/metrics'
import { ProgressBar } from '@/components/ProgressBar'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import type { Meeting } from '../meetingSchema'
import { isJobRunning } from '../processing/types'
import type { JobProgress } from '../processing/types'
import { PHASE_STYLES } from './phaseStyles'

interface ProcessingProps {
  meeting: Meeting
  progress: JobProgress
}

export function ProcessingStatus({
  meeting,
  progress,
}: ProcessingProps): ReactElement {
  const { t } = useTranslation(['meetings', 'dictation'])
  const { phase, fraction, errorCode } = progress
  const title = t(`processing.phases.${phase}`)
  const hint = t(
    isJobRunning(progress) ? 'processing.runningHint' : 'processing.pausedHint'
  )
  return (
    <ScrollView contentContainerStyle={styles.status}>
      <View>
        <EmptyState
          {...PHASE_STYLES[phase]}
          title={title}
          message={errorCode ? t(`dictation:errors.${errorCode}`) : hint}
        />
      </View>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('dictation:backlog', {
          decoded: formatElapsedTime(fraction * meeting.durationSec),
          recorded: formatElapsedTime(meeting.durationSec),
        })}
      </AppText>
    </ScrollView>
  )
}

export function ProcessingControls({
  meeting: { id, status },
  progress,
}: ProcessingProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  const { processor } = useRuntime().meetings
  const navigation = useAppNavigation()
  const { mutate: cancelJob } = useMutation({
    mutationFn: () => processor.cancelJob(id),
  })
  const isRunning = isJobRunning(progress)
  const hasFailed = progress.phase === 'failed'
  return (
    <>
      {!isRunning && (
        <Button
          icon={hasFailed ? 'refresh-cw' : 'play'}
          label={t(hasFailed ? 'common:retry' : 'resume')}
          onPress={() => processor.processMeeting(id)}
        />
      )}
      {hasFailed && (
        <Button
          variant="secondary"
          label={t('processing.openModels')}
          onPress={() => navigation.navigate('Models')}
        />
      )}
      {status === 'ready' && (
        <Button
          variant="secondary"
          label={t('processing.keepText')}
          onPress={cancelJob}
        />
      )}
      {status !== 'ready' && isRunning && (
        <Button
          variant="secondary"
          icon="pause"
          label={t('pause')}
          onPress={() => processor.pauseJob(id)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 32,
  },
})
