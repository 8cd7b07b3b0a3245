export interface Coordinates {
  lat: number
  lon: number
}

export interface LocationFix extends Coordinates {
  /** The radius of uncertainty. Negative when the coordinates are invalid. */
  accuracyM: number
  /** Unix milliseconds of the measurement. */
  measuredAtMs: number
}

export interface FixOptions {
  timeoutMs: number
  /** A cached fix younger than this is returned at once. */
  maximumAgeMs: number
}

export interface Geolocation {
  /** Never shows a prompt. Null without permission, with location turned off, or on timeout. */
  requestFix(options: FixOptions): Promise<LocationFix | null>
}
