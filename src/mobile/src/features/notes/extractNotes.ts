import type { Notes, NotesInput } from './types'

const SUMMARY_SENTENCE_COUNT = 2
const MAX_KEY_POINT_COUNT = 5

export async function extractNotes({ sentences }: NotesInput): Promise<Notes> {
  const items = sentences.flatMap(({ text, startSec }) =>
    text
      .split(/(?<=[.!?])\s+/)
      .filter((sentence) => sentence.trim() !== '')
      .map((sentence) => ({ text: sentence.trim(), startSec }))
  )
  const statements = items.filter(({ text }) => text.split(' ').length > 9)
  return {
    summary: statements
      .slice(0, SUMMARY_SENTENCE_COUNT)
      .map(({ text }) => text)
      .join(' '),
    keyPoints: statements
      .slice(SUMMARY_SENTENCE_COUNT)
      .slice(0, MAX_KEY_POINT_COUNT),
    decisions: items.filter(({ text }) =>
      /\bwe (decided|agreed)\b/i.test(text)
    ),
    actionItems: items.filter(({ text }) =>
      /^[A-Z]\w* will (?!not)/.test(text)
    ),
    openQuestions: items.slice(-1).filter(({ text }) => text.endsWith('?')),
  }
}
