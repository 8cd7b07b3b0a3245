import { createAudioCapture } from '@/features/audio/createAudioCapture'
import { createMeetings } from '@/features/meetings/createMeetings'
import { EMPTY_NOTES } from '@/features/meetings/meetingSchema'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { getMeetingAudioPath } from '@/features/meetings/storage/meetingPaths'
import type { MeetingDependencies } from '@/features/meetings/types'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import { createI18n } from '@/i18n/createI18n'
import { SAMPLE_RATE } from '@/services/Microphone'
import { createEmitter } from '@/utils/createEmitter'
import { createTimedMicrophone } from '../audio/createTimedMicrophone'
import type { MicrophoneSignal } from '../audio/createTimedMicrophone'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeFileStore } from '../createFakeFileStore'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeMicrophoneService } from '../createFakeMicrophoneService'
import { createTestDatabase } from '../createTestDatabase'
import { createSelectedModel } from '../dictation/createDictationFixture'
import { createFakeTranscriber } from '../speech/createFakeTranscriber'
import { decodeSpeech } from '../speech/encodedSpeech'
import { createMeeting } from './createMeeting'

export type MeetingsFixture = Awaited<ReturnType<typeof createMeetingsFixture>>

/** The real capture, pipeline, notes and SQLite, between a fake microphone and a fake engine. */
export async function createMeetingsFixture({
  signal,
  ...overrides
}: Partial<MeetingDependencies> & { signal?: MicrophoneSignal } = {}) {
  const reportedErrors: unknown[] = []
  const keepAwake = {
    isEnabled: false,
    setEnabled: (isEnabled: boolean) => void (keepAwake.isEnabled = isEnabled),
  }
  const fakes = {
    database: overrides.database ?? (await createTestDatabase()),
    device: createFakeDevice(),
    errorReporter: {
      reportError: (error: unknown) => void reportedErrors.push(error),
    },
    fileStore: createFakeFileStore(),
    i18n: createI18n(['en']),
    keepAwake,
    lifecycle: createFakeLifecycle(),
    microphone: createTimedMicrophone(signal),
    microphoneService: createFakeMicrophoneService(),
    transcriber: createFakeTranscriber({ transcript: decodeSpeech }),
  }
  const services = { ...fakes, ...overrides }
  const dependencies: MeetingDependencies = {
    audioCapture: createAudioCapture(services),
    speechPipeline: createSpeechPipeline(services),
    recordChanges: createEmitter(),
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
    reportedErrors,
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
