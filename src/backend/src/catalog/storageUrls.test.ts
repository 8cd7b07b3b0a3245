import { listPackFiles } from '@orbquill/contracts/languagePacks'
import { expect, it } from 'vitest'
import { LANGUAGE_PACKS } from './languagePacks'
import { SPEECH_MODELS } from './speechModels'
import { relocateModel, relocatePack } from './storageUrls'

const [model] = SPEECH_MODELS

it("keeps the publishers' URLs by default", () => {
  expect(relocateModel(model, undefined)).toEqual(model)
})

it("points both files at the operator's storage", () => {
  expect(relocateModel(model, 'https://cdn.example')).toMatchObject({
    url: `https://cdn.example/${model.sha256}`,
    voiceDetector: { url: `https://cdn.example/${model.voiceDetector.sha256}` },
  })
})

it("points every file of a pack at the operator's storage", () => {
  const files = listPackFiles(
    relocatePack(LANGUAGE_PACKS[0], 'https://cdn.example')
  )

  expect(files.map(({ url }) => url)).toEqual(
    files.map(({ sha256 }) => `https://cdn.example/${sha256}`)
  )
})
