const LETTERS = 'abcdefghijklmnopqrstuvwxyz'
/** Spellers confuse the letters of a group. Any other substitution usually spells a name. */
const CONFUSABLE_GROUPS = ['aeiouy', 'csz', 'ck', 'mn', 'dt', 'bv']

/**
 * By word length: how many times more frequent a neighbor must be to explain a word as its
 * typo. A short word is one edit from a frequent word by chance.
 */
const TYPO_FREQUENCY_RATIOS = [Infinity, Infinity, 3000, 2000, 300, 50, 10, 4]

/** Shorter words share their consonants by chance. */
const MINIMUM_SKELETON_WORD_LENGTH = 7
const SKELETON_FREQUENCY_RATIO = 20

/**
 * Returns a test for words that no spelling list has: whether a far more frequent word is one
 * edit away, or differs only in its vowels and doubled letters.
 */
export function createTypoDetector(
  frequencies: Map<string, number>
): (word: string) => boolean {
  const skeletonFrequencies = new Map<string, number>()
  for (const [word, probability] of frequencies) {
    if (word.length < MINIMUM_SKELETON_WORD_LENGTH) continue
    const skeleton = getSkeleton(word)
    skeletonFrequencies.set(
      skeleton,
      Math.max(skeletonFrequencies.get(skeleton) ?? 0, probability)
    )
  }

  return (word) => {
    const probability = frequencies.get(word) ?? 0
    const ratio =
      TYPO_FREQUENCY_RATIOS[
        Math.min(word.length, TYPO_FREQUENCY_RATIOS.length - 1)
      ]
    return (
      listSingleEdits(word).some(
        (neighbor) => (frequencies.get(neighbor) ?? 0) > ratio * probability
      ) ||
      (word.length >= MINIMUM_SKELETON_WORD_LENGTH &&
        (skeletonFrequencies.get(getSkeleton(word)) ?? 0) >
          SKELETON_FREQUENCY_RATIO * probability)
    )
  }
}

/** The word without its inner vowels and repeated letters. */
function getSkeleton(word: string): string {
  return word.replace(/(.)\1+/g, '$1').replace(/(?<=.)[aeiouy]+(?=.)/g, '')
}

function listSingleEdits(word: string): string[] {
  const edits = []
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index)
    const tail = word.slice(index)
    for (const letter of LETTERS) edits.push(head + letter + tail)
    // A final "s" is more often an unlisted plural than a slip.
    if (tail === '' || tail === 's') continue
    edits.push(head + tail.slice(1))
    edits.push(head + tail.charAt(1) + tail[0] + tail.slice(2))
    const confusableLetters = CONFUSABLE_GROUPS.filter((group) =>
      group.includes(tail[0])
    ).join('')
    for (const letter of confusableLetters)
      edits.push(head + letter + tail.slice(1))
  }
  return edits
}
