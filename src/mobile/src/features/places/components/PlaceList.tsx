import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Footnote } from '@/components/Footnote'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatCoordinates } from '../formatCoordinates'
import type { Place } from '../placeSchema'

interface PlaceListProps {
  places: Place[]
  onEdit(place: Place): void
}

export function PlaceList({ places, onEdit }: PlaceListProps): ReactElement {
  const { t } = useTranslation('places')
  const { repository } = useRuntime().places
  const confirmDeletion = useDeleteConfirmation()
  const { mutate: requestDeletion } = useMutation({
    async mutationFn({ id, name }: Place) {
      const isConfirmed = await confirmDeletion({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
      })
      if (isConfirmed) await repository.deletePlace(id)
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
                onPress={() => requestDeletion(place)}
              />
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t('privacy')}</Footnote>
    </>
  )
}
