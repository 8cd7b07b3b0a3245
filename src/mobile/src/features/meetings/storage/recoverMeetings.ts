import { openRecordingFile } from '@/features/audio/openRecordingFile'
import { deleteUnreferencedFiles } from '@/features/audio/recordingDirectory'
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
  await deleteUnreferencedFiles(
    fileStore,
    MEETING_AUDIO_DIRECTORY,
    referencedPaths
  )

  for (const { id, status } of meetings) {
    if (status === 'recording')
      await finalizeRecording(repository, fileStore, id)
  }
}
