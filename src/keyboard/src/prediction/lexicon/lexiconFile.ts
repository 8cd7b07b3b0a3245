import type { Trie } from './trie'

/** Views into one lexicon file. docs/lexicons.md describes the format. */
export interface Lexicon extends Trie {
  /** Per node: an index into `caseMasks` and the flags of `wordAttributes.ts`. */
  attributes: Uint8Array
  /** Bit i is set when character i of the word is a capital. */
  caseMasks: Uint32Array
  /** Quantized costs of a character given the two before it. */
  characterCosts: Uint8Array
  /** Pairs of nodes whose words sound the same. Empty in a language without pronunciations. */
  homophones: Uint32Array
  /** Per node. Empty, like the sections below, in a language without n-grams. */
  wordClasses: Uint8Array
  /** Quantized costs by pair of classes. */
  classCosts: Uint8Array
  /** Packed (node of the previous word, backoff cost), ascending. */
  bigramContexts: Uint32Array
  /** Where each context's entries start in `bigrams`, and where the last one ends. */
  bigramOffsets: Uint32Array
  /** Packed (node, cost), ascending within a context. */
  bigrams: Uint32Array
  /** Packed (index in `bigrams` of the previous two words, backoff cost), ascending. */
  trigramContexts: Uint32Array
  trigramOffsets: Uint32Array
  trigrams: Uint32Array
}

/** "OQL2" in little-endian order. The digit is the format version. */
export const MAGIC_NUMBER = 0x324c514f

// The 32-bit sections come first, which keeps them aligned without padding.
const UINT32_SECTIONS = [
  'descendantCounts',
  'caseMasks',
  'homophones',
  'bigramContexts',
  'bigramOffsets',
  'bigrams',
  'trigramContexts',
  'trigramOffsets',
  'trigrams',
] as const
const UINT8_SECTIONS = [
  'symbols',
  'wordCosts',
  'bestCosts',
  'attributes',
  'characterCosts',
  'wordClasses',
  'classCosts',
] as const
export const SECTIONS = [...UINT32_SECTIONS, ...UINT8_SECTIONS]

/** The magic number, the checksum, then each section's length in bytes. */
const HEADER_LENGTH = 2 + SECTIONS.length
const UINT32_BYTES = Uint32Array.BYTES_PER_ELEMENT

/** Reading every byte takes ten times the keyboard's start budget in an interpreter. */
const CHECKSUM_SAMPLE_COUNT = 4096

export function computeSampledChecksum(body: Uint8Array): number {
  // An odd stride reaches every byte position of the 32-bit sections.
  const stride = Math.floor(body.length / CHECKSUM_SAMPLE_COUNT) | 1
  let checksum = 0
  for (let index = 0; index < body.length; index += stride) {
    checksum = (checksum * 31 + body[index]) | 0
  }
  return checksum >>> 0
}

/** Returns null for a file that is truncated, corrupt or of another format version. */
export function openLexicon(file: Uint8Array): Lexicon | null {
  if (file.length < HEADER_LENGTH * UINT32_BYTES) return null
  const bytes =
    file.byteOffset % UINT32_BYTES === 0 ? file : new Uint8Array(file)
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_LENGTH)
  const body = bytes.subarray(header.byteLength)
  const [magicNumber, checksum, ...byteLengths] = header
  const isValid =
    magicNumber === MAGIC_NUMBER &&
    byteLengths.reduce((sum, length) => sum + length) === body.length &&
    checksum === computeSampledChecksum(body)
  if (!isValid) return null

  let offset = body.byteOffset
  const sections = SECTIONS.map((name, index) => {
    const view =
      index < UINT32_SECTIONS.length
        ? new Uint32Array(
            body.buffer,
            offset,
            byteLengths[index] / UINT32_BYTES
          )
        : new Uint8Array(body.buffer, offset, byteLengths[index])
    offset += view.byteLength
    return [name, view]
  })
  return Object.fromEntries(sections)
}
