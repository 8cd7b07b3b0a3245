import { concatenateSamples } from '@/features/speech/concatenateSamples'
import { SAMPLE_RATE } from '@/services/Microphone'

const WORD_DURATION_SEC = 0.4

/** A quiet but non-zero stretch before each word, as between the words of a phrase. */
const WORD_GAP_LENGTH = 0.12 * SAMPLE_RATE
const FIRST_WORD_VALUE = 1000

const knownWords: string[] = []

function encodeWord(word: string) {
  if (!knownWords.includes(word)) knownWords.push(word)
  return new Int16Array(WORD_DURATION_SEC * SAMPLE_RATE)
    .fill(1)
    .fill(FIRST_WORD_VALUE + knownWords.indexOf(word), WORD_GAP_LENGTH)
}

/** Samples that `decodeSpeech` turns back into text. A number is a pause in seconds. */
export function encodeSpeech(...parts: (string | number)[]) {
  const chunks = parts.flatMap((part) =>
    typeof part === 'number'
      ? [new Int16Array(Math.round(part * SAMPLE_RATE))]
      : part.split(' ').map(encodeWord)
  )
  return concatenateSamples(chunks)
}

/** A `transcript` for the fake transcriber. Like Whisper, it makes a sentence of any fragment. */
export function decodeSpeech(samples: Int16Array) {
  const words = []
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index]
    if (value >= FIRST_WORD_VALUE && value !== samples[index - 1]) {
      words.push(knownWords[value - FIRST_WORD_VALUE])
    }
  }
  return words
    .join(' ')
    .replace(/^./, (letter) => letter.toUpperCase())
    .replace(/\w$/, '$&.')
}
