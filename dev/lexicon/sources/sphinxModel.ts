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

interface BitTable {
  readField(rowIndex: number, fieldIndex: number): number
  endOffset: number
}

/** Reads CMU Sphinx's binary trigram model. */
export function readSphinxModel(): TrigramModel {
  const file = readFileSync(
    requireSource(MODEL_PATH, 'apt-get install pocketsphinx-en-us')
  )
  if (file.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error(`${MODEL_PATH} is not a Sphinx trigram trie`)
  }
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
  const dequantizeWeight = (tableIndex: number, code: number): number =>
    readWeight(quantizerOffset + tableIndex * QUANTIZER_TABLE_BYTES + code * 4)
  const readFirstBigram = (word: number): number =>
    file.readUInt32LE(unigramOffset + word * UNIGRAM_BYTES + 8)

  const words = file
    .toString('utf8', trigramTable.endOffset + 4)
    .split('\0', wordCount)
  const model: TrigramModel = {
    words,
    unigramProbabilities: words.map((_, word) =>
      readWeight(unigramOffset + word * UNIGRAM_BYTES)
    ),
    bigrams: words.map((_, word) =>
      createDistribution(readWeight(unigramOffset + word * UNIGRAM_BYTES + 4))
    ),
    trigrams: words.map(() => new Map()),
  }
  for (let word = 0; word < wordCount; word++) {
    for (
      let bigram = readFirstBigram(word);
      bigram < readFirstBigram(word + 1);
      bigram++
    ) {
      const lastWord = bigramTable.readField(bigram, 0)
      model.bigrams[lastWord].probabilities.set(
        word,
        dequantizeWeight(0, bigramTable.readField(bigram, 2))
      )
      const contexts = model.trigrams[lastWord]
      const end = bigramTable.readField(bigram + 1, 3)
      for (
        let trigram = bigramTable.readField(bigram, 3);
        trigram < end;
        trigram++
      ) {
        const firstWord = trigramTable.readField(trigram, 0)
        const distribution = contexts.get(firstWord) ?? createDistribution(1)
        distribution.probabilities.set(
          word,
          dequantizeWeight(2, trigramTable.readField(trigram, 1))
        )
        contexts.set(firstWord, distribution)
      }
    }
  }
  return model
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
