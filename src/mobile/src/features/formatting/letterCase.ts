/** True for "Paris" and "I"; false for "paris", "NASA" and "McCoy". */
export function isTitleCase(word: string): boolean {
  const lowerCaseWord = word.toLowerCase()
  return word !== lowerCaseWord && word === capitalizeWord(lowerCaseWord)
}

/** Leaves addresses and words with their own capitals, such as "iPhone", unchanged. */
export function capitalizeWord(word: string): string {
  if (word !== word.toLowerCase() || /@|\.\w\w/.test(word)) return word
  return word.charAt(0).toUpperCase() + word.slice(1)
}
