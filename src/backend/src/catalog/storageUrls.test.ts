import { expect, it } from 'vitest'
import { SPEECH_MODELS } from './speechModels'
import { relocateModel } from './storageUrls'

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
