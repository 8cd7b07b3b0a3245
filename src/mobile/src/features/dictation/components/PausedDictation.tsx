import { useMutation } from '@tanstack/react-query'
import type { ParseKeys } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import { useConfirmAudioDeletion } from '../hooks/useConfirmAudioDeletion'
import type {
  DictationSession,
  PausedState,
} from '../hooks/useDictationSession'
import { DictationLayout } from './DictationLayout'

interface PausedDictationProps extends PausedState {
  session: DictationSession
}

function getTitleKey({
  dictation,
  errorCode,
}: PausedState): ParseKeys<'dictation'> {
  if (dictation === null) return errorCode ? 'cannotStart' : 'ready'
  return dictation.status === 'failed'
    ? 'recovery.failed'
    : 'recovery.unfinished'
}

function getMessageKey({
  dictation,
  errorCode,
}: PausedState): ParseKeys<'dictation'> | null {
  if (errorCode) return `errors.${errorCode}`
  if (dictation === null) return null
  return dictation.status === 'failed' ? 'errors.engineFailed' : 'recovery.hint'
}

function PausedActions({
  session,
  dictation,
  errorCode,
}: PausedDictationProps): ReactElement {
  const { t } = useTranslation(['dictation', 'common'])
  if (dictation === null) {
    return (
      <Button
        icon="mic"
        label={errorCode ? t('common:retry') : t('dictate')}
        onPress={session.record}
      />
    )
  }
  if (dictation.status === 'failed') {
    return (
      <Button
        icon="rotate-cw"
        label={t('common:retry')}
        onPress={session.finish}
      />
    )
  }
  return (
    <>
      <Button
        icon="mic"
        label={t('recovery.continue')}
        onPress={session.record}
      />
      <Button
        variant="secondary"
        icon="check"
        label={t('recovery.finish')}
        onPress={session.finish}
      />
    </>
  )
}

export function PausedDictation(props: PausedDictationProps): ReactElement {
  const { session, dictation } = props
  const { t } = useTranslation(['dictation', 'common'])
  const { dictationRepository } = useRuntime()
  const confirmAudioDeletion = useConfirmAudioDeletion()
  const messageKey = getMessageKey(props)
  const deletion = useMutation({
    async mutationFn(dictationId: string) {
      if (!(await confirmAudioDeletion())) return
      await dictationRepository.deleteDictation(dictationId)
      session.cancel()
    },
  })

  return (
    <DictationLayout
      closeAction={{ label: t('common:close'), onPress: session.cancel }}
      headerAccessory={
        dictation && (
          <IconButton
            icon="trash-2"
            color="textSecondary"
            label={t('common:delete')}
            onPress={() => deletion.mutate(dictation.id)}
          />
        )
      }
      footer={<PausedActions {...props} />}
    >
      <AppText role="heading" variant="heading" align="center">
        {t(getTitleKey(props))}
      </AppText>
      {dictation && (
        <AppText variant="bodyStrong" color="primary" align="center">
          {t('elapsedTime', { time: formatElapsedTime(dictation.durationSec) })}
        </AppText>
      )}
      {messageKey && (
        <AppText role="alert" color="textSecondary" align="center">
          {t(messageKey)}
        </AppText>
      )}
      {dictation?.text ? (
        <AppText variant="bodyLarge" align="center">
          {dictation.text}
        </AppText>
      ) : null}
    </DictationLayout>
  )
}
