import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { shallow } from 'zustand/vanilla/shallow'
import { deleteAllRows } from '@/database/deleteAllRows'
import { listFilePaths } from '@/features/audio/recordingDirectory'
import { DICTATION_AUDIO_DIRECTORY } from '@/features/dictation/storage/dictationPaths'
import { MEETING_AUDIO_DIRECTORY } from '@/features/meetings/storage/meetingPaths'
import type { SqlStatement } from '@/services/Database'
import { BackupError } from './BackupError'
import type { BackupContents } from './backupSchema'
import type { ProgressReporter } from './createProgressReporter'
import { createMergeStatements } from './storage/createMergeStatements'
import type { BackupDependencies, RestoreMode } from './types'

/** Unlike Delete all data, it discards nothing before the commit, which can fail. */
async function replaceRecords(
  {
    database,
    fileStore,
    errorReporter,
    dictationController,
    meetings: { recorder, processor },
  }: BackupDependencies,
  statements: SqlStatement[]
): Promise<void> {
  // Listed in advance, so that a recording that starts during the commit keeps its audio.
  const audioPaths = [
    ...(await listFilePaths(fileStore, DICTATION_AUDIO_DIRECTORY)),
    ...(await listFilePaths(fileStore, MEETING_AUDIO_DIRECTORY)),
  ]
  const isRecording =
    dictationController.store.getState().progressById.size > 0 ||
    recorder.store.getState().meetingId !== null
  if (isRecording) throw new BackupError('recordingInProgress')

  const jobMeetingIds = [...processor.store.getState().progressById.keys()]
  for (const meetingId of jobMeetingIds) processor.pauseJob(meetingId)

  await deleteAllRows(database, statements)

  // The restore has succeeded. The next launch deletes any audio that this leaves.
  await Promise.all([
    ...jobMeetingIds.map((meetingId) => processor.cancelJob(meetingId)),
    ...audioPaths.map((path) => fileStore.deleteFile(path)),
  ]).catch(errorReporter.reportError)
}

export async function restoreBackup(
  dependencies: BackupDependencies,
  contents: BackupContents,
  mode: RestoreMode,
  reportProgress: ProgressReporter
): Promise<void> {
  const { database, lifecycle, appearanceStore, recordChanges } = dependencies
  const statements = await createMergeStatements(
    database,
    contents,
    reportProgress
  )
  await reportProgress('committing', 0)
  await lifecycle.runBackgroundTask(() =>
    mode === 'replace'
      ? replaceRecords(dependencies, statements)
      : database.executeTransaction(statements)
  )

  // Appearance has no date to compare, so Merge keeps any choice made on this phone.
  if (
    mode === 'replace' ||
    shallow(appearanceStore.getState(), DEFAULT_APPEARANCE)
  )
    appearanceStore.setState(contents.appearance)
  recordChanges.emit()
}
