/**
 * Files in the app's data directory. Every path is relative to that directory,
 * which iOS can move at an update, so only relative paths may be stored.
 */
export interface FileStore {
  getAbsolutePath(path: string): string
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>
  /** The names of the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>
  /** Creates the file and its directory. Throws `StorageFullError` on a full disk. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>
  truncateFile(path: string, length: number): Promise<void>
  /** Replaces `destinationPath`, whose directory must exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Deletes a file, or a directory with its contents. No effect when it does not exist. */
  deleteFile(path: string): Promise<void>
  /** Lower-case hexadecimal, computed in constant memory. */
  computeSha256(path: string): Promise<string>
}

export class StorageFullError extends Error {
  override name = 'StorageFullError'

  constructor(path: string) {
    super(`no space left to write ${path}`)
  }
}
