import { fileURLToPath } from 'node:url'
import { afterAll, expect, it } from 'vitest'
import { createLocalModel } from '../../src/mobile/test/translation/createLanguagePack'
import { nodeTranslator } from './nodeTranslator'

function getFixturePath(name: string) {
  return fileURLToPath(new URL(`fixtures/marian/${name}`, import.meta.url))
}

/** Built by fixtures/build_marian.py. */
const MARIAN_MODEL = {
  ...createLocalModel(),
  attentionHeadCount: 4,
  attentionHeadSize: 8,
  paths: {
    encoder: getFixturePath('encoder_model.onnx'),
    decoder: getFixturePath('decoder_model_merged.onnx'),
    sentencePieces: getFixturePath('source.spm'),
    vocabulary: getFixturePath('vocab.json'),
  },
}

const translator = await nodeTranslator.loadModel(MARIAN_MODEL)
afterAll(() => translator.release())

it('decodes a Marian export through its cache', async () => {
  expect(await translator.translateSentence('seven zero four nine')).toBe(
    'sept zéro quatre neuf'
  )
})

it('carries nothing over from the previous sentence', async () => {
  await translator.translateSentence('one two three')

  expect(await translator.translateSentence('eight')).toBe('huit')
})

it('normalizes spaces and ligatures as SentencePiece does', async () => {
  expect(await translator.translateSentence(' ﬁve\u00a0 six ')).toBe('cinq six')
})

it("puts the model's prefix before the sentence", async () => {
  const prefixedTranslator = await nodeTranslator.loadModel({
    ...MARIAN_MODEL,
    inputPrefix: 'one ',
  })

  expect(await prefixedTranslator.translateSentence('two')).toBe('un deux')
})

it('finds the characters that the vocabulary lacks', async () => {
  expect(await translator.findUnknownCharacters('one 中 🎉')).toEqual([
    '中',
    '🎉',
  ])
})

it('refuses a sentence longer than the position table', async () => {
  expect(await translator.translateSentence('one '.repeat(512))).toBeNull()
})

it('rejects a decoder file that is not a graph', async () => {
  const paths = {
    ...MARIAN_MODEL.paths,
    decoder: MARIAN_MODEL.paths.vocabulary,
  }

  await expect(
    nodeTranslator.loadModel({ ...MARIAN_MODEL, paths })
  ).rejects.toThrow(/protobuf/i)
})
