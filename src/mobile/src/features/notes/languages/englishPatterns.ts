const LEADING_MARKERS = [
  /okay|ok|yeah|yep|yes|oh|ah|mm-hmm|uh-huh|mm|alright|all right/,
  /anyway|actually|basically|and|but|then|'kay|'cause|I mean/,
  /so(?! far| that| many| much)/,
  /well(?! done| over| under)/,
  // Markers only before a comma.
  /(?:right|now|no|like|look|sure|great|good|fine|perfect|also|sorry|you know|hi|hello|hey|honestly|you're right|to be honest)(?=,)/,
]

const INNER_MARKERS = [
  /,? \b(?:mm-hmm|uh-huh|eh|ah|yeah|basically|sorta|kinda)\b,?/,
  /, (?:like|well|okay|sorry|mm),/,
  // Not the verb of "do you know" or "you know that".
  /,? (?:you know|I mean)\b(?<!\b(?:do|did|don't|if|as|let|what|sure|since) \w+ \w+)(?! (?:that|how|what|if|when|where|who|why|about)\b),?/,
  // "sort of" and "kind of", but not the noun of "this kind of".
  / (?=(?:sort|kind) of\b)(?<!\b(?:a|the|this|that|what|which|some|any|same|different|one|new|every|other|right|wrong) )\w+ of/,
  /,? (?:or (?:something|whatever)|and (?:stuff|things))(?: like that)?(?=[.,?])/,
  /, (?:okay|right|so|well)(?=\.?$)/,
  // A determiner without its noun: "the, we".
  /\b(?:the|our),? (?=(?:we|they|I'm|I'll|it's)\b)/,
  // A conjunction without its clause.
  /,? (?:and|but)(?=\.?$)/,
]

const CLAUSE_BOUNDARIES = [
  /[,;] (?=(?:and|but|so) )/,
  // A conjunction needs no comma when a subject follows it.
  /,? (?=(?:and|but|so)(?: then)? (?:I|we|you|it|they|there)\b)/,
  // A comma before a subject, unless it ends a condition.
  /,(?<!\b[Ii]f [^,]*,) (?=(?:I|we|you|it's)\b)/,
]

const QUESTION_OPENINGS = [
  // "what's", "when do" and "how much is", but not "what we do".
  /(?:who|what|when|where|why|how|which)(?:'s|(?: (?!i |we |you |it |they )\w+)? (?:is|are|was|do|does|did|will|would|can|should|about))/,
  // "who pays".
  /who \w+s/,
  // An auxiliary before its subject.
  /(?:is|are|was|does|did|has|will|would|can|could|should|shall) (?:i|we|you|he|she|they|it|that|there|the|my|your|our|anyone|someone)/,
  // These two also open an imperative: "do it", "have the".
  /(?:do|have) (?:i|we|you|they)/,
]

function joinAlternatives(patterns: RegExp[]): string {
  return `(?:${patterns.map(({ source }) => source).join('|')})`
}

export const ENGLISH_PATTERNS = {
  leadingMarkerPattern: new RegExp(
    `^(?:${joinAlternatives(LEADING_MARKERS)}[,.]?\\s+)+`,
    'i'
  ),
  innerMarkerPattern: new RegExp(joinAlternatives(INNER_MARKERS), 'gi'),
  clauseBoundaryPattern: new RegExp(joinAlternatives(CLAUSE_BOUNDARIES), 'g'),
  questionOpeningPattern: new RegExp(
    `^${joinAlternatives(QUESTION_OPENINGS)}\\b`
  ),
}
