import { capitalizeWord, convertToUpperCase } from '../utils/letterCase'

export { capitalizeWord }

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
