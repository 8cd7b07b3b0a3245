import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { decode } from '@msgpack/msgpack'
import { isInAlphabet } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { gunzipSync, unzipSync } from 'fflate'
import { CACHE_DIRECTORY } from '../../cacheDirectory'
import { requireSource } from './requireSource'

const VERSION = '3.1.1'
const WHEEL_DIRECTORY = join(CACHE_DIRECTORY, 'lexicon')

/** As wordfreq lists the word. */
export function foldWord(spelling: string): string {
  return spelling.toLowerCase().replaceAll('ß', 'ss')
}

/** The probability of each lower-case word in wordfreq's list, most frequent first. */
export function readWordFrequencies(language: string): Map<string, number> {
  const wheelPath = requireSource(
    join(WHEEL_DIRECTORY, `wordfreq-${VERSION}-py3-none-any.whl`),
    `pip download --no-deps --dest ${WHEEL_DIRECTORY} wordfreq==${VERSION}`
  )
  const entryName = `wordfreq/data/large_${language}.msgpack.gz`
  const entries = unzipSync(readFileSync(wheelPath), {
    filter: ({ name }) => name === entryName,
  })
  // After a header, bucket i holds the words with a probability of -i centibels.
  const buckets = (decode(gunzipSync(entries[entryName])) as string[][]).slice(
    1
  )
  return new Map(
    buckets.flatMap((words, index) =>
      words
        .filter(isInAlphabet)
        .map((word) => [word, 10 ** (-index / 100)] as const)
    )
  )
}
