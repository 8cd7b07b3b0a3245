import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceRow } from '@/components/ChoiceRow'
import { EmptyState } from '@/components/EmptyState'
import { Footnote } from '@/components/Footnote'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { useMicrophoneAccess } from '@/features/audio/hooks/useMicrophoneAccess'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { useRuntime } from '@/runtime/RuntimeContext'
import { MAX_MEETING_HOURS } from '../recording/createMeetingRecorder'
import { LanguageRow } from './LanguageRow'

export function RecordingSetup(): ReactElement {
  const { t } = useTranslation(['meetings', 'dictation'])
  const { dictationSettingsStore, meetings, modelLibrary } = useRuntime()
  const requestMicrophone = useMicrophoneAccess()
  const requireEntitlement = useRequireEntitlement()
  const { errorCode } = useStore(meetings.recorder.store)
  const model = useStore(modelLibrary.store, (state) => state.activeModel)
  const [consentConfirmed, setConsentConfirmed] = useState(false)
  const [language, setLanguage] = useState(
    dictationSettingsStore.getState().language
  )
  const start = useMutation({
    async mutationFn() {
      if (await requestMicrophone())
        await meetings.recorder.start({ consentConfirmed, language })
    },
  })

  const footer = (
    <>
      {errorCode && start.isSuccess && (
        <Banner icon="mic-off" message={t(`dictation:errors.${errorCode}`)} />
      )}
      <Button
        icon="mic"
        label={t('setup.start')}
        isDisabled={!consentConfirmed}
        isLoading={start.isPending}
        onPress={() => requireEntitlement('meetings', start.mutate)}
      />
    </>
  )
  return (
    <Screen header={<StackHeader title={t('setup.title')} />} footer={footer}>
      <EmptyState
        icon="users"
        title={t('setup.heading')}
        message={t('setup.message')}
      />
      <RowGroup>
        <LanguageRow
          languages={model?.languages ?? [language]}
          language={language}
          onSelect={setLanguage}
        />
      </RowGroup>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label={t('setup.consent')}
          isChecked={consentConfirmed}
          onPress={() => setConsentConfirmed(!consentConfirmed)}
        />
      </RowGroup>
      <Footnote>{t('setup.limit', { hours: MAX_MEETING_HOURS })}</Footnote>
    </Screen>
  )
}
