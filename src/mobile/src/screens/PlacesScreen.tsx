import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { LoadingState } from '@/components/LoadingState'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { AddPlaceFooter } from '@/features/places/components/AddPlaceFooter'
import { PlaceList } from '@/features/places/components/PlaceList'
import { PlaceSheet } from '@/features/places/components/PlaceSheet'
import { useCenterRequest } from '@/features/places/hooks/useCenterRequest'
import { usePlaces } from '@/features/places/hooks/usePlaces'
import type { Place } from '@/features/places/placeSchema'
import { useRuntime, useServices } from '@/runtime/RuntimeContext'

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation('places')
  const { repository } = useRuntime().places
  const { permissions } = useServices()
  const { data: places = [], status, refetch } = usePlaces()
  const request = useCenterRequest()
  const { result, isDenied } = request
  const [editedPlace, setEditedPlace] = useState<Place | null>(null)
  const settingsAction = {
    label: t('openSettings'),
    onPress: permissions.openSettings,
  }

  function renderContent(): ReactElement {
    if (status === 'pending') return <LoadingState />
    if (status === 'error') return <ErrorState onRetry={refetch} />
    if (places.length > 0)
      return <PlaceList places={places} onEdit={setEditedPlace} />
    return isDenied ? (
      <EmptyState
        icon="map-pin-off"
        title={t('denied.title')}
        message={t('denied.message')}
        action={settingsAction}
      />
    ) : (
      <EmptyState
        icon="map-pin"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    )
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={!isDenied && <AddPlaceFooter request={request} />}
    >
      {isDenied && places.length > 0 && (
        <Banner
          icon="map-pin-off"
          tone="primary"
          message={t('denied.message')}
          action={settingsAction}
        />
      )}
      {result?.status === 'unavailable' && (
        <Banner icon="locate-off" message={t('center.unavailable')} />
      )}
      {result?.status === 'imprecise' && (
        <Banner
          icon="locate-off"
          message={t('center.imprecise')}
          action={settingsAction}
        />
      )}
      {renderContent()}
      {result?.status === 'found' && !editedPlace && (
        <PlaceSheet
          title={t('editor.addTitle')}
          place={result.fix}
          onSave={(draft) => repository.addPlace(draft, result.fix)}
          onClose={request.clearRequest}
        />
      )}
      {editedPlace && (
        <PlaceSheet
          title={t('editor.editTitle')}
          place={editedPlace}
          onSave={(draft) => repository.updatePlace(editedPlace.id, draft)}
          onClose={() => setEditedPlace(null)}
        />
      )}
    </Screen>
  )
}
