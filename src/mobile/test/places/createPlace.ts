import { randomUUID } from 'node:crypto'
import type { Place } from '@/features/places/placeSchema'
import { createPlaceInsertStatement } from '@/features/places/storage/placeRows'
import type { Database } from '@/services/Database'

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    name: 'Office',
    lat: 48.85,
    lon: 2.35,
    radiusM: 200,
    updatedAt: '2026-01-06T09:32:00.000Z',
    ...overrides,
  }
}

export async function insertPlace(
  database: Database,
  overrides: Partial<Place> = {}
) {
  const place = createPlace(overrides)
  await database.executeTransaction([createPlaceInsertStatement(place)])
  return place
}
