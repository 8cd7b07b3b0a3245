import type { RemoteFile } from '@orbquill/contracts/catalog'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { SerialQueue } from '@/utils/createSerialQueue'
import { createDownloader } from './createDownloader'
import type { DownloaderServices } from './createDownloader'
import type { TransferOptions } from './createRangeReader'
import type { Installable } from './installState'
import {
  deleteOtherFiles,
  getFilePath,
  hasAllFiles,
  verifyFiles,
} from './localFiles'

export interface EntryDirectoryOptions<Entry> {
  services: DownloaderServices
  /** Holds one directory for each entry. */
  rootDirectory: string
  getFiles(entry: Entry): RemoteFile[]
  retryDelaysMs?: number[]
}

/** The files of installable entries. It holds no install state. */
interface EntryDirectories<Entry> {
  getFilePath(id: string, file: RemoteFile): string
  /** Compares sizes only. */
  hasEntry(entry: Entry): Promise<boolean>
  /** Compares checksums. */
  verifyEntry(entry: Entry): Promise<boolean>
  downloadEntry(entry: Entry, options: TransferOptions): Promise<void>
  /** Calls `getRetainedEntries` once the directory's earlier writes have ended. */
  pruneDirectory(id: string, getRetainedEntries: () => Entry[]): Promise<void>
}

export function createEntryDirectories<Entry extends Installable>({
  services,
  rootDirectory,
  getFiles,
  retryDelaysMs,
}: EntryDirectoryOptions<Entry>): EntryDirectories<Entry> {
  const { fileStore } = services
  const downloader = createDownloader(services, retryDelaysMs)
  const queuesById = new Map<string, SerialQueue>()

  function getDirectory(id: string): string {
    return `${rootDirectory}/${id}`
  }

  /** One task at a time writes to a directory, so a canceled write cannot follow its cleanup. */
  function enqueueWrite(
    id: string,
    task: (directory: string) => Promise<void>
  ): Promise<void> {
    const enqueue = queuesById.get(id) ?? createSerialQueue()
    queuesById.set(id, enqueue)
    return enqueue(() => task(getDirectory(id)))
  }

  return {
    getFilePath: (id, file) => getFilePath(getDirectory(id), file),
    hasEntry: (entry) =>
      hasAllFiles(fileStore, getDirectory(entry.id), getFiles(entry)),
    verifyEntry: (entry) =>
      verifyFiles(fileStore, getDirectory(entry.id), getFiles(entry)),
    downloadEntry: (entry, options) =>
      enqueueWrite(entry.id, (directory) =>
        downloader.downloadFiles(directory, getFiles(entry), options)
      ),
    pruneDirectory: (id, getRetainedEntries) =>
      enqueueWrite(id, (directory) =>
        deleteOtherFiles(
          fileStore,
          directory,
          getRetainedEntries().flatMap(getFiles)
        )
      ),
  }
}
