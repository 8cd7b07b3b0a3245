import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { createLeaseHolder } from '@/features/audio/createLeaseHolder'
import { openRecordingFile } from '@/features/audio/openRecordingFile'
import { StorageFullError } from '@/services/FileStore'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { MeetingRepository } from '../storage/createMeetingRepository'
import { getMeetingAudioPath } from '../storage/meetingPaths'
import { finalizeRecording } from '../storage/recoverMeetings'
import type { MeetingDependencies } from '../types'
import { createEmptyMeeting } from './createEmptyMeeting'
import type { RecordingRequest } from './createEmptyMeeting'
import { openAudioWriter } from './openAudioWriter'
import type { AudioWriter } from './openAudioWriter'

/** Bounds a forgotten recording at 461 MB. */
export const MAX_MEETING_HOURS = 4

type RecorderErrorCode =
  'microphoneUnavailable' | 'microphoneBusy' | 'interrupted' | 'storageFull'

export interface RecorderState {
  /** Null until a meeting starts, and after it stops. */
  meetingId: string | null
  /** False while a meeting is paused. */
  isRecording: boolean
  recordedSec: number
  /** Why recording did not start, or paused by itself. */
  errorCode: RecorderErrorCode | null
}

/** Calls run one at a time, in call order. */
export interface MeetingRecorder {
  store: StoreApi<RecorderState>
  /** From 0 to 1. */
  getLevel(): number
  /** The caller has obtained the microphone permission. Rejects without consent. */
  start(request: RecordingRequest): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  /** After a rejection the meeting is paused, and `stop` can be called again. */
  stop(): Promise<void>
  /** Deletes the meeting and its audio. */
  discard(): Promise<void>
}

interface RecorderDependencies extends MeetingDependencies {
  repository: MeetingRepository
  /** A meeting that has audio has stopped. */
  onRecorded(meetingId: string): void
}

const IDLE_STATE: RecorderState = {
  meetingId: null,
  isRecording: false,
  recordedSec: 0,
  errorCode: null,
}

export function createMeetingRecorder({
  audioCapture,
  errorReporter,
  fileStore,
  findCurrentPlace,
  i18n,
  onRecorded,
  repository,
}: RecorderDependencies): MeetingRecorder {
  const store = createStore(() => IDLE_STATE)
  const enqueue = createSerialQueue()
  const { acquireLease, releaseLease } = createLeaseHolder(audioCapture, {
    purpose: 'meeting',
    onStopRequested: () => stopRecording().catch(reportUnexpectedError),
    onBufferArrived: resumeAfterInterruption,
  })
  let writer: AudioWriter | null = null

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof StorageFullError)) errorReporter.reportError(error)
  }

  /** Capture restarts by itself after a brief interruption, and a locked phone shows no Resume button. */
  function resumeAfterInterruption(): void {
    const isInterrupted = (): boolean =>
      store.getState().errorCode === 'interrupted'
    if (!isInterrupted()) return
    enqueue(async () => {
      // A pause or a stop can precede this task in the queue.
      if (isInterrupted()) await openWriter()
    }).catch(reportUnexpectedError)
  }

  async function acquireMicrophone(): Promise<boolean> {
    const hasLease = await acquireLease()
    if (!hasLease) store.setState({ errorCode: 'microphoneUnavailable' })
    return hasLease
  }

  function handleWritten(recordedSec: number): void {
    if (recordedSec === store.getState().recordedSec) return
    store.setState({ recordedSec })
    if (recordedSec >= MAX_MEETING_HOURS * 3600)
      stopRecording().catch(reportUnexpectedError)
  }

  async function openWriter(): Promise<void> {
    const { meetingId } = store.getState()
    if (meetingId === null || writer || !(await acquireMicrophone())) return
    const file = await openRecordingFile(
      fileStore,
      getMeetingAudioPath(meetingId)
    )
    if (audioCapture.isGateOpen())
      return store.setState({ errorCode: 'microphoneBusy' })
    writer = openAudioWriter(audioCapture, file, {
      onWritten: handleWritten,
      onInterruption: () =>
        pauseRecording('interrupted').catch(reportUnexpectedError),
      onWriteError(error) {
        reportUnexpectedError(error)
        pauseRecording('storageFull').catch(reportUnexpectedError)
      },
    })
    store.setState({ isRecording: true, errorCode: null })
  }

  async function closeWriter(
    stoppedAtMs: number,
    errorCode: RecorderErrorCode | null
  ): Promise<void> {
    const closedWriter = writer
    writer = null
    store.setState({ isRecording: false, errorCode })
    await closedWriter?.close(stoppedAtMs)
  }

  /** The lease is kept, so the app stays alive in the background. Its samples reach no file. */
  function pauseRecording(errorCode: RecorderErrorCode | null): Promise<void> {
    const pausedAtMs = Date.now()
    return enqueue(async () => {
      if (store.getState().meetingId !== null)
        await closeWriter(pausedAtMs, errorCode)
    })
  }

  function endRecording(
    finalize: (meetingId: string) => Promise<void>
  ): Promise<void> {
    const stoppedAtMs = Date.now()
    return enqueue(async () => {
      const { meetingId } = store.getState()
      if (meetingId === null) return
      await closeWriter(stoppedAtMs, null).finally(releaseLease)
      await finalize(meetingId)
      store.setState(IDLE_STATE)
    })
  }

  function stopRecording(): Promise<void> {
    return endRecording(async (meetingId) => {
      if (await finalizeRecording(repository, fileStore, meetingId))
        onRecorded(meetingId)
    })
  }

  async function attachPlace(meetingId: string): Promise<void> {
    const place = await findCurrentPlace()
    if (place) await repository.setPlace(meetingId, place.placeId)
  }

  async function startRecording(request: RecordingRequest): Promise<void> {
    if (!request.consentConfirmed)
      throw new Error('consentConfirmed must be true')
    if (store.getState().meetingId !== null || !(await acquireMicrophone()))
      return
    const meeting = createEmptyMeeting(request, i18n)
    try {
      await repository.insertMeeting(meeting)
    } catch (error) {
      await releaseLease()
      throw error
    }
    store.setState({ meetingId: meeting.id, errorCode: null })
    attachPlace(meeting.id).catch(reportUnexpectedError)
    await openWriter()
  }

  return {
    store,
    getLevel: () => writer?.getLevel() ?? 0,
    start: (request) => enqueue(() => startRecording(request)),
    pause: () => pauseRecording(null),
    resume: () => enqueue(openWriter),
    stop: stopRecording,
    discard: () => endRecording(repository.deleteMeeting),
  }
}
