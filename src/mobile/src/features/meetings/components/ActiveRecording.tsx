import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { IconButton } from '@/components/IconButton'
import { GAP, SCREEN_PADDING } from '@/components/metrics'
import { DictationLayout } from '@/features/dictation/components/DictationLayout'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatElapsedTime } from '@/utils/formatElapsedTime'

export function ActiveRecording(): ReactElement {
  const { t } = useTranslation(['meetings', 'dictation', 'common'])
  const { recorder } = useRuntime().meetings
  const navigation = useAppNavigation()
  const confirmDeletion = useDeleteConfirmation()
  const { isRecording, recordedSec, errorCode } = useStore(recorder.store)
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  })

  async function discardMeeting(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deleteMeeting.title'),
      message: t('deleteMeeting.message'),
    })
    if (!isConfirmed) return
    navigation.goBack()
    await recorder.discard()
  }

  const hint = t(isRecording ? 'recorder.recordingHint' : 'recorder.pausedHint')
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isRecording ? 'pause' : 'mic'}
        label={t(isRecording ? 'pause' : 'resume')}
        onPress={() =>
          runAction(isRecording ? recorder.pause : recorder.resume)
        }
      />
      <Button
        icon="square"
        label={t('recorder.stop')}
        onPress={() => runAction(recorder.stop)}
      />
    </ButtonRow>
  )
  return (
    <DictationLayout
      closeAction={{ label: t('common:back'), onPress: navigation.goBack }}
      headerAccessory={
        <IconButton
          icon="trash-2"
          color="textSecondary"
          label={t('recorder.discard')}
          onPress={() => runAction(discardMeeting)}
        />
      }
      footer={footer}
      getLevel={isRecording ? recorder.getLevel : undefined}
      isRecording={isRecording}
    >
      <ScrollView contentContainerStyle={styles.status}>
        <AppText role="timer" allowFontScaling={false} style={styles.timer}>
          {formatElapsedTime(recordedSec)}
        </AppText>
        <Badge
          label={t(isRecording ? 'recorder.recording' : 'recorder.paused')}
          tone={isRecording ? 'danger' : 'warning'}
        />
        <AppText
          aria-live="polite"
          color={errorCode ? 'warning' : 'textSecondary'}
          align="center"
        >
          {errorCode ? t(`dictation:errors.${errorCode}`) : hint}
        </AppText>
      </ScrollView>
    </DictationLayout>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: GAP, paddingHorizontal: SCREEN_PADDING },
  timer: {
    fontSize: 56,
    lineHeight: 66,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
})
