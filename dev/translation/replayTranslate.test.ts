import { expect, it } from 'vitest'
import { MAX_TEXT_LENGTH } from '@/features/translation/translateAlongRoute'
import { replayTranslate } from './replayTranslate'

it('names a missing field', async () => {
  await expect(replayTranslate({ text: 'Hello' })).rejects.toThrow(
    'targetLanguage'
  )
})

it('refuses a text over the limit', async () => {
  const text = 'a'.repeat(MAX_TEXT_LENGTH + 1)

  await expect(replayTranslate({ text, targetLanguage: 'fr' })).rejects.toThrow(
    String(MAX_TEXT_LENGTH)
  )
})
