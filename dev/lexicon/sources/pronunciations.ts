import { readFileSync } from 'node:fs'
import { requireSource } from './requireSource'

const DICTIONARY_PATH = '/usr/share/pocketsphinx/model/en-us/cmudict-en-us.dict'
/** Does not match a second pronunciation, such as "nice(2) N IY S". */
const ENTRY = /^([a-z']+) (.+)$/gm

export interface Pronunciation {
  word: string
  phonemes: string
}

/** Each word's first pronunciation in the CMU Pronouncing Dictionary. */
export function readPronunciations(): Pronunciation[] {
  const text = readFileSync(
    requireSource(DICTIONARY_PATH, 'apt-get install pocketsphinx-en-us'),
    'utf8'
  )
  return Array.from(text.matchAll(ENTRY), ([, word, phonemes]) => ({
    word,
    phonemes,
  }))
}
