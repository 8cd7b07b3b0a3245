/*
 * A cost is a negative natural logarithm of a probability: 2.3 more is ten times less likely.
 * The values were fitted together (docs/typing-accuracy.md), so change one only with
 * `npm run bench:typing` at hand. Those for accents, hyphens, shorthand and derived words are estimates,
 * since the English data has no such errors.
 */

/** Where touches land around the key that was aimed at, in key units. */
export const TOUCH_MODEL = {
  deviationX: 0.294,
  deviationY: 0.197,
  /** Thumbs fall short of the outer keys, by this share of their distance from the middle. */
  inwardPull: 0.013,
  /** The correlation of a touch's downward and inward errors, since each thumb moves along an arc. */
  thumbSkew: 0.17,
  /** A slip is a rare touch with `slipScale` times the usual deviation. */
  slipCost: 4.5,
  slipScale: 1.8,
  /** Of touches meant for the space bar, from its middle line. */
  spaceDeviation: 0.5,
}

/** How much touch errors in one direction support a reading. */
export const HAND_OFFSET = {
  /** For the mean error of the word's touches. */
  wordWeight: 0.268,
  /** For the errors of consecutive touches. */
  consecutiveWeight: 0.05,
}

/** The weight of the previous words in a correction. Completions and glides are more accurate at 1. */
export const CONTEXT_WEIGHT = 1.25

export const EDIT_COSTS = {
  omittedAccent: 1.5,
  wrongAccent: 4.5,
  /** Vowels that sound alike when unstressed: "seperate". */
  similarVowel: 5.4,
  /** Any two vowels, or consonants that sound alike: "sence". */
  similarLetter: 8.3,
  wrongLetter: 10.3,
  /** Added at most, since people rarely get either end of a word wrong. */
  wrongFirstLetter: 1.5,
  wrongLastLetter: 1.6,

  omittedApostrophe: 1.2,
  omittedHyphen: 3,
  /** One of a doubled letter: "ocasion". */
  omittedDouble: 1.8,
  /** A vowel, or a consonant that is often silent: "goverment". */
  omittedWeakLetter: 4.2,
  omittedLetter: 6.1,
  omittedFirstLetter: 6.8,

  /** The same letter twice: "untill". */
  extraDouble: 5.7,
  /** A silent "e", or a letter that was typed just before: "truely", "particlular". */
  extraLikelyLetter: 6.5,
  extraLetter: 9.2,
  extraFirstLetter: 10.1,

  /** "teh" */
  swap: 4.7,
  /** Three letters in another order: "revelant". */
  reordering: 5.8,
  /** "rememember" */
  repeatedPair: 9,
  /** One of the language's respellings: "fone". */
  respelling: 5.8,
  /** A word that sounds the same: "peace" for "piece". */
  homophone: 4,
  omittedSpace: 7.7,
  letterForSpace: 5.6,
}

/** What it costs to keep a word as typed. A correction must cost less. */
export const KEEP_COSTS = {
  /** A lexicon word. The weight is under 1, so a rare word is not lost to a frequent neighbor. */
  known: 0.089,
  knownWeight: 0.877,
  /** A clean touch keeps "u" even where "I" is likely, and a touch near their border does not. */
  shorthand: 7.5,
  /** A known word with an affix, or a compound of two. The weight applies to its rarest part. */
  derived: 13,
  derivedWeight: 0.4,
  /** Any other word. It costs more the longer and the less word-like it is. */
  unknown: 8.6,
  perCharacter: 0.297,
  characterWeight: 0.634,
  /** An unknown word is less likely where the previous words leave little choice. */
  backoffWeight: 0.15,
  /** Taken off the cost of an unknown word that is a known one with a final "s". */
  pluralDiscount: 3.5,
}

export const CASE_COSTS = {
  /** Shift in the middle of a sentence speaks against a common word. */
  capitalizedCommonWord: 2.6,
  /** An automatic capital is no evidence of a name. */
  nameAtSentenceStart: 1.2,
  /** People who type a name without shift seldom look for it in the bar. */
  nameCompletion: 1.5,
  /** Taken off the cost of keeping a word typed with shift, which is usually a name. */
  capitalizedDiscount: 4.7,
  /** The same for a word in capitals, which is usually an abbreviation. */
  allCapitalsDiscount: 6.5,
  /** The same for an unknown word at a sentence start, per letter that it lacks to be a long name. */
  shortNameDiscount: 1.1,
  /** Per unit of a name's rarity. A capitalized word near a rare name is often a variant of it. */
  nameRarityWeight: 1.3,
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
