import { extractNotes } from '../extractNotes'
import type { Notes, TimedText } from '../types'

export function createSegments(...texts: string[]): TimedText[] {
  return texts.map((text, index) => ({
    text,
    startSec: 10 * index,
    endSec: 10 * (index + 1),
  }))
}

export async function extractSectionTexts(
  section: Exclude<keyof Notes, 'summary'>,
  text: string,
  language = 'en'
) {
  const notes = await extractNotes({
    sentences: createSegments(text),
    language,
  })
  return notes[section].map((item) => item.text)
}
