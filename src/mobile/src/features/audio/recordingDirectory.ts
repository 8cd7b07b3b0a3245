import type { FileStore } from '@/services/FileStore'

export async function listFilePaths(
  fileStore: FileStore,
  directory: string
): Promise<string[]> {
  const fileNames = await fileStore.listFiles(directory)
  return fileNames.map((fileName) => `${directory}/${fileName}`)
}

export async function deleteUnreferencedFiles(
  fileStore: FileStore,
  directory: string,
  referencedPaths: ReadonlySet<string | null>
): Promise<void> {
  for (const path of await listFilePaths(fileStore, directory)) {
    if (!referencedPaths.has(path)) await fileStore.deleteFile(path)
  }
}
