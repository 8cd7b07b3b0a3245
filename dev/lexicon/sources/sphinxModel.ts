import { readFileSync } from 'node:fs'
import type { Distribution, TrigramModel } from '../types'
import { requireSource } from './requireSource'

const MODEL_PATH = '/usr/share/pocketsphinx/model/en-us/en-us.lm.bin'

// The file is a reversed trie: a word, then the word before it, then the one before that.
const SIGNATURE = 'Trie Language Model\x03'
const QUANTIZER_BITS = 16
const QUANTIZER_TABLE_BYTES = 4 * 2 ** QUANTIZER_BITS
/** A float probability, a float backoff weight and the index of the first bigram. */
const UNIGRAM_BYTES = 12
const LOGARITHM_BASE = 1.0001

// Indexes of the quantizer's tables, and of the fields in a row of each bit-packed table.
const QUANTIZER_TABLE = { bigramProbability: 0, trigramProbability: 2 }
const BIGRAM_FIELD = { lastWord: 0, probability: 2, firstTrigram: 3 }
const TRIGRAM_FIELD = { firstWord: 0, probability: 1 }

interface BitTable {
  readField(rowIndex: number, fieldIndex: number): number
  endOffset: number
}

interface Unigram {
  probability: number
  backoffWeight: number
  firstBigram: number
}

interface ModelFile {
  words: string[]
  bigramTable: BitTable
  trigramTable: BitTable
  /** Also defined one past the last word, where the last word's bigrams end. */
  readUnigram(word: number): Unigram
  dequantizeWeight(tableIndex: number, code: number): number
}

/** Reads CMU Sphinx's binary trigram model. */
export function readSphinxModel(): TrigramModel {
  const file = openModelFile()
  const unigrams = file.words.map((_, word) => file.readUnigram(word))
  const model: TrigramModel = {
    words: file.words,
    unigramProbabilities: unigrams.map(({ probability }) => probability),
    bigrams: unigrams.map(({ backoffWeight }) =>
      createDistribution(backoffWeight)
    ),
    trigrams: unigrams.map(() => new Map()),
  }
  unigrams.forEach(({ firstBigram }, word) => {
    const end = file.readUnigram(word + 1).firstBigram
    for (let bigram = firstBigram; bigram < end; bigram++)
      addNgrams(model, file, word, bigram)
  })
  return model
}

/** Adds row `bigram`, which predicts `word`, and the trigrams that end in the same two words. */
function addNgrams(
  model: TrigramModel,
  { bigramTable, trigramTable, dequantizeWeight }: ModelFile,
  word: number,
  bigram: number
): void {
  const lastWord = bigramTable.readField(bigram, BIGRAM_FIELD.lastWord)
  model.bigrams[lastWord].probabilities.set(
    word,
    dequantizeWeight(
      QUANTIZER_TABLE.bigramProbability,
      bigramTable.readField(bigram, BIGRAM_FIELD.probability)
    )
  )
  const contexts = model.trigrams[lastWord]
  const start = bigramTable.readField(bigram, BIGRAM_FIELD.firstTrigram)
  const end = bigramTable.readField(bigram + 1, BIGRAM_FIELD.firstTrigram)
  for (let trigram = start; trigram < end; trigram++) {
    const firstWord = trigramTable.readField(trigram, TRIGRAM_FIELD.firstWord)
    const distribution = contexts.get(firstWord) ?? createDistribution(1)
    distribution.probabilities.set(
      word,
      dequantizeWeight(
        QUANTIZER_TABLE.trigramProbability,
        trigramTable.readField(trigram, TRIGRAM_FIELD.probability)
      )
    )
    contexts.set(firstWord, distribution)
  }
}

function openModelFile(): ModelFile {
  const file = readFileSync(
    requireSource(MODEL_PATH, 'apt-get install pocketsphinx-en-us')
  )
  if (file.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error(`${MODEL_PATH} is not a Sphinx trigram trie`)
  }
  // Four 32-bit integers follow the signature: the three counts and the quantizer's type.
  const [wordCount, bigramCount, trigramCount] = [0, 4, 8].map((offset) =>
    file.readUInt32LE(SIGNATURE.length + offset)
  )
  const quantizerOffset = SIGNATURE.length + 16
  const unigramOffset = quantizerOffset + 3 * QUANTIZER_TABLE_BYTES
  const wordBits = countBits(wordCount)
  // Fields: previous word, backoff weight, probability, index of the first trigram.
  const bigramTable = openBitTable(
    file,
    unigramOffset + (wordCount + 1) * UNIGRAM_BYTES,
    bigramCount,
    [wordBits, QUANTIZER_BITS, QUANTIZER_BITS, countBits(trigramCount)]
  )
  // Fields: first word, probability.
  const trigramTable = openBitTable(file, bigramTable.endOffset, trigramCount, [
    wordBits,
    QUANTIZER_BITS,
  ])

  const readWeight = (offset: number): number =>
    LOGARITHM_BASE ** file.readFloatLE(offset)
  return {
    // The word list follows its 32-bit length.
    words: file
      .toString('utf8', trigramTable.endOffset + 4)
      .split('\0', wordCount),
    bigramTable,
    trigramTable,
    readUnigram(word) {
      const offset = unigramOffset + word * UNIGRAM_BYTES
      return {
        probability: readWeight(offset),
        backoffWeight: readWeight(offset + 4),
        firstBigram: file.readUInt32LE(offset + 8),
      }
    },
    dequantizeWeight: (tableIndex, code) =>
      readWeight(
        quantizerOffset + tableIndex * QUANTIZER_TABLE_BYTES + code * 4
      ),
  }
}

function createDistribution(backoffWeight: number): Distribution {
  return { probabilities: new Map(), backoffWeight }
}

function countBits(maximumValue: number): number {
  return 32 - Math.clz32(maximumValue)
}

/** A bit-packed table, which ends with one extra row and eight bytes of padding. */
function openBitTable(
  file: Buffer,
  offset: number,
  rowCount: number,
  fieldBits: number[]
): BitTable {
  let rowBits = 0
  const fieldOffsets = fieldBits.map((bits) => (rowBits += bits) - bits)
  return {
    readField(rowIndex, fieldIndex) {
      const bitOffset = rowIndex * rowBits + fieldOffsets[fieldIndex]
      const bits =
        file.readUInt32LE(offset + Math.floor(bitOffset / 8)) >>>
        (bitOffset % 8)
      return bits & (2 ** fieldBits[fieldIndex] - 1)
    },
    endOffset: offset + Math.ceil(((rowCount + 1) * rowBits) / 8) + 8,
  }
}
