import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Term } from '../termSchema'

/** Returns a function that deletes a term and offers Undo. */
export function useTermDeletion(): (term: Term) => void {
  const { t } = useTranslation(['vocabulary', 'common'])
  const { vocabulary, toasts } = useRuntime()
  const restoration = useMutation({
    mutationFn: vocabulary.repository.restoreTerm,
  })
  const deletion = useMutation({
    mutationFn: (term: Term) => vocabulary.repository.deleteTerm(term.id),
    onSuccess: (_, term) =>
      toasts.showToast({
        message: t('deleted'),
        action: {
          label: t('common:undo'),
          onPress: () => restoration.mutate(term),
        },
      }),
  })
  return deletion.mutate
}
