import type { Coordinates } from '@/services/Geolocation'

/** Four decimals resolve 11 m. Map apps accept this form in every locale. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`
}
