import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { CenterRequest } from '../hooks/useCenterRequest'

export function AddPlaceFooter({
  request: { isPending, startRequest, clearRequest },
}: {
  request: CenterRequest
}): ReactElement {
  const { t } = useTranslation(['places', 'common'])
  return (
    <>
      {isPending && (
        <Button
          variant="plain"
          size="small"
          label={t('common:cancel')}
          onPress={clearRequest}
        />
      )}
      <Button
        icon="locate-fixed"
        label={t(isPending ? 'locating' : 'add')}
        isLoading={isPending}
        onPress={startRequest}
      />
    </>
  )
}
