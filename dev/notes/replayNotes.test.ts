import { describe, expect, it } from 'vitest'
import { SAMPLE_CLIPS } from '../speech/sampleClips'
import { replayNotes } from './replayNotes'

describe('replayNotes', () => {
  it('makes English notes by default', async () => {
    const sentences = [
      { text: SAMPLE_CLIPS.standUp.text, startSec: 0, endSec: 30 },
    ]

    expect(await replayNotes({ sentences })).toMatchObject({
      decisions: [{ text: 'We decided to move the release to next Tuesday.' }],
      actionItems: [
        { text: 'Sarah will compress the product images by Friday.' },
      ],
      openQuestions: [],
    })
  })

  it('names the invalid field', async () => {
    await expect(
      replayNotes({ sentences: [{ text: 'Hello.', endSec: 1 }] })
    ).rejects.toMatchObject({
      issues: [{ path: ['sentences', 0, 'startSec'] }],
    })
  })
})
