import SystemGeolocation from 'react-native-geolocation-service'
import type { Geolocation } from '../Geolocation'

export const nativeGeolocation: Geolocation = {
  requestFix: ({ timeoutMs, maximumAgeMs }) =>
    new Promise((resolve) => {
      SystemGeolocation.getCurrentPosition(
        ({ coords, timestamp }) =>
          resolve({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            measuredAtMs: timestamp,
          }),
        () => resolve(null),
        {
          timeout: timeoutMs,
          maximumAge: maximumAgeMs,
          // The defaults, about 100 m, cannot resolve the smallest radius.
          accuracy: { android: 'high', ios: 'nearestTenMeters' },
          // Android's dialog would interrupt a recording, and needs an Activity.
          showLocationDialog: false,
          // Continues with GPS alone when Google's Wi-Fi positioning is turned off.
          forceRequestLocation: true,
        }
      )
    }),
}
