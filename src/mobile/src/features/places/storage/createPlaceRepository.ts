import type { Database, SqlStatement } from '@/services/Database'
import type { Coordinates } from '@/services/Geolocation'
import type { Emitter } from '@/utils/createEmitter'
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

export interface RepositoryDependencies {
  database: Database
  recordChanges: Emitter<void>
}

export function createPlaceRepository({
  database,
  recordChanges,
}: RepositoryDependencies): PlaceRepository {
  async function commitStatement(statement: SqlStatement): Promise<void> {
    await database.executeTransaction([statement])
    recordChanges.emit()
  }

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
      commitStatement(
        createPlaceInsertStatement({
          ...draft,
          id: createId(),
          lat,
          lon,
          updatedAt: new Date().toISOString(),
        })
      ),
    updatePlace: (id, { name, radiusM }) =>
      commitStatement({
        sql: 'UPDATE places SET name = ?, radius_m = ?, updated_at = ? WHERE id = ?',
        parameters: [name, radiusM, new Date().toISOString(), id],
      }),
    deletePlace: (id) =>
      commitStatement({
        sql: 'DELETE FROM places WHERE id = ?',
        parameters: [id],
      }),
  }
}
