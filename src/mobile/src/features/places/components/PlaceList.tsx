import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatCoordinates } from '../formatCoordinates'
import type { Place } from '../placeSchema'

interface PlaceListProps {
  places: Place[]
  onEdit(place: Place): void
}

export function PlaceList({ places, onEdit }: PlaceListProps): ReactElement {
  const { t } = useTranslation(['places', 'common'])
  const runtime = useRuntime()
  const { mutate: confirmDeletion } = useMutation({
    async mutationFn({ id, name }: Place) {
      const isConfirmed = await runtime.services.dialogs.requestConfirmation({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
        confirmLabel: t('common:delete'),
        cancelLabel: t('common:cancel'),
      })
      if (isConfirmed) await runtime.places.repository.deletePlace(id)
    },
  })

  return (
    <>
      <RowGroup>
        {places.map((place) => (
          <Row
            key={place.id}
            icon="map-pin"
            title={place.name}
            subtitle={`${t('radius', { value: place.radiusM })}\n${formatCoordinates(place)}`}
            onPress={() => onEdit(place)}
            control={
              <IconButton
                icon="trash-2"
                color="textSecondary"
                label={t('deletePlace', { name: place.name })}
                onPress={() => confirmDeletion(place)}
              />
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('privacy')}
      </AppText>
    </>
  )
}
