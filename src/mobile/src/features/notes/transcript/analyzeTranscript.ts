import { loadLanguage } from '../languages/loadLanguage'
import { mapInBatches } from '../mapInBatches'
import type { NotesInput } from '../types'
import { analyzeSentence } from './analyzeSentence'
import { removeDisfluencies } from './removeDisfluencies'
import { listTermPairs } from './sentenceQueries'
import { splitClauses } from './splitClauses'
import { splitSentences } from './splitSentences'
import { recordTermUsage } from './termUsage'
import type { Sentence, Transcript } from './types'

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
    const fluentText = removeDisfluencies(spoken.text, language).trim()
    for (const clause of splitClauses(fluentText, language)) {
      const sentence = analyzeSentence(clause, spoken.startSec, language)
      if (sentence.wordCount > 0) appendSentence(transcript, sentence)
    }
  })
  return transcript
}
