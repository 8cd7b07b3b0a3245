import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { countWords } from '@/features/formatting/countWords'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Dictation } from '../dictationSchema'

interface ResultEditor {
  text: string
  isBlank: boolean
  /** Whether History holds `text` as it is now. */
  isSaved: boolean
  setText(text: string): void
  saveResult(): void
  deleteResult(): void
}

export function useResultEditor(dictation: Dictation): ResultEditor {
  const { t } = useTranslation(['home', 'common'])
  const { dictationRepository: repository, services, toasts } = useRuntime()
  const requireEntitlement = useRequireEntitlement()
  // An edit applies to the stored text that it started from, so a change made in History shows here.
  const [edit, setEdit] = useState<{ storedText: string; text: string }>()
  if (edit && edit.storedText !== dictation.text) setEdit(undefined)
  const text = edit?.text ?? dictation.text
  const isEdited = text !== dictation.text
  const isBlank = text.trim() === ''

  async function storeEdit(): Promise<void> {
    if (isEdited && !isBlank) await repository.updateText(dictation.id, text)
  }

  const saving = useMutation({
    async mutationFn() {
      await storeEdit()
      await repository.saveToHistory(dictation.id)
    },
    onSuccess() {
      Keyboard.dismiss()
      toasts.showToast({ message: t('result.savedToHistory') })
    },
  })
  const restoration = useMutation({ mutationFn: repository.restoreResult })
  const deletion = useMutation({
    mutationFn: (deleted: Dictation) => repository.deleteDictation(deleted.id),
    onSuccess: (_, deleted) =>
      toasts.showToast({
        message: t('result.deleted'),
        action: {
          label: t('common:undo'),
          onPress: () => restoration.mutate(deleted),
        },
      }),
  })

  // A new result can replace this one, and the system can end a hidden app, with no chance to ask.
  const preserveEdit = useEffectEvent(() => {
    storeEdit().catch(services.errorReporter.reportError)
  })
  useEffect(() => {
    const unsubscribe = services.lifecycle.subscribeToForeground(() =>
      preserveEdit()
    )
    return () => {
      unsubscribe()
      preserveEdit()
    }
  }, [services])

  return {
    text,
    isBlank,
    isSaved: dictation.isSaved && !isEdited,
    setText: (editedText) =>
      setEdit({ storedText: dictation.text, text: editedText }),
    saveResult: () => requireEntitlement('history', saving.mutate),
    deleteResult: () =>
      deletion.mutate(
        isBlank
          ? dictation
          : { ...dictation, text, wordCount: countWords(text) }
      ),
  }
}
