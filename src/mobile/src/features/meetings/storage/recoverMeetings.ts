import { openRecordingFile } from '@/features/audio/openRecordingFile'
import type { FileStore } from '@/services/FileStore'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { MeetingRepository } from './createMeetingRepository'
import { getMeetingAudioPath, MEETING_AUDIO_DIRECTORY } from './meetingPaths'

/** Takes a meeting out of the status `recording`. Deletes one with no audio and resolves false. */
export async function finalizeRecording(
  repository: MeetingRepository,
  fileStore: FileStore,
  meetingId: string
): Promise<boolean> {
  const file = await openRecordingFile(
    fileStore,
    getMeetingAudioPath(meetingId)
  )
  const durationSec = file.getSampleCount() / SAMPLE_RATE
  if (durationSec > 0) await repository.markRecorded(meetingId, durationSec)
  else await repository.deleteMeeting(meetingId)
  return durationSec > 0
}

/** Repairs what a killed process left behind. No meeting may be recording. */
export async function recoverMeetings(
  repository: MeetingRepository,
  fileStore: FileStore
): Promise<void> {
  const meetings = await repository.listMeetings()

  const referencedPaths = new Set(meetings.map(({ audioPath }) => audioPath))
  for (const fileName of await fileStore.listFiles(MEETING_AUDIO_DIRECTORY)) {
    const path = `${MEETING_AUDIO_DIRECTORY}/${fileName}`
    if (!referencedPaths.has(path)) await fileStore.deleteFile(path)
  }

  for (const { id, status } of meetings) {
    if (status === 'recording')
      await finalizeRecording(repository, fileStore, id)
  }
}
