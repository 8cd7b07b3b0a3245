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
