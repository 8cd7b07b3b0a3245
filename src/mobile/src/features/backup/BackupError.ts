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

export class BackupError extends Error {
  override name = 'BackupError'
  readonly code: BackupErrorCode

  constructor(code: BackupErrorCode) {
    super(`backup operation ended with code ${code}`)
    this.code = code
  }
}
