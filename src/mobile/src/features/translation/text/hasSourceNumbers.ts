const THOUSANDS_SEPARATOR = /(\d)[.,\s](?=\d{3}(?!\d))/g
const ZERO_MINUTES = /:00\b/g
const HOURS_PER_HALF_DAY = 12

function listDigitRuns(text: string): string[] {
  return text.replace(THOUSANDS_SEPARATOR, '$1').match(/\d+/g) ?? []
}

/** "17 h" is a correct translation of "5 pm". */
function isSameHour(left: string, right: string): boolean {
  const hours = [Number(left), Number(right)]
  return (
    hours.every((hour) => hour <= 2 * HOURS_PER_HALF_DAY) &&
    (hours[0] - hours[1]) % HOURS_PER_HALF_DAY === 0
  )
}

/** Whether every number of `source` is in `translation`, in either language's notation. */
export function hasSourceNumbers(source: string, translation: string): boolean {
  const hasTwelveHourTime = /\d\s?[ap]\.?m\b/i.test(`${source} ${translation}`)
  const translatedRuns = listDigitRuns(translation)
  return listDigitRuns(source.replace(ZERO_MINUTES, '')).every((sourceRun) =>
    translatedRuns.some(
      (run) =>
        run === sourceRun || (hasTwelveHourTime && isSameHour(run, sourceRun))
    )
  )
}
