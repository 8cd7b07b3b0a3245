import type { Coordinates, Geolocation } from '@/services/Geolocation'
import type { PhoneState } from '../phone/phoneState'
import { phoneStore } from '../phone/phoneStore'

const COORDINATES: Record<PhoneState['location'], Coordinates | null> = {
  paris: { lat: 48.85837, lon: 2.29448 },
  london: { lat: 51.50073, lon: -0.12463 },
  unavailable: null,
}

export const previewGeolocation: Geolocation = {
  async requestFix() {
    const { location, permissions } = phoneStore.getState()
    const coordinates = COORDINATES[location]
    if (!coordinates || permissions.location !== 'granted') return null
    return { ...coordinates, accuracyM: 15, measuredAtMs: Date.now() }
  },
}
