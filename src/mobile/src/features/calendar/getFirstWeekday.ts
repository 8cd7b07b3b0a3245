import type { Day } from 'date-fns'

const SUNDAY = 0
const MONDAY = 1
const FRIDAY = 5
const SATURDAY = 6

// From Unicode CLDR 48, because Hermes has no Intl.Locale week data.
const SUNDAY_REGIONS =
  `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
  MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`.split(
    /\s+/
  )
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ')

/** Returns the day that starts the week in the region of a BCP 47 tag. Sunday is 0. */
export function getFirstWeekday(languageTag: string): Day {
  const region = /-([A-Z]{2})(?:-|$)/.exec(languageTag)?.[1] ?? ''
  if (SUNDAY_REGIONS.includes(region)) return SUNDAY
  if (SATURDAY_REGIONS.includes(region)) return SATURDAY
  return region === 'MV' ? FRIDAY : MONDAY
}
