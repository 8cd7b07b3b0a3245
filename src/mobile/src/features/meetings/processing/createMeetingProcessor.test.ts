import { describe, expect, it, vi } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import {
  createMeetingsFixture,
  relaunchApp,
} from '../../../../test/meetings/createMeetingsFixture'
import type { MeetingsFixture } from '../../../../test/meetings/createMeetingsFixture'
import {
  decodeSpeech,
  encodeSpeech,
} from '../../../../test/speech/encodedSpeech'

/** Two minutes of speech. */
const LONG_TEXT = Array.from(
  { length: 50 },
  (_, index) =>
    `Item${index} alpha${index} beta${index} gamma${index} delta${index} end${index}.`
).join(' ')

async function processSpeech(
  fixture: MeetingsFixture,
  speech: string | number
) {
  const id = await fixture.storeRecording(encodeSpeech(speech))
  await fixture.processor.processMeeting(id)
  return id
}

async function processFirstHalf(fixture: MeetingsFixture) {
  const id = await fixture.storeRecording(encodeSpeech(LONG_TEXT))
  fixture.processor.store.subscribe(() => {
    if ((fixture.getProgress(id)?.fraction ?? 0) > 0.5)
      fixture.processor.pauseJob(id)
  })
  await fixture.processor.processMeeting(id)
  return id
}

function failDecoding(): never {
  throw new Error('engine failed')
}

describe('processing', () => {
  it('stores every sentence once and in order', async () => {
    const fixture = await createMeetingsFixture()

    const id = await processSpeech(fixture, LONG_TEXT)

    expect(await fixture.getTranscript(id)).toBe(LONG_TEXT)
  })

  it('stores the extracted actions unticked', async () => {
    const fixture = await createMeetingsFixture()

    const id = await processSpeech(
      fixture,
      'Sarah will send the revised quote by Friday.'
    )

    expect(await fixture.repository.getMeeting(id)).toMatchObject({
      actionItems: [{ done: false }],
    })
  })

  it('applies the vocabulary', async () => {
    const fixture = await createMeetingsFixture({
      getTerms: async () => [{ phrase: 'kwan', replacement: 'Quan' }],
    })

    const id = await processSpeech(fixture, 'Please call kwan today.')

    expect(await fixture.getTranscript(id)).toBe('Please call Quan today.')
  })

  it('leaves spoken commands as words', async () => {
    const fixture = await createMeetingsFixture()

    const id = await processSpeech(
      fixture,
      'Hello comma everyone new line thanks.'
    )

    expect(await fixture.getTranscript(id)).toBe(
      'Hello comma everyone new line thanks.'
    )
  })

  it('makes silence a ready meeting with no text', async () => {
    const fixture = await createMeetingsFixture()

    const id = await processSpeech(fixture, 5)

    expect(await fixture.repository.getMeeting(id)).toMatchObject({
      status: 'ready',
      segments: [],
      summary: '',
    })
  })

  it('reads less than a minute of audio at a time', async () => {
    const fixture = await createMeetingsFixture()
    const readBytes = vi.spyOn(fixture.fileStore, 'readBytes')

    await processSpeech(fixture, LONG_TEXT)

    const byteCounts = readBytes.mock.calls.map(([, , length]) => length)
    expect(byteCounts).not.toEqual([])
    expect(Math.max(...byteCounts)).toBeLessThan(60 * SAMPLE_RATE * 2)
  })

  it('writes at most two segments in a checkpoint', async () => {
    const fixture = await createMeetingsFixture()
    const executeTransaction = vi.spyOn(fixture.database, 'executeTransaction')

    await processSpeech(fixture, LONG_TEXT)

    const segmentCounts = executeTransaction.mock.calls.map(
      ([statements]) =>
        statements.filter(({ sql }) => sql.includes('meeting_job_segments'))
          .length
    )
    expect(Math.max(...segmentCounts)).toBe(2)
  })

  it('reports no error when the meeting is deleted meanwhile', async () => {
    const fixture = await createMeetingsFixture()
    const id = await fixture.storeRecording(encodeSpeech(LONG_TEXT))
    fixture.transcriber.onLoad = () => fixture.deleteMeeting(id)

    await fixture.processor.processMeeting(id)

    expect(fixture.reportedErrors).toEqual([])
  })
})

describe('after a relaunch', () => {
  it('shows the saved progress', async () => {
    const fixture = await createMeetingsFixture()
    const id = await processFirstHalf(fixture)

    const { getProgress } = await relaunchApp(fixture)

    expect(getProgress(id)).toEqual({
      phase: 'paused',
      fraction: expect.closeTo(fixture.getProgress(id)?.fraction ?? NaN),
    })
  })

  it('completes the transcript', async () => {
    const fixture = await createMeetingsFixture()
    const id = await processFirstHalf(fixture)
    const { processor, getTranscript } = await relaunchApp(fixture)

    await processor.processMeeting(id)

    const listWords = (text = '') => text.toLowerCase().match(/\w+/g)
    expect(listWords(await getTranscript(id))).toEqual(listWords(LONG_TEXT))
  })

  it('does not decode the saved part again', async () => {
    const fixture = await createMeetingsFixture()
    const id = await processFirstHalf(fixture)
    const { processor, transcriber } = await relaunchApp(fixture)

    await processor.processMeeting(id)

    expect(decodeSpeech(transcriber.requests[0].samples)).not.toContain(
      'alpha0'
    )
  })
})

describe('failures', () => {
  it('marks the meeting failed on an engine error', async () => {
    const fixture = await createMeetingsFixture()
    fixture.transcriber.transcript = failDecoding

    const id = await processSpeech(fixture, 'Good morning.')

    expect(await fixture.repository.getMeeting(id)).toMatchObject({
      status: 'failed',
    })
  })

  it('succeeds on a retry', async () => {
    const fixture = await createMeetingsFixture()
    fixture.transcriber.transcript = failDecoding
    const id = await processSpeech(fixture, 'Good morning.')
    fixture.transcriber.transcript = decodeSpeech

    await fixture.processor.processMeeting(id)

    expect(await fixture.getTranscript(id)).toBe('Good morning.')
  })

  it('reports a missing model', async () => {
    const fixture = await createMeetingsFixture()
    fixture.modelLibrary.getActiveModel = () => null

    const id = await processSpeech(fixture, 'Good morning.')

    expect(fixture.getProgress(id)).toMatchObject({ errorCode: 'noModel' })
  })

  it('continues with another model when its own is deleted', async () => {
    const fixture = await createMeetingsFixture()
    const { modelLibrary, transcriber } = fixture
    const [, remainingModel] = modelLibrary.listUsableModels()
    transcriber.onLoad = vi.fn().mockImplementationOnce(() => {
      modelLibrary.listUsableModels = () => [remainingModel]
      modelLibrary.getActiveModel = () => remainingModel
      throw new Error('no such file')
    })

    const id = await processSpeech(fixture, 'Good morning.')

    expect(await fixture.getTranscript(id)).toBe('Good morning.')
  })

  it('reports a corrupt model', async () => {
    const fixture = await createMeetingsFixture()
    fixture.transcriber.onLoad = failDecoding
    fixture.modelLibrary.removeIfCorrupt = async () => true

    const id = await processSpeech(fixture, 'Good morning.')

    expect(fixture.getProgress(id)).toMatchObject({ errorCode: 'modelCorrupt' })
  })
})
