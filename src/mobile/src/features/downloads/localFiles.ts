import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { FileStore } from '@/services/FileStore'

/**
 * A file gets this path only once it is verified. Naming it by checksum lets two
 * versions of an entry share a directory, along with the files that they have in common.
 */
export function getFilePath(directory: string, file: RemoteFile): string {
  return `${directory}/${file.sha256}`
}

export function getPartialPath(directory: string, file: RemoteFile): string {
  return `${getFilePath(directory, file)}.partial`
}

/** Compares sizes only, which is cheap enough for every launch. */
export async function hasAllFiles(
  fileStore: FileStore,
  directory: string,
  files: RemoteFile[]
): Promise<boolean> {
  const sizes = await Promise.all(
    files.map((file) => fileStore.getFileSize(getFilePath(directory, file)))
  )
  return files.every((file, index) => sizes[index] === file.sizeBytes)
}

export async function verifyFiles(
  fileStore: FileStore,
  directory: string,
  files: RemoteFile[]
): Promise<boolean> {
  if (!(await hasAllFiles(fileStore, directory, files))) return false
  for (const file of files) {
    const hash = await fileStore.computeSha256(getFilePath(directory, file))
    if (hash !== file.sha256) return false
  }
  return true
}

export async function deleteOtherFiles(
  fileStore: FileStore,
  directory: string,
  retainedFiles: RemoteFile[]
): Promise<void> {
  if (retainedFiles.length === 0) return fileStore.deleteFile(directory)
  for (const name of await fileStore.listFiles(directory)) {
    if (!retainedFiles.some(({ sha256 }) => name.startsWith(sha256))) {
      await fileStore.deleteFile(`${directory}/${name}`)
    }
  }
}
