import { useTranslation } from 'react-i18next'
import { useServices } from '@/runtime/RuntimeContext'

/** Returns a function that runs `discard`, after asking when there are unsaved changes. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean
): (discard: () => void) => Promise<void> {
  const { t } = useTranslation()
  const { dialogs } = useServices()
  return async (discard) => {
    const isConfirmed =
      !hasUnsavedChanges ||
      (await dialogs.requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }))
    if (isConfirmed) discard()
  }
}
