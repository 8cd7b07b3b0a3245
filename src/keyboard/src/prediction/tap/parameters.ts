/*
 * A cost is a negative natural logarithm of a probability: 2.3 more is ten times less likely.
 * The values were fitted together (docs/typing-accuracy.md), so change one only with
 * `npm run bench:typing` at hand. Those for accents, hyphens, shorthand and derived words are estimates,
 * since the English data has no such errors.
 */

/** Where touches land around the key that was aimed at, in key units. */
export const TOUCH_MODEL = {
  deviationX: 0.283,
  deviationY: 0.203,
  /** Thumbs fall short of the outer keys, by this share of their distance from the middle. */
  inwardPull: 0.009,
  /** Between the horizontal errors of consecutive touches. */
  errorCorrelation: 0.166,
  /** A slip is a rare touch with `slipScale` times the usual deviation. */
  slipCost: 3.4,
  slipScale: 1.8,
  /** Of touches meant for the space bar, from its middle line. */
  spaceDeviation: 0.5,
}

export const EDIT_COSTS = {
  omittedAccent: 1.5,
  wrongAccent: 4.5,
  /** Vowels that sound alike when unstressed: "seperate". */
  similarVowel: 4.9,
  /** Any two vowels, or consonants that sound alike: "sence". */
  similarLetter: 7.8,
  wrongLetter: 10.3,
  /** Added at most, since people rarely get either end of a word wrong. */
  wrongFirstLetter: 1.5,
  wrongLastLetter: 0.8,

  omittedApostrophe: 1,
  omittedHyphen: 3,
  /** One of a doubled letter: "ocasion". */
  omittedDouble: 1.7,
  /** A vowel, or a consonant that is often silent: "goverment". */
  omittedWeakLetter: 4,
  omittedLetter: 5.9,
  omittedFirstLetter: 6.1,

  /** The same letter twice: "untill". */
  extraDouble: 4.5,
  /** A silent "e", or a letter that was typed just before: "truely", "particlular". */
  extraLikelyLetter: 6.3,
  extraLetter: 8.5,
  extraFirstLetter: 9.2,

  /** "teh" */
  swap: 4.5,
  /** Three letters in another order: "revelant". */
  reordering: 5.4,
  /** "rememember" */
  repeatedPair: 8.8,
  /** One of the language's respellings: "fone". */
  respelling: 5.8,
  omittedSpace: 5.2,
  letterForSpace: 4.8,
}

/** What it costs to keep a word as typed. A correction must cost less. */
export const KEEP_COSTS = {
  /** A lexicon word. The weight is under 1, so a rare word is not lost to a frequent neighbor. */
  known: 0.6,
  knownWeight: 0.86,
  /** A clean touch keeps "u" even where "I" is likely, and a touch near their border does not. */
  shorthand: 7.5,
  /** A known word with an affix, or a compound of two. The weight applies to its rarest part. */
  derived: 13,
  derivedWeight: 0.4,
  /** Any other word. It costs more the longer and the less word-like it is. */
  unknown: 7.5,
  perCharacter: 0.13,
  characterWeight: 0.74,
  /** An unknown word is less likely where the previous words leave little choice. */
  backoffWeight: 0.26,
}

export const CASE_COSTS = {
  /** Shift in the middle of a sentence speaks against a common word. */
  capitalizedCommonWord: 3.5,
  /** An automatic capital is no evidence of a name. */
  nameAtSentenceStart: 0.2,
  /** People who type a name without shift seldom look for it in the bar. */
  nameCompletion: 1.5,
  /** Taken off the cost of keeping a word typed with shift, which is usually a name. */
  capitalizedDiscount: 3.7,
  /** Taken off the cost of keeping a word in capitals, which is usually an abbreviation. */
  allCapitalsDiscount: 6.5,
}

/** For a touch between the bottom letter row and the space bar. */
export const SPACE_BAR_EDGE = {
  /** Rows above the bar's middle at which a touch favors neither. */
  neutralDistance: 0.5,
  costPerRow: 18,
  /** A stray letter can still be corrected to a space, and a stray space is final. */
  letterPreference: 5,
  /** However sure the language model is, a touch well inside a key belongs to that key. */
  maximumTextEvidence: 5,
  /** After a space, a letter is likelier than the second space that types a period. */
  secondSpaceCost: 1.5,
}
