import type { SqlStatement } from '@/services/Database'
import type { Place } from '../placeSchema'

/** Selects a `Place`. */
export const PLACE_COLUMNS =
  'id, name, lat, lon, radius_m AS radiusM, updated_at AS updatedAt'

/** Run it before the recordings that refer to the place, or a trigger clears their location. */
export function createPlaceInsertStatement(place: Place): SqlStatement {
  return {
    sql: 'INSERT INTO places (id, name, lat, lon, radius_m, updated_at) VALUES (?, ?, ?, ?, ?, ?)',
    parameters: [
      place.id,
      place.name,
      place.lat,
      place.lon,
      place.radiusM,
      place.updatedAt,
    ],
  }
}
