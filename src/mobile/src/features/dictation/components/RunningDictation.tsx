import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import { useConfirmAudioDeletion } from '../hooks/useConfirmAudioDeletion'
import type { DictationSession } from '../hooks/useDictationSession'
import { DictationLayout } from './DictationLayout'
import { LiveText } from './LiveText'
import { RecordingTimer } from './RecordingTimer'

/** A shorter dictation is quicker to repeat than a question is to answer each time. */
const MIN_CONFIRMED_CANCEL_SEC = 20

export function RunningDictation({
  session,
}: {
  session: DictationSession
}): ReactElement {
  const { t } = useTranslation(['dictation', 'common'])
  const confirmAudioDeletion = useConfirmAudioDeletion()
  const { status, partialText, recordedSec, decodedSec, isBehind } =
    session.progress
  const isRecording = status === 'recording'
  const isTranscribing = status === 'transcribing'

  async function cancelDictation(): Promise<void> {
    if (
      recordedSec < MIN_CONFIRMED_CANCEL_SEC ||
      (await confirmAudioDeletion())
    )
      session.cancel()
  }

  const footer = (
    <>
      {isBehind && (
        <View style={styles.backlog}>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('backlog', {
              decoded: formatElapsedTime(decodedSec),
              recorded: formatElapsedTime(recordedSec),
            })}
          </AppText>
          <ProgressBar
            label={t('status.transcribing')}
            fraction={decodedSec / recordedSec}
          />
        </View>
      )}
      <Button
        icon="square"
        label={isTranscribing ? t('status.transcribing') : t('stop')}
        isDisabled={!isRecording}
        isLoading={isTranscribing}
        onPress={session.stop}
      />
    </>
  )
  return (
    <DictationLayout
      closeAction={{ label: t('common:cancel'), onPress: cancelDictation }}
      headerAccessory={
        <RecordingTimer recordedSec={recordedSec} isRecording={isRecording} />
      }
      footer={footer}
      getLevel={session.getLevel}
      isRecording={isRecording}
    >
      <LiveText text={partialText} placeholder={t(`status.${status}`)} />
    </DictationLayout>
  )
}

const styles = StyleSheet.create({
  backlog: { gap: 6, paddingBottom: 6 },
})
