import { expect, it } from 'vitest'
import { readBundledResource } from '../../../test/readBundledResource'
import { openLexicon } from './lexiconFile'

const file = readBundledResource('en.lexicon')

it.each([
  ['en', 8_000_000],
  ['fr', 3_000_000],
  ['de', 3_000_000],
  ['es', 3_000_000],
])('bundles %s in at most %d bytes', (language, byteLimit) => {
  expect(readBundledResource(`${language}.lexicon`).length).toBeLessThanOrEqual(
    byteLimit
  )
})

it('views the file without copying it', () => {
  expect(openLexicon(file).bigrams.buffer === file.buffer).toBe(true)
})

it('opens a file at an unaligned offset', () => {
  const buffer = new Uint8Array(file.length + 1)
  buffer.set(file, 1)

  expect(openLexicon(buffer.subarray(1))).not.toBeNull()
})

it.each([
  ['an empty file', () => new Uint8Array()],
  ['a truncated file', () => file.subarray(0, -1)],
  ['another format version', () => file.slice().fill(0x31, 3, 4)],
  ['a zeroed page', () => file.slice().fill(0, 4_096_000, 4_100_096)],
])('rejects %s', (_, createFile) => {
  expect(openLexicon(createFile())).toBeNull()
})
