import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'

interface CancelDownloadButtonProps {
  name: string
  onPress(): void
}

export function CancelDownloadButton({
  name,
  onPress,
}: CancelDownloadButtonProps): ReactElement {
  const { t } = useTranslation(['downloads', 'common'])
  return (
    <Button
      size="small"
      variant="plain"
      label={t('common:cancel')}
      accessibilityLabel={t('labels.cancel', { name })}
      onPress={onPress}
    />
  )
}
