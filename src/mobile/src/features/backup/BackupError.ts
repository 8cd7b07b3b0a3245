import { CodedError } from '@/utils/CodedError'

/** Each code but `canceled` has a message in the `backup` locale file. */
export type BackupErrorCode =
  | 'canceled'
  | 'authenticationFailed'
  | 'exportTooLarge'
  | 'unreadableFile'
  | 'emptyFile'
  | 'oversizedFile'
  | 'foreignFile'
  | 'truncatedFile'
  | 'damagedFile'
  | 'newerVersion'
  | 'invalidIterations'
  | 'wrongPassword'
  | 'invalidContents'
  | 'recordingInProgress'

export class BackupError extends CodedError<BackupErrorCode> {
  override name = 'BackupError'
}
