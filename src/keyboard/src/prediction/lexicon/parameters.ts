/** Fitted together with the values in `tap/parameters.ts`. */
export const LANGUAGE_MODEL = {
  /** Word frequency is added to the trigram model, whose text is narrower than what people type. */
  unigramWeight: 0.023,
  /** A field often starts with a search term or a list item, and not with a sentence. */
  unigramWeightAtSentenceStart: 1.3,
  /** A word that no spelling list has is more often a typo than its frequency says. */
  unverifiedCost: 0.74,
}
