const LETTERS = 'abcdefghijklmnopqrstuvwxyz'
/** Spellers confuse the letters of a group. Any other substitution usually spells a name. */
const CONFUSABLE_GROUPS = ['aeiouy', 'csz', 'ck', 'mn', 'dt', 'bv']

/**
 * By word length: how many times more frequent a neighbor must be to explain a word as its
 * typo. A short word is one edit from a frequent word by chance.
 */
const TYPO_FREQUENCY_RATIOS = [Infinity, Infinity, 3000, 2000, 300, 50, 10, 4]

/** Whether `word`, which no spelling list has, is one edit from a far more frequent word. */
export function isProbableTypo(
  word: string,
  frequencies: Map<string, number>
): boolean {
  const ratio =
    TYPO_FREQUENCY_RATIOS[
      Math.min(word.length, TYPO_FREQUENCY_RATIOS.length - 1)
    ]
  const threshold = ratio * (frequencies.get(word) ?? 0)
  return listSingleEdits(word).some(
    (neighbor) => (frequencies.get(neighbor) ?? 0) > threshold
  )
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
