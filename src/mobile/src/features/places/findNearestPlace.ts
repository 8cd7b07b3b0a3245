import type { Coordinates, LocationFix } from '@/services/Geolocation'
import type { Place } from './placeSchema'

const EARTH_RADIUS_M = 6_371_009
/** Indoors, a Wi-Fi fix reports 30 to 100 m, which must still match the smallest place. */
const INDOOR_ACCURACY_M = 100

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180
}

/** The haversine formula. */
function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Among the places that contain `fix` and that it is accurate enough for, the nearest center. */
export function findNearestPlace(
  places: Place[],
  fix: LocationFix
): Place | null {
  const matches = places
    .filter(
      ({ radiusM }) => fix.accuracyM <= Math.max(radiusM, INDOOR_ACCURACY_M)
    )
    .map((place) => ({ place, distanceM: computeDistanceM(fix, place) }))
    .filter(({ place, distanceM }) => distanceM <= place.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
  return matches.at(0)?.place ?? null
}
