import type { RepositoryDependencies } from '@/database/createRecordWriter'
import type { DictationPlace } from '@/features/dictation/dictationSchema'
import type { AccessStore } from '@/features/subscription/types'
import type { ErrorReporter } from '@/services/ErrorReporter'
import type {
  FixOptions,
  Geolocation,
  LocationFix,
} from '@/services/Geolocation'
import type { Permissions } from '@/services/Permissions'
import { findNearestPlace } from './findNearestPlace'
import { createPlaceRepository } from './storage/createPlaceRepository'
import type { PlaceRepository } from './storage/createPlaceRepository'

/** Consecutive dictations share one fix, and a walker stays within 100 m of it. */
const RECORDING_FIX_OPTIONS: FixOptions = {
  timeoutMs: 15_000,
  maximumAgeMs: 60_000,
}
/** A center is permanent, so it takes a fresher fix and waits longer for it. */
const CENTER_FIX_OPTIONS: FixOptions = {
  timeoutMs: 20_000,
  maximumAgeMs: 10_000,
}
/** A satellite fix is not timed by the phone's clock. */
const CLOCK_SKEW_MS = 30_000
/** Admits GPS and Wi-Fi. Cell towers and the approximate location setting report more. */
const MAX_CENTER_ACCURACY_M = 200

export type CenterResult =
  | { status: 'found'; fix: LocationFix }
  | { status: 'denied' | 'unavailable' | 'imprecise' }

export interface Places {
  repository: PlaceRepository
  /** Never rejects or prompts. Requests no fix without a subscription, permission and a place. */
  findCurrentPlace(): Promise<DictationPlace | null>
  /** Locates a new place. It is the app's only request for location permission. */
  requestCenter(): Promise<CenterResult>
}

interface PlacesDependencies extends RepositoryDependencies {
  accessStore: AccessStore
  errorReporter: ErrorReporter
  geolocation: Geolocation
  permissions: Permissions
}

export function createPlaces(dependencies: PlacesDependencies): Places {
  const { accessStore, errorReporter, geolocation, permissions } = dependencies
  const repository = createPlaceRepository(dependencies)

  async function requestValidFix(
    options: FixOptions
  ): Promise<LocationFix | null> {
    // The system can answer a new request with its last known fix.
    const oldestValidMs = Date.now() - options.maximumAgeMs - CLOCK_SKEW_MS
    const fix = await geolocation.requestFix(options)
    return fix && fix.accuracyM >= 0 && fix.measuredAtMs >= oldestValidMs
      ? fix
      : null
  }

  async function matchCurrentPlace(): Promise<DictationPlace | null> {
    const canMatch =
      accessStore.getState().isEntitled &&
      (await repository.listPlaces()).length > 0 &&
      (await permissions.getStatus('location')) === 'granted'
    if (!canMatch) return null
    const fix = await requestValidFix(RECORDING_FIX_OPTIONS)
    if (fix === null) return null
    // The places can change while the fix is pending.
    const place = findNearestPlace(await repository.listPlaces(), fix)
    return place && { placeId: place.id, lat: fix.lat, lon: fix.lon }
  }

  return {
    repository,
    findCurrentPlace: () =>
      matchCurrentPlace().catch((error: unknown) => {
        errorReporter.reportError(error)
        return null
      }),
    async requestCenter() {
      const permission = await permissions.requestPermission('location')
      if (permission !== 'granted') return { status: 'denied' }
      const fix = await requestValidFix(CENTER_FIX_OPTIONS)
      if (fix === null) return { status: 'unavailable' }
      if (fix.accuracyM > MAX_CENTER_ACCURACY_M) return { status: 'imprecise' }
      return { status: 'found', fix }
    },
  }
}
