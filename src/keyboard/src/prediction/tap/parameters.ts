/*
 * A cost is a negative natural logarithm of a probability: 2.3 more is ten times less likely.
 * The values were fitted together (docs/typing-accuracy.md), so change one only with
 * `npm run bench:typing` at hand. Those for accents, hyphens and derived words are estimates,
 * since the English data has no such errors.
 */

/** Where touches land around the key that was aimed at, in key units. */
export const TOUCH_MODEL = {
  deviationX: 0.28,
  deviationY: 0.19,
  /** The pad of a finger lands below its tip. */
  offsetY: 0.03,
  /** Thumbs fall short of the outer keys, by this share of their distance from the middle. */
  inwardPull: 0.013,
  /** The share of a touch's horizontal error that the next touch repeats. */
  driftShare: 0.14,
  /** A slip is a rare touch with `slipScale` times the usual deviation. */
  slipCost: 4.5,
  slipScale: 2.05,
  /** Of touches meant for the space bar, from its middle line. */
  spaceDeviation: 0.5,
}

export const EDIT_COSTS = {
  omittedAccent: 1.5,
  wrongAccent: 4.5,
  /** Vowels that sound alike when unstressed: "seperate". */
  similarVowel: 5.4,
  /** Any two vowels, or consonants that sound alike: "defence". */
  similarLetter: 7.2,
  wrongLetter: 10.7,
  /** Added at most, since people rarely get either end of a word wrong. */
  wrongFirstLetter: 1.1,
  wrongLastLetter: 1.1,

  omittedApostrophe: 1.1,
  omittedHyphen: 3,
  /** One of a doubled letter: "ocasion". */
  omittedDouble: 1.9,
  /** A vowel, or a consonant that is often silent: "goverment". */
  omittedWeakLetter: 4.3,
  omittedLetter: 5.4,
  omittedFirstLetter: 7,

  /** The same letter twice: "untill". */
  extraDouble: 5,
  /** A silent "e", or a letter that was typed just before: "truely", "particlular". */
  extraLikelyLetter: 6.9,
  extraLetter: 8,
  extraFirstLetter: 9.2,

  /** "teh" */
  swap: 4.6,
  /** Three letters in another order: "revelant". */
  reordering: 8.1,
  /** "rememember" */
  repeatedPair: 8.2,
  /** One of the language's respellings: "fone". */
  respelling: 5.7,
  omittedSpace: 6.1,
  letterForSpace: 3.7,
}

/** What it costs to keep a word as typed. A correction must cost less. */
export const KEEP_COSTS = {
  /** A lexicon word. The weight is under 1, so a rare word is not lost to a frequent neighbor. */
  known: 0.4,
  knownWeight: 0.89,
  /** A known word with an affix, or a compound of two. The weight applies to its rarest part. */
  derived: 13,
  derivedWeight: 0.4,
  /** Any other word. It costs more the longer and the less word-like it is. */
  unknown: 7.6,
  perCharacter: 0.25,
  characterWeight: 0.66,
  /** An unknown word is less likely where the previous words leave little choice. */
  backoffWeight: 0.3,
}

export const CASE_COSTS = {
  /** Shift in the middle of a sentence speaks against a common word. */
  capitalizedCommonWord: 2.4,
  /** An automatic capital is no evidence of a name. */
  nameAtSentenceStart: 0.6,
  /** People who type a name without shift seldom look for it in the bar. */
  nameCompletion: 1.5,
  /** Taken off the cost of keeping a word typed with shift, which is usually a name. */
  capitalizedDiscount: 3.4,
  /** Taken off the cost of keeping a word in capitals, which is usually an abbreviation. */
  allCapitalsDiscount: 4,
}

/** For a touch between the bottom letter row and the space bar. */
export const SPACE_BAR_EDGE = {
  /**
   * Rows above the bar's middle at which the touch favors neither. It lies inside the bar,
   * because a stray letter can still be corrected and a stray space cannot.
   */
  neutralDistance: 0.37,
  costPerRow: 22,
  /** However sure the language model is, a touch well inside a key belongs to that key. */
  maximumTextEvidence: 9,
  /** Of a space that ends no word, as after punctuation. */
  emptyWordCost: 8,
}
