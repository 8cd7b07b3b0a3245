import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { ZodMiniType } from 'zod/mini'
import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import type { AppServices } from '@/services/AppServices'
import { StorageFullError } from '@/services/FileStore'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { SerialQueue } from '@/utils/createSerialQueue'
import { createDownloader } from './createDownloader'
import type { DownloaderServices } from './createDownloader'
import { DownloadError } from './DownloadError'
import type { DownloadErrorCode } from './DownloadError'
import {
  applyEntryChange,
  createInstallStateSchema,
  findInstalledEntry,
  getRetainedEntries,
} from './installState'
import type { EntryChange, Installable, InstallState } from './installState'
import {
  deleteOtherFiles,
  getFilePath,
  hasAllFiles,
  verifyFiles,
} from './localFiles'

export type InstallerServices = DownloaderServices &
  Pick<AppServices, 'errorReporter' | 'keyValueStorage'>

/** Received bytes by entry id. Apart from the state, since it changes often and is not saved. */
export type ProgressStore = StoreApi<Partial<Record<string, number>>>

export interface InstallerOptions<Entry> {
  services: InstallerServices
  /** Holds one directory for each entry, and prefixes the storage key. */
  rootDirectory: string
  entrySchema: ZodMiniType<Entry>
  getFiles(entry: Entry): RemoteFile[]
  retryDelaysMs?: number[]
}

export interface Installer<Entry> {
  store: StoreApi<InstallState<Entry>>
  progressStore: ProgressStore
  /**
   * Starts, retries or updates. An installed version stays until the new one is
   * verified. Never rejects: a failure becomes the download's `errorCode`.
   */
  installEntry(entry: Entry): Promise<void>
  /** Also dismisses a failed download. */
  cancelDownload(id: string): Promise<void>
  uninstallEntry(id: string): Promise<void>
  /** Rehashes the files, uninstalls them if damaged, and tells whether they were. */
  removeIfCorrupt(id: string): Promise<boolean>
  /** Relative to the data directory. */
  getFilePath(id: string, file: RemoteFile): string
}

/** Installs entries whole or not at all, and resumes the last launch's downloads. */
export async function createInstaller<Entry extends Installable>({
  services,
  rootDirectory,
  entrySchema,
  getFiles,
  retryDelaysMs,
}: InstallerOptions<Entry>): Promise<Installer<Entry>> {
  const { errorReporter, fileStore } = services
  const downloader = createDownloader(services, retryDelaysMs)
  const store = await createPersistedStore<InstallState<Entry>>({
    storage: services.keyValueStorage,
    key: `${rootDirectory}.installState`,
    schema: createInstallStateSchema(entrySchema),
    defaultState: { installedEntries: [], downloads: [] },
  })
  const progressStore: ProgressStore = createStore(() => ({}))
  const controllersById = new Map<string, AbortController>()
  const queuesById = new Map<string, SerialQueue>()

  function getDirectory(id: string): string {
    return `${rootDirectory}/${id}`
  }

  function changeEntry(id: string, change: EntryChange<Entry>): void {
    store.setState((state) => applyEntryChange(state, id, change))
  }

  /** One task at a time touches a directory, so a canceled write cannot follow its cleanup. */
  function enqueueTask<Result>(
    id: string,
    task: () => Promise<Result>
  ): Promise<Result> {
    const queue = queuesById.get(id) ?? createSerialQueue()
    queuesById.set(id, queue)
    return queue(task)
  }

  function deleteUnusedFiles(id: string): Promise<void> {
    return enqueueTask(id, () => {
      const files = getRetainedEntries(store.getState(), id).flatMap(getFiles)
      return deleteOtherFiles(fileStore, getDirectory(id), files)
    }).catch(errorReporter.reportError)
  }

  function classifyError(error: unknown): DownloadErrorCode {
    if (error instanceof DownloadError) return error.code
    if (error instanceof StorageFullError) return 'storageFull'
    errorReporter.reportError(error)
    return 'unexpected'
  }

  function downloadEntry(entry: Entry, signal: AbortSignal): Promise<void> {
    return downloader.downloadFiles(getDirectory(entry.id), getFiles(entry), {
      signal,
      onProgress: (receivedBytes) =>
        progressStore.setState({ [entry.id]: receivedBytes }),
    })
  }

  async function installEntry(entry: Entry): Promise<void> {
    const { id } = entry
    const controller = new AbortController()
    controllersById.get(id)?.abort()
    controllersById.set(id, controller)
    progressStore.setState({ [id]: 0 })
    changeEntry(id, { download: { entry, errorCode: null } })
    try {
      await enqueueTask(id, () => downloadEntry(entry, controller.signal))
      if (controller.signal.aborted) return
      changeEntry(id, { installedEntry: entry, download: null })
    } catch (error) {
      if (controller.signal.aborted) return
      changeEntry(id, { download: { entry, errorCode: classifyError(error) } })
    }
    await deleteUnusedFiles(id)
  }

  function stopDownload(id: string, change: EntryChange<Entry>): Promise<void> {
    controllersById.get(id)?.abort()
    changeEntry(id, change)
    return deleteUnusedFiles(id)
  }

  async function removeIfCorrupt(id: string): Promise<boolean> {
    const entry = findInstalledEntry(store.getState(), id)
    if (!entry) return false
    const isIntact = await verifyFiles(
      fileStore,
      getDirectory(id),
      getFiles(entry)
    )
    const wasReplaced = findInstalledEntry(store.getState(), id) !== entry
    if (isIntact || wasReplaced) return false
    await stopDownload(id, {
      installedEntry: null,
      download: { entry, errorCode: 'damagedInstallation' },
    })
    return true
  }

  /**
   * Handles files that went missing and cleanups that a kill interrupted. Directories
   * that the state does not list are kept, so a state that fails to load deletes nothing.
   */
  async function reconcileWithDisk(): Promise<void> {
    const { installedEntries, downloads } = store.getState()
    for (const entry of installedEntries) {
      const directory = getDirectory(entry.id)
      if (!(await hasAllFiles(fileStore, directory, getFiles(entry)))) {
        changeEntry(entry.id, { installedEntry: null })
      }
    }
    const entries = [
      ...installedEntries,
      ...downloads.map(({ entry }) => entry),
    ]
    await Promise.all(entries.map(({ id }) => deleteUnusedFiles(id)))
  }

  await reconcileWithDisk()
  for (const { entry, errorCode } of store.getState().downloads) {
    if (errorCode === null) void installEntry(entry)
  }

  return {
    store,
    progressStore,
    installEntry,
    removeIfCorrupt,
    cancelDownload: (id) => stopDownload(id, { download: null }),
    uninstallEntry: (id) =>
      stopDownload(id, { installedEntry: null, download: null }),
    getFilePath: (id, file) => getFilePath(getDirectory(id), file),
  }
}
