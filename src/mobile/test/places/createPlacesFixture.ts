import { vi } from 'vitest'
import { createPlaces } from '@/features/places/createPlaces'
import type { LocationFix } from '@/services/Geolocation'
import type { PermissionStatus } from '@/services/Permissions'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeAccessStore } from '../createFakeAccessStore'
import { createFakePermissions } from '../createFakePermissions'
import { createTestDatabase } from '../createTestDatabase'
import { insertPlace } from './createPlace'

/** By default a fresh fix, 11 m from the center of the default place. */
export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 48.8501,
    lon: 2.35,
    accuracyM: 15,
    measuredAtMs: Date.now(),
    ...overrides,
  }
}

/** A subscriber with one stored place. A null `fix` is an unavailable location. */
export async function createPlacesFixture({
  permission = 'granted' as PermissionStatus,
  fix = {} as Partial<LocationFix> | null,
} = {}) {
  const dependencies = {
    database: await createTestDatabase(),
    recordChanges: createEmitter(),
    accessStore: createFakeAccessStore({ isEntitled: true }),
    errorReporter: { reportError: vi.fn() },
    geolocation: { requestFix: vi.fn(async () => fix && createFix(fix)) },
    permissions: createFakePermissions({ location: permission }),
  }
  const place = await insertPlace(dependencies.database)
  return { ...dependencies, ...createPlaces(dependencies), place }
}
