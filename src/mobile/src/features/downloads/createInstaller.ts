import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { ZodMiniType } from 'zod/mini'
import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import type { AppServices } from '@/services/AppServices'
import { StorageFullError } from '@/services/FileStore'
import { createPersistedStore } from '@/utils/createPersistedStore'
import type { DownloaderServices } from './createDownloader'
import { createEntryDirectories } from './createEntryDirectories'
import type { EntryDirectoryOptions } from './createEntryDirectories'
import { DownloadError } from './DownloadError'
import type { DownloadErrorCode } from './DownloadError'
import {
  applyEntryChange,
  createInstallStateSchema,
  findInstalledEntry,
  getRetainedEntries,
} from './installState'
import type { EntryChange, Installable, InstallState } from './installState'

export type InstallerServices = DownloaderServices &
  Pick<AppServices, 'errorReporter' | 'keyValueStorage'>

/** Received bytes by entry id. Separate from the state, since it changes often and is not saved. */
export type ProgressStore = StoreApi<Partial<Record<string, number>>>

interface InstallerOptions<Entry> extends EntryDirectoryOptions<Entry> {
  services: InstallerServices
  entrySchema: ZodMiniType<Entry>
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

function getErrorCode(error: unknown): DownloadErrorCode {
  if (error instanceof DownloadError) return error.code
  return error instanceof StorageFullError ? 'storageFull' : 'unexpected'
}

/** Installs each entry atomically, and resumes the last launch's downloads. */
export async function createInstaller<Entry extends Installable>(
  options: InstallerOptions<Entry>
): Promise<Installer<Entry>> {
  const { services, rootDirectory, entrySchema } = options
  const { reportError } = services.errorReporter
  const directories = createEntryDirectories(options)
  const store = await createPersistedStore<InstallState<Entry>>({
    storage: services.keyValueStorage,
    key: `${rootDirectory}.installState`,
    schema: createInstallStateSchema(entrySchema),
    defaultState: { installedEntries: [], downloads: [] },
  })
  const progressStore: ProgressStore = createStore(() => ({}))
  const controllersById = new Map<string, AbortController>()

  function changeEntry(id: string, change: EntryChange<Entry>): void {
    store.setState((state) => applyEntryChange(state, id, change))
  }

  function deleteUnusedFiles(id: string): Promise<void> {
    return directories
      .pruneDirectory(id, () => getRetainedEntries(store.getState(), id))
      .catch(reportError)
  }

  async function installEntry(entry: Entry): Promise<void> {
    const { id } = entry
    const controller = new AbortController()
    controllersById.get(id)?.abort()
    controllersById.set(id, controller)
    progressStore.setState({ [id]: 0 })
    changeEntry(id, { download: { entry, errorCode: null } })
    try {
      await directories.downloadEntry(entry, {
        signal: controller.signal,
        onProgress: (byteCount) => progressStore.setState({ [id]: byteCount }),
      })
      if (controller.signal.aborted) return
      changeEntry(id, { installedEntry: entry, download: null })
    } catch (error) {
      if (controller.signal.aborted) return
      const errorCode = getErrorCode(error)
      if (errorCode === 'unexpected') reportError(error)
      changeEntry(id, { download: { entry, errorCode } })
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
    const isIntact = await directories.verifyEntry(entry)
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
      if (!(await directories.hasEntry(entry))) {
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
    getFilePath: directories.getFilePath,
  }
}
