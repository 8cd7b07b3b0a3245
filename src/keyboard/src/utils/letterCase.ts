/** Unlike `toUpperCase`, keeps ß a single letter. */
export function convertToUpperCase(text: string): string {
  return text.replace(/ß/g, 'ẞ').toUpperCase()
}

export function capitalizeWord(word: string): string {
  return convertToUpperCase(word.slice(0, 1)) + word.slice(1)
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
}

export function hasCapital(text: string): boolean {
  return text !== text.toLowerCase()
}

export function isAllCapitals(word: string): boolean {
  return hasCapital(word.slice(1)) && word === word.toUpperCase()
}

/** Adds to `spelling` the capitals that the user typed: the first, or all. */
export function applyTypedCase(spelling: string, typedText: string): string {
  if (isAllCapitals(typedText)) return convertToUpperCase(spelling)
  // "iPhone" keeps its own capitals at the start of a sentence.
  const [firstWord] = spelling.split(' ', 1)
  return hasCapital(typedText.charAt(0)) && !hasCapital(firstWord)
    ? capitalizeWord(spelling)
    : spelling
}
