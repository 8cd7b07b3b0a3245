import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'

interface DownloadButtonProps {
  name: string
  isRecommended?: boolean
  onPress(): void
}

export function DownloadButton({
  name,
  isRecommended,
  onPress,
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('downloads')
  return (
    <Button
      size="small"
      variant={isRecommended ? 'primary' : 'secondary'}
      label={t('download')}
      accessibilityLabel={t('labels.download', { name })}
      onPress={onPress}
    />
  )
}
