import type { SpeechModel } from '@orbquill/contracts/catalog'
import { useTranslation } from 'react-i18next'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getDownloadBytes } from '../modelRules'

export interface ModelActions {
  downloadModel(): void
  activateModel(): void
  cancelDownload(): void
  requestDeletion(): Promise<void>
}

/** On a locked model, downloading and activating open the Paywall and continue after a purchase. */
export function useModelActions(
  model: SpeechModel,
  isLocked: boolean
): ModelActions {
  const { t } = useTranslation('models')
  const { modelLibrary } = useRuntime()
  const confirmDeletion = useDeleteConfirmation()
  const formatBytes = useByteFormatter()
  const requireEntitlement = useRequireEntitlement()

  function runWhenUnlocked(action: () => void): void {
    if (isLocked) requireEntitlement('premiumModels', action)
    else action()
  }

  return {
    downloadModel: () =>
      runWhenUnlocked(() => void modelLibrary.downloadModel(model)),
    activateModel: () =>
      runWhenUnlocked(() => modelLibrary.setActiveModel(model.id)),
    cancelDownload: () => void modelLibrary.cancelDownload(model.id),
    async requestDeletion() {
      const isLastModel =
        modelLibrary.store.getState().installedEntries.length === 1
      const isConfirmed = await confirmDeletion({
        title: t('deleteConfirmation.title', { name: model.name }),
        message: isLastModel
          ? t('deleteConfirmation.lastModelMessage')
          : t('deleteConfirmation.message', {
              size: formatBytes(getDownloadBytes(model)),
            }),
      })
      if (isConfirmed) await modelLibrary.deleteModel(model.id)
    },
  }
}
