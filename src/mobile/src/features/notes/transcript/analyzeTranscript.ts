import { countWords } from '@/features/formatting/countWords'
import { capitalizeWord } from '@/features/formatting/letterCase'
import { matchCues } from '../cueMatching'
import { loadLanguage, type Language } from '../languages/loadLanguage'
import { mapInBatches } from '../mapInBatches'
import type { NoteItem, NotesInput } from '../types'
import { parseWords } from './parseWords'
import { removeDisfluencies } from './removeDisfluencies'
import { listTermPairs } from './sentenceQueries'
import { splitClauses } from './splitClauses'
import { hasFinalMark, splitSentences } from './splitSentences'
import { recordTermUsage } from './termUsage'
import type { Sentence, Transcript, Word } from './types'

/** Fluent speech repeats a stop word sooner than a content word: "the size of the image". */
const TERM_REPEAT_DISTANCE = 3
const STOP_WORD_REPEAT_DISTANCE = 2

/** Whether a word, or its beginning, comes back at once: "a look likes a tro a tropical fruit". */
function hasFalseStart(words: Word[]): boolean {
  return words.some(({ symbol, term }, index) =>
    words
      .slice(
        index + 1,
        index + 1 + (term ? TERM_REPEAT_DISTANCE : STOP_WORD_REPEAT_DISTANCE)
      )
      .some((later) =>
        term ? later.term?.startsWith(term) : later.symbol === symbol
      )
  )
}

function analyzeSentence(
  spoken: NoteItem,
  language: Language | null
): Sentence[] {
  const fluentText = removeDisfluencies(spoken.text, language).trim()
  return splitClauses(fluentText, language).map((clause) => {
    const markers = language?.leadingMarkerPattern.exec(clause)?.[0] ?? ''
    const text = clause.slice(markers.length).replace(/[,;:，、]$/, '')
    const words = parseWords(clause, language)
    const matches = language
      ? matchCues(
          words.map(({ symbol }) => symbol),
          language.cueTrie
        )
      : []
    const lastWord = text.slice(text.lastIndexOf(' ') + 1).replace(/[.…]+$/, '')
    return {
      text: text.replace(/[^\s¿¡]+/, capitalizeWord),
      startSec: spoken.startSec,
      words,
      bodyIndex: markers ? parseWords(markers, language).length : 0,
      wordCount: countWords(text),
      terms: new Set(words.flatMap(({ term }) => term ?? [])),
      matches,
      cues: new Set(matches.map(({ cue }) => cue)),
      isQuestion: /[?？؟]/.test(text.slice(-2)),
      isComplete: !language?.danglingWords.has(lastWord),
      isFluent: hasFinalMark(text) && !(language && hasFalseStart(words)),
    }
  })
}

function appendSentence(transcript: Transcript, sentence: Sentence): void {
  for (const term of [...sentence.terms, ...listTermPairs(sentence)]) {
    const sentenceIndices = transcript.termIndex.get(term) ?? []
    sentenceIndices.push(transcript.sentences.length)
    transcript.termIndex.set(term, sentenceIndices)
  }
  recordTermUsage(transcript.termUsage, sentence)
  transcript.sentences.push(sentence)
  transcript.wordOffsets.push(transcript.wordCount)
  transcript.wordCount += sentence.wordCount
}

/** Turns transcript segments into clean sentences with their terms and cues. */
export async function analyzeTranscript(
  input: NotesInput
): Promise<Transcript> {
  const language = loadLanguage(input)
  const transcript: Transcript = {
    language,
    sentences: [],
    wordOffsets: [],
    wordCount: 0,
    termIndex: new Map(),
    termUsage: new Map(),
  }
  await mapInBatches(splitSentences(input.sentences, language), (spoken) => {
    for (const sentence of analyzeSentence(spoken, language)) {
      if (sentence.wordCount > 0) appendSentence(transcript, sentence)
    }
  })
  return transcript
}
