import { createEmitter } from '@/utils/createEmitter'
import type { Emitter } from '@/utils/createEmitter'
import { createMeetingProcessor } from './processing/createMeetingProcessor'
import type { MeetingProcessor } from './processing/createMeetingProcessor'
import { isJobRunning } from './processing/types'
import { createMeetingRecorder } from './recording/createMeetingRecorder'
import type { MeetingRecorder } from './recording/createMeetingRecorder'
import { createJobRepository } from './storage/createJobRepository'
import { createMeetingRepository } from './storage/createMeetingRepository'
import type { MeetingRepository } from './storage/createMeetingRepository'
import { recoverMeetings } from './storage/recoverMeetings'
import type { MeetingDependencies } from './types'

export interface Meetings {
  repository: MeetingRepository
  recorder: MeetingRecorder
  processor: MeetingProcessor
  /** The listener receives the id of each meeting that stops with audio. */
  subscribeToRecordings: Emitter<string>['subscribe']
  /** Stops its recording or processing, and deletes it with its audio. */
  deleteMeeting(meetingId: string): Promise<void>
  /** Deletes the recording of a `ready` meeting. The text stays. */
  deleteAudio(meetingId: string): Promise<void>
  /** Call before every meeting is deleted: discards the recording and the jobs in progress. */
  cancelAll(): Promise<void>
}

export async function createMeetings(
  dependencies: MeetingDependencies
): Promise<Meetings> {
  const { errorReporter, fileStore, keepAwake } = dependencies
  const repository = createMeetingRepository(dependencies)
  // A full disk must not keep the app from opening.
  await recoverMeetings(repository, fileStore).catch(errorReporter.reportError)

  const processor = await createMeetingProcessor({
    ...dependencies,
    repository,
    jobRepository: createJobRepository(dependencies),
  })
  const recordings = createEmitter<string>()
  const recorder = createMeetingRecorder({
    ...dependencies,
    repository,
    onRecorded: recordings.emit,
  })
  recordings.subscribe((meetingId) => void processor.processMeeting(meetingId))

  // Processing needs the screen too, because a locked phone suspends it.
  function updateKeepAwake(): void {
    const jobs = [...processor.store.getState().progressById.values()]
    keepAwake.setEnabled(
      recorder.store.getState().meetingId !== null || jobs.some(isJobRunning)
    )
  }
  recorder.store.subscribe(updateKeepAwake)
  processor.store.subscribe(updateKeepAwake)

  // The deletion precedes the cancellation's write, for which a full disk has no room.
  async function deleteWithJob(
    meetingId: string,
    deleteData: (id: string) => Promise<void>
  ): Promise<void> {
    processor.pauseJob(meetingId)
    await deleteData(meetingId)
    await processor.cancelJob(meetingId)
  }

  return {
    repository,
    recorder,
    processor,
    subscribeToRecordings: recordings.subscribe,
    async deleteMeeting(meetingId) {
      if (recorder.store.getState().meetingId === meetingId)
        return recorder.discard()
      await deleteWithJob(meetingId, repository.deleteMeeting)
    },
    deleteAudio: (meetingId) =>
      deleteWithJob(meetingId, repository.deleteAudio),
    async cancelAll() {
      await recorder.discard()
      const meetingIds = [...processor.store.getState().progressById.keys()]
      await Promise.all(meetingIds.map(processor.cancelJob))
    },
  }
}
