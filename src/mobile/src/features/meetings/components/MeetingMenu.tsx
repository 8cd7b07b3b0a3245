import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { Meeting } from '../meetingSchema'
import { TranscribeAgainForm } from './TranscribeAgainForm'

const AUDIO_BYTES_PER_SEC = SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT

/** One sheet holds both pages, and stays open under a dialog: iOS presents nothing while a sheet closes. */
export function MeetingMenu({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation('meetings')
  const { meetings, modelLibrary } = useRuntime()
  const navigation = useAppNavigation()
  const confirmDeletion = useDeleteConfirmation()
  const formatBytes = useByteFormatter()
  const [page, setPage] = useState<'menu' | 'transcribeAgain' | null>(null)
  const activeModel = modelLibrary.getActiveModel()
  const hasAudio = meeting.audioPath !== null

  const { mutate: runDeletion } = useMutation({
    async mutationFn(action: 'deleteAudio' | 'deleteMeeting') {
      const isConfirmed = await confirmDeletion({
        title: t(`${action}.title`),
        message: t(`${action}.message`),
      })
      if (!isConfirmed) return
      setPage(null)
      if (action === 'deleteAudio') return meetings.deleteAudio(meeting.id)
      navigation.goBack()
      await meetings.deleteMeeting(meeting.id)
    },
  })

  function openTranscribeAgain(): void {
    if (activeModel) return setPage('transcribeAgain')
    setPage(null)
    navigation.navigate('Models')
  }

  const menu = (
    <RowGroup>
      {hasAudio && (
        <Row
          icon="refresh-cw"
          title={t('transcribeAgain.action')}
          subtitle={t('transcribeAgain.hint')}
          onPress={openTranscribeAgain}
        />
      )}
      {hasAudio && meeting.status === 'ready' && (
        <Row
          icon="mic-off"
          tone="danger"
          hasChevron={false}
          title={t('deleteAudio.action')}
          subtitle={t('deleteAudio.hint', {
            size: formatBytes(meeting.durationSec * AUDIO_BYTES_PER_SEC),
          })}
          onPress={() => runDeletion('deleteAudio')}
        />
      )}
      <Row
        icon="trash-2"
        tone="danger"
        hasChevron={false}
        title={t('deleteMeeting.action')}
        onPress={() => runDeletion('deleteMeeting')}
      />
    </RowGroup>
  )

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('actions.more')}
        onPress={() => setPage('menu')}
      />
      {page && (
        <Sheet
          title={t(page === 'menu' ? 'actions.more' : 'transcribeAgain.action')}
          onClose={() => setPage(null)}
        >
          {page === 'transcribeAgain' && activeModel ? (
            <TranscribeAgainForm
              meeting={meeting}
              initialModel={activeModel}
              onStarted={() => setPage(null)}
            />
          ) : (
            menu
          )}
        </Sheet>
      )}
    </>
  )
}
