import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import type { Dictation } from '@/features/dictation/dictationSchema'
import { useRuntime } from '@/runtime/RuntimeContext'

export const DICTATION_QUERY_KEY = [RECORDS_QUERY_KEY, 'savedDictation']

interface TextEdit {
  previousText: string
  editedText: string
}

interface DictationEditor {
  text: string
  isEdited: boolean
  isSaving: boolean
  /** The edit that was saved last, until it is dismissed. */
  savedEdit: TextEdit | null
  setText(text: string): void
  saveEdit(): void
  dismissSavedEdit(): void
}

export function useDictationEditor(dictation: Dictation): DictationEditor {
  const { t } = useTranslation('history')
  const { dictationRepository, queryClient, toasts } = useRuntime()
  const [draft, setDraft] = useState<string | null>(null)
  const text = draft ?? dictation.text

  const saving = useMutation({
    mutationFn: ({ editedText }: TextEdit) =>
      dictationRepository.updateText(dictation.id, editedText),
    async onSuccess() {
      await queryClient.invalidateQueries(
        { queryKey: DICTATION_QUERY_KEY },
        { cancelRefetch: false }
      )
      Keyboard.dismiss()
      toasts.showToast({ message: t('detail.saved') })
    },
  })

  return {
    text,
    isEdited: text !== dictation.text,
    isSaving: saving.isPending,
    savedEdit: saving.isSuccess ? saving.variables : null,
    setText: setDraft,
    saveEdit: () =>
      saving.mutate({ previousText: dictation.text, editedText: text }),
    dismissSavedEdit: saving.reset,
  }
}
