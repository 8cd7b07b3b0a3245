import { isAxiosError } from 'axios'
import type { AxiosInstance, AxiosProgressEvent, AxiosResponse } from 'axios'
import { DownloadError } from './DownloadError'

/**
 * Bounds memory, the bytes lost to an interruption, and the pause while React Native
 * decodes a response from base64 on the JavaScript thread.
 */
export const MAX_RANGE_BYTES = 2 * 1024 * 1024

/** Measured from the last received byte, so that a slow connection is not cut off. */
export const STALL_TIMEOUT_MS = 30_000

export interface RangeRequest {
  url: string
  offset: number
  length: number
  fileSizeBytes: number
  signal: AbortSignal
  onProgress(receivedBytes: number): void
  /** Receives the URL that answers, after any redirects. */
  onResponseUrl(url: string): void
}

/** Rejects with `DownloadError`. */
export async function requestRange(
  httpClient: AxiosInstance,
  request: RangeRequest
): Promise<Uint8Array> {
  const { url, length, signal } = request
  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)
  let isOversized = false

  function handleProgress({
    loaded,
    total = 0,
    event,
  }: AxiosProgressEvent): void {
    if (controller.signal.aborted) return
    clearTimeout(stallTimer)
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)
    const responseUrl: string | undefined = event?.target?.responseURL
    if (responseUrl) request.onResponseUrl(responseUrl)

    // React Native holds a whole response in memory, so a server that ignores the
    // range must be stopped at its first bytes, not rejected after its last.
    isOversized = Math.max(loaded, total) > MAX_RANGE_BYTES
    if (isOversized) abortRequest()
    else request.onProgress(Math.min(loaded, length))
  }

  signal.addEventListener('abort', abortRequest)
  const response = await httpClient
    .get<ArrayBuffer>(url, {
      headers: { Range: `bytes=${formatRange(request)}` },
      responseType: 'arraybuffer',
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: handleProgress,
    })
    .catch((error: unknown) => {
      throw isOversized
        ? new DownloadError(
            'rangeUnsupported',
            `response exceeds the requested ${length} bytes`
          )
        : convertHttpError(error)
    })
    .finally(() => {
      // Aborting also suppresses a pending throttled progress event.
      abortRequest()
      clearTimeout(stallTimer)
      signal.removeEventListener('abort', abortRequest)
    })
  return readRangeBody(response, request)
}

function formatRange({ offset, length }: RangeRequest): string {
  return `${offset}-${offset + length - 1}`
}

function convertHttpError(error: unknown): DownloadError {
  const status = (isAxiosError(error) && error.response?.status) || 0
  return status >= 300
    ? new DownloadError('server', `range request failed with HTTP ${status}`)
    : new DownloadError('connection', 'range request was interrupted')
}

function readRangeBody(
  response: AxiosResponse<ArrayBuffer>,
  request: RangeRequest
): Uint8Array {
  const bytes = new Uint8Array(response.data)
  const expectedRange = `bytes ${formatRange(request)}/${request.fileSizeBytes}`
  // A server may answer a range that covers the whole file with 200 and no header.
  const actualRange =
    response.headers['content-range'] ??
    `bytes 0-${bytes.length - 1}/${bytes.length}`
  if (actualRange !== expectedRange || bytes.length !== request.length) {
    throw new DownloadError(
      'damagedDownload',
      `expected ${expectedRange}, received ${actualRange} with a body of ${bytes.length} bytes`
    )
  }
  return bytes
}
