import { describe, expect, it } from 'vitest'
import { createMeeting } from '../../../../test/meetings/createMeeting'
import { createMeetingsFixture } from '../../../../test/meetings/createMeetingsFixture'
import { encodeSpeech } from '../../../../test/speech/encodedSpeech'

const JOB_OPTIONS = {
  modelId: 'mini',
  language: 'en',
  shouldReplaceNotes: false,
}

describe('transcribing again', () => {
  const { segments, summary, actionItems } = createMeeting()

  async function createReadyFixture() {
    const fixture = await createMeetingsFixture()
    const id = await fixture.storeRecording(encodeSpeech('Good morning.'), {
      status: 'ready',
    })
    return { ...fixture, id }
  }

  it('uses the chosen model', async () => {
    const { id, processor, transcriber } = await createReadyFixture()

    await processor.processMeeting(id, JOB_OPTIONS)

    expect(transcriber.requests[0].path).toContain('mini')
  })

  it('uses the chosen model after a pause in the queue', async () => {
    const { id, processor, transcriber } = await createReadyFixture()
    void processor.processMeeting(id, JOB_OPTIONS)
    processor.pauseJob(id)

    await processor.processMeeting(id)

    expect(transcriber.requests[0].path).toContain('mini')
  })

  it('replaces the transcript and keeps the notes', async () => {
    const { id, processor, repository } = await createReadyFixture()

    await processor.processMeeting(id, JOB_OPTIONS)

    expect(await repository.getMeeting(id)).toMatchObject({
      segments: [{ text: 'Good morning.' }],
      summary,
      actionItems,
    })
  })

  it('replaces the notes on request', async () => {
    const { id, processor, repository } = await createReadyFixture()

    await processor.processMeeting(id, {
      ...JOB_OPTIONS,
      shouldReplaceNotes: true,
    })

    expect(await repository.getMeeting(id)).toMatchObject({ actionItems: [] })
  })

  it('changes nothing when it fails', async () => {
    const { id, processor, repository, transcriber } =
      await createReadyFixture()
    transcriber.transcript = () => Promise.reject(new Error('engine failed'))

    await processor.processMeeting(id, {
      ...JOB_OPTIONS,
      shouldReplaceNotes: true,
    })

    expect(await repository.getMeeting(id)).toMatchObject({
      status: 'ready',
      segments,
      summary,
    })
  })

  it('changes nothing when it is canceled', async () => {
    const { id, processor, repository, transcriber } =
      await createReadyFixture()
    transcriber.onLoad = () => processor.cancelJob(id)

    await processor.processMeeting(id, {
      ...JOB_OPTIONS,
      shouldReplaceNotes: true,
    })

    expect(await repository.getMeeting(id)).toMatchObject({ segments, summary })
  })

  it('changes nothing when the audio file is missing', async () => {
    const { id, processor, repository, fileStore } = await createReadyFixture()
    await fileStore.deleteFile('meetings')

    await processor.processMeeting(id, JOB_OPTIONS)

    expect(await repository.getMeeting(id)).toMatchObject({ segments })
  })
})
