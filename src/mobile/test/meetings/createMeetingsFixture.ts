import { createAudioCapture } from '@/features/audio/createAudioCapture'
import { createMeetings } from '@/features/meetings/createMeetings'
import { EMPTY_NOTES } from '@/features/meetings/meetingSchema'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { getMeetingAudioPath } from '@/features/meetings/storage/meetingPaths'
import type { MeetingDependencies } from '@/features/meetings/types'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import { SAMPLE_RATE } from '@/services/Microphone'
import { createRecordingServices } from '../audio/createRecordingServices'
import type { MicrophoneSignal } from '../audio/createTimedMicrophone'
import { createSelectedModel } from '../models/createSelectedModel'
import { createFakeTranscriber } from '../speech/createFakeTranscriber'
import { decodeSpeech } from '../speech/encodedSpeech'
import { createMeeting } from './createMeeting'

export type MeetingsFixture = Awaited<ReturnType<typeof createMeetingsFixture>>

/** The real capture, pipeline, notes and SQLite, between a fake microphone and a fake engine. */
export async function createMeetingsFixture({
  signal,
  ...overrides
}: Partial<MeetingDependencies> & { signal?: MicrophoneSignal } = {}) {
  const keepAwake = {
    isEnabled: false,
    setEnabled: (isEnabled: boolean) => void (keepAwake.isEnabled = isEnabled),
  }
  const fakes = {
    ...(await createRecordingServices(overrides.database, signal)),
    keepAwake,
    transcriber: createFakeTranscriber({ transcript: decodeSpeech }),
  }
  const services = { ...fakes, ...overrides }
  const dependencies: MeetingDependencies = {
    audioCapture: createAudioCapture(services),
    speechPipeline: createSpeechPipeline(services),
    modelLibrary: {
      getActiveModel: createSelectedModel,
      listUsableModels: () => ['micro', 'mini'].map(createSelectedModel),
      removeIfCorrupt: async () => false,
    },
    getTerms: async () => [],
    findCurrentPlace: async () => null,
    ...services,
  }
  const meetings = await createMeetings(dependencies)
  const { repository, processor } = meetings

  return {
    ...dependencies,
    ...fakes,
    ...meetings,
    getProgress: (id: string) =>
      processor.store.getState().progressById.get(id),
    /** By default, a meeting that awaits processing. Resolves with its id. */
    async storeRecording(
      samples: Int16Array,
      fields: Partial<Meeting> = {
        ...EMPTY_NOTES,
        status: 'processing',
        segments: [],
      }
    ) {
      const meeting = createMeeting({
        durationSec: samples.length / SAMPLE_RATE,
        ...fields,
      })
      const audioPath = getMeetingAudioPath(meeting.id)
      await services.fileStore.appendBytes(
        audioPath,
        new Uint8Array(samples.buffer)
      )
      await repository.insertMeeting({ ...meeting, audioPath })
      return meeting.id
    },
    async getTranscript(id: string) {
      return (await repository.getMeeting(id))?.segments
        .map(({ text }) => text)
        .join(' ')
    },
  }
}

/** A new process over the same database and files. */
export function relaunchApp({ database, fileStore }: MeetingsFixture) {
  return createMeetingsFixture({ database, fileStore })
}
