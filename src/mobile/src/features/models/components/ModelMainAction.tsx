import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { CheckLabel } from '@/components/CheckLabel'
import { CancelDownloadButton } from '@/features/downloads/components/CancelDownloadButton'
import { DownloadButton } from '@/features/downloads/components/DownloadButton'
import type { ModelActions } from '../hooks/useModelActions'
import type { ModelItem } from '../listModelItems'

interface ModelMainActionProps {
  item: ModelItem
  actions: ModelActions
}

export function ModelMainAction({
  item,
  actions,
}: ModelMainActionProps): ReactElement | null {
  const { t } = useTranslation('models')
  const { name } = item.model

  if (item.download) {
    return <CancelDownloadButton name={name} onPress={actions.cancelDownload} />
  }
  if (item.isActive) return <CheckLabel label={t('active')} />
  // Before the lock, so that nobody subscribes for a model that their phone cannot run.
  if (item.exceedsMemory) return null
  if (item.isLocked) {
    return (
      <Button
        size="small"
        variant="secondary"
        icon="lock"
        label={t('unlock')}
        accessibilityLabel={t('labels.unlock', { name })}
        onPress={
          item.isInstalled ? actions.activateModel : actions.downloadModel
        }
      />
    )
  }
  if (item.isInstalled) {
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('setActive')}
        accessibilityLabel={t('labels.setActive', { name })}
        onPress={actions.activateModel}
      />
    )
  }
  return (
    <DownloadButton
      name={name}
      isRecommended={item.isRecommended}
      onPress={actions.downloadModel}
    />
  )
}
