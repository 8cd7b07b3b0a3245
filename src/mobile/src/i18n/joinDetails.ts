// The no-break space keeps a wrapped line from starting with the dot.
const SEPARATOR = '\u00A0· '

/** Returns `9:32 · 14 words · Mail`, without the details that are absent. */
export function joinDetails(
  details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(SEPARATOR)
}
