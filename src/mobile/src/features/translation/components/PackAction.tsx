import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { PackItem } from '../listPackItems'

interface PackActionProps {
  item: PackItem
  name: string
  size: string
  onDownload(): void
}

export function PackAction({
  item,
  name,
  size,
  onDownload,
}: PackActionProps): ReactElement {
  const { t } = useTranslation(['translation', 'downloads', 'common'])
  const { translation, services } = useRuntime()
  const { packLibrary } = translation

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('packs.deleteTitle', { name }),
      message: t('packs.deleteMessage', { size }),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
    })
    if (isConfirmed) await packLibrary.uninstallEntry(item.pack.id)
  }

  if (item.download) {
    return (
      <Button
        size="small"
        variant="plain"
        label={t('common:cancel')}
        accessibilityLabel={t('downloads:labels.cancel', { name })}
        onPress={() => void packLibrary.cancelDownload(item.pack.id)}
      />
    )
  }
  if (item.isInstalled) {
    return (
      <IconButton
        icon="trash-2"
        color="textSecondary"
        label={t('downloads:labels.delete', { name })}
        onPress={requestDeletion}
      />
    )
  }
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('downloads:download')}
      accessibilityLabel={t('downloads:labels.download', { name })}
      onPress={onDownload}
    />
  )
}
