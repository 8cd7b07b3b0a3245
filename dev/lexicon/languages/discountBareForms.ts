/** The share of its probability that a real word keeps when omissions explain all of it. */
const MINIMUM_RETAINED_SHARE = 0.02

/**
 * Takes from words such as "cant" and "numero" the occurrences that stand for "can't" and
 * "número". `omissionRate` is how often text has the bare form, relative to the full one.
 */
export function discountBareForms(
  frequencies: Map<string, number>,
  getBareForm: (word: string) => string,
  omissionRate: number
): Map<string, number> {
  const discounted = new Map(frequencies)
  for (const [word, probability] of frequencies) {
    const bareForm = getBareForm(word)
    const bareProbability = frequencies.get(bareForm)
    if (bareForm === word || bareProbability === undefined) continue
    const remainder =
      (discounted.get(bareForm) ?? 0) - omissionRate * probability
    discounted.set(
      bareForm,
      Math.max(remainder, MINIMUM_RETAINED_SHARE * bareProbability)
    )
  }
  return discounted
}
