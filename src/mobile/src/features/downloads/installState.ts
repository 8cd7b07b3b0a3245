import * as z from 'zod/mini'
import { DOWNLOAD_ERROR_CODES } from './DownloadError'
import type { DownloadErrorCode } from './DownloadError'

/** A speech model or a language pack. Its files are installed atomically. */
export interface Installable {
  id: string
}

export interface Download<Entry> {
  entry: Entry
  /** Null while the download runs or waits for a connection. */
  errorCode: DownloadErrorCode | null
}

/** Holds whole entries, so that they outlive their removal from the backend's list. */
export interface InstallState<Entry> {
  installedEntries: Entry[]
  downloads: Download<Entry>[]
}

/** After these, the received bytes remain valid and Retry continues from them. */
const RESUMABLE_ERROR_CODES: DownloadErrorCode[] = [
  'connection',
  'server',
  'insufficientStorage',
]

export function createInstallStateSchema<Entry>(
  entrySchema: z.ZodMiniType<Entry>
): z.ZodMiniType<InstallState<Entry>> {
  return z.object({
    installedEntries: z.array(entrySchema),
    downloads: z.array(
      z.object({
        entry: entrySchema,
        errorCode: z.nullable(z.enum(DOWNLOAD_ERROR_CODES)),
      })
    ),
  })
}

export function findInstalledEntry<Entry extends Installable>(
  state: InstallState<Entry>,
  id: string
): Entry | undefined {
  return state.installedEntries.find((entry) => entry.id === id)
}

export function findDownload<Entry extends Installable>(
  state: InstallState<Entry>,
  id: string
): Download<Entry> | undefined {
  return state.downloads.find(({ entry }) => entry.id === id)
}

/** The newest version of each entry: `catalog`, then the entries on the phone that it lacks. */
export function listKnownEntries<Entry extends Installable>(
  catalog: Entry[],
  { downloads, installedEntries }: InstallState<Entry>
): Entry[] {
  const entries = [
    ...catalog,
    ...downloads.map(({ entry }) => entry),
    ...installedEntries,
  ]
  return entries.filter(
    (entry, index) => index === entries.findIndex(({ id }) => id === entry.id)
  )
}

/** The versions of an entry whose files must stay on disk. */
export function getRetainedEntries<Entry extends Installable>(
  state: InstallState<Entry>,
  id: string
): Entry[] {
  const resumableEntries = state.downloads
    .filter(
      ({ errorCode }) =>
        errorCode === null || RESUMABLE_ERROR_CODES.includes(errorCode)
    )
    .map(({ entry }) => entry)
  return [...state.installedEntries, ...resumableEntries].filter(
    (entry) => entry.id === id
  )
}

/** An omitted field keeps its value, and null removes it. */
export interface EntryChange<Entry> {
  installedEntry?: Entry | null
  download?: Download<Entry> | null
}

export function applyEntryChange<Entry extends Installable>(
  state: InstallState<Entry>,
  id: string,
  {
    installedEntry = findInstalledEntry(state, id),
    download = findDownload(state, id),
  }: EntryChange<Entry>
): InstallState<Entry> {
  const installedEntries = state.installedEntries.filter(
    (entry) => entry.id !== id
  )
  const downloads = state.downloads.filter(({ entry }) => entry.id !== id)
  if (installedEntry) installedEntries.push(installedEntry)
  if (download) downloads.push(download)
  return { installedEntries, downloads }
}
