export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

export function hasCapital(text: string): boolean {
  return text !== text.toLowerCase()
}

export function isAllCapitals(word: string): boolean {
  return hasCapital(word.slice(1)) && word === word.toUpperCase()
}

/** Adds to `spelling` the capitals that the user typed: the first, or all. */
export function applyTypedCase(spelling: string, typedText: string): string {
  if (isAllCapitals(typedText)) return spelling.toUpperCase()
  // "iPhone" keeps its own capitals at the start of a sentence.
  const [firstWord] = spelling.split(' ', 1)
  return hasCapital(typedText.charAt(0)) && !hasCapital(firstWord)
    ? capitalizeWord(spelling)
    : spelling
}
