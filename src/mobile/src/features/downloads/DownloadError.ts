import { CodedError } from '@/utils/CodedError'

export const DOWNLOAD_ERROR_CODES = [
  'connection',
  'server',
  'rangeUnsupported',
  'damagedDownload',
  'damagedInstallation',
  'insufficientStorage',
  'storageFull',
  'unexpected',
] as const

/** Each code has a message in the `downloads` locale file. */
export type DownloadErrorCode = (typeof DOWNLOAD_ERROR_CODES)[number]

export class DownloadError extends CodedError<DownloadErrorCode> {
  override name = 'DownloadError'
}

export function hasErrorCode(error: unknown, code: DownloadErrorCode): boolean {
  return error instanceof DownloadError && error.code === code
}
