import { createRecordWriter } from '@/database/createRecordWriter'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import {
  createDeleteStatement,
  createUpdateStatement,
} from '@/database/recordStatements'
import type { Coordinates } from '@/services/Geolocation'
import { createId } from '@/utils/createId'
import type { Place, PlaceDraft } from '../placeSchema'
import { createPlaceInsertStatement, PLACE_COLUMNS } from './placeRows'

export interface PlaceRepository {
  /** In order of name. */
  listPlaces(): Promise<Place[]>
  addPlace(draft: PlaceDraft, center: Coordinates): Promise<void>
  updatePlace(id: string, draft: PlaceDraft): Promise<void>
  /** Triggers clear the location of its dictations and meetings in the same transaction. */
  deletePlace(id: string): Promise<void>
}

export function createPlaceRepository(
  dependencies: RepositoryDependencies
): PlaceRepository {
  const { database } = dependencies
  const commitStatements = createRecordWriter(dependencies)

  return {
    async listPlaces() {
      const places = await database.execute<Place>(
        `SELECT ${PLACE_COLUMNS} FROM places`
      )
      return places.sort((first, second) =>
        first.name.localeCompare(second.name)
      )
    },
    addPlace: (draft, { lat, lon }) =>
      commitStatements([
        createPlaceInsertStatement({
          ...draft,
          id: createId(),
          lat,
          lon,
          updatedAt: new Date().toISOString(),
        }),
      ]),
    updatePlace: (id, { name, radiusM }) =>
      commitStatements([
        createUpdateStatement('places', id, { name, radius_m: radiusM }),
      ]),
    deletePlace: (id) =>
      commitStatements([createDeleteStatement('places', id)]),
  }
}
