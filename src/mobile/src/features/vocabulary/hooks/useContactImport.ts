import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/types'
import { useRuntime } from '@/runtime/RuntimeContext'

/** The action that opens the contact picker and reports what it added. */
export function useContactImport(onAdded: () => void): Action {
  const { t } = useTranslation('vocabulary')
  const { vocabulary, toasts } = useRuntime()
  const { mutate, isPending } = useMutation({
    mutationFn: vocabulary.importContacts,
    onSuccess({ pickedCount, addedCount }) {
      if (addedCount > 0) {
        onAdded()
        toasts.showToast({
          message: t('contacts.added', { count: addedCount }),
        })
      } else if (pickedCount > 0) {
        toasts.showToast({ message: t('contacts.noneAdded') })
      }
    },
  })
  return {
    label: t('contacts.import'),
    onPress() {
      if (!isPending) mutate()
    },
  }
}
