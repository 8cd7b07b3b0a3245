/** The German articles that never stand alone as a pronoun, and inflected greetings. */
const GERMAN_DETERMINER =
  /(^|\s)(am|im|zum|zur|vom|beim|ins|[mdk]?eine[mnrs]?|guten|vielen|(an|auf|aus|bei|für|in|mit|nach|über|um|vor) (das|de[mnr]|die)) ?$/i
/** An adjective before its noun, or a superlative: "eine gute Idee", "am besten". */
const GERMAN_ADJECTIVE_PHRASE = /^[^\s.,!?]+ ([^\s.,!?]+ )?[A-ZÄÖÜ]|^\S+sten\b/
/** A question that opens with a plural verb addresses the reader: "Können Sie". */
const GERMAN_QUESTION_VERB =
  /\b(Können|Könnten|Würden|Möchten|Wollen|Haben|Hätten|Sind|Wären) ?$/

/** A noun or the formal address, spelled like a lower-case word: "am Morgen". */
export function startsWithGermanCapital(
  text: string,
  textBefore: string
): boolean {
  return /^Sie\b/.test(text)
    ? GERMAN_QUESTION_VERB.test(textBefore)
    : GERMAN_DETERMINER.test(textBefore) && !GERMAN_ADJECTIVE_PHRASE.test(text)
}
