import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceRow } from '@/components/ChoiceRow'
import { RowGroup } from '@/components/RowGroup'
import { SwitchRow } from '@/components/SwitchRow'
import type { SelectedModel } from '@/features/models/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Meeting } from '../meetingSchema'
import { LanguageRow } from './LanguageRow'

interface TranscribeAgainFormProps {
  meeting: Meeting
  initialModel: SelectedModel
  onStarted(): void
}

export function TranscribeAgainForm({
  meeting,
  initialModel,
  onStarted,
}: TranscribeAgainFormProps): ReactElement {
  const { t } = useTranslation('meetings', { keyPrefix: 'transcribeAgain' })
  const { meetings, modelLibrary } = useRuntime()
  const hasText = meeting.status === 'ready'
  const [{ modelId, languages }, setModel] = useState(initialModel)
  const [language, setLanguage] = useState(meeting.language)
  const [shouldReplaceNotes, setShouldReplaceNotes] = useState(!hasText)
  const confirmLabel = t(
    shouldReplaceNotes ? 'confirmNotes' : 'confirmTranscript'
  )

  function startTranscription(): void {
    onStarted()
    void meetings.processor.processMeeting(meeting.id, {
      modelId,
      language,
      shouldReplaceNotes,
    })
  }

  return (
    <>
      <RowGroup>
        {modelLibrary.listUsableModels().map((model) => (
          <ChoiceRow
            key={model.modelId}
            role="radio"
            label={model.name}
            isChecked={model.modelId === modelId}
            onPress={() => setModel(model)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <LanguageRow
          languages={languages}
          language={language}
          onSelect={setLanguage}
        />
        {hasText && (
          <SwitchRow
            icon="list-checks"
            title={t('replaceNotes')}
            value={shouldReplaceNotes}
            onValueChange={setShouldReplaceNotes}
          />
        )}
      </RowGroup>
      {hasText && (
        <Banner
          icon="info"
          message={t(shouldReplaceNotes ? 'notesWarning' : 'transcriptWarning')}
        />
      )}
      <Button
        label={hasText ? confirmLabel : t('action')}
        onPress={startTranscription}
      />
    </>
  )
}
