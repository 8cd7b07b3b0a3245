import type { RemoteFile } from '@orbquill/contracts/catalog'
import type { AxiosInstance } from 'axios'
import { hasErrorCode } from './DownloadError'
import { MAX_RANGE_BYTES, requestRange } from './requestRange'

/** Reads the range that starts at `offset`. */
export type RangeReader = (offset: number) => Promise<Uint8Array>

export interface TransferOptions {
  signal: AbortSignal
  onProgress(receivedBytes: number): void
}

/** Remembers where the file's URL redirects, which saves a round trip for each range. */
export function createRangeReader(
  httpClient: AxiosInstance,
  file: RemoteFile,
  { signal, onProgress }: TransferOptions
): RangeReader {
  let url = file.url

  function readRange(offset: number): Promise<Uint8Array> {
    return requestRange(httpClient, {
      url,
      offset,
      length: Math.min(MAX_RANGE_BYTES, file.sizeBytes - offset),
      fileSizeBytes: file.sizeBytes,
      signal,
      onProgress: (receivedBytes) => onProgress(offset + receivedBytes),
      onResponseUrl: (responseUrl) => (url = responseUrl),
    })
  }

  return async (offset) => {
    const requestedUrl = url
    try {
      return await readRange(offset)
    } catch (error) {
      // React Native on iOS reassigns the headers at a redirect, which can drop Range.
      if (hasErrorCode(error, 'rangeUnsupported') && url !== requestedUrl) {
        return readRange(offset)
      }
      // A redirect's target is often signed and expires, so a retry asks for a new one.
      url = file.url
      throw error
    }
  }
}
