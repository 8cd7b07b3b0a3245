import axios, { AxiosError } from 'axios'
import type {
  AxiosProgressEvent,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios'
import { afterEach, expect, it, vi } from 'vitest'
import { createRangeReader } from './createRangeReader'
import { MAX_RANGE_BYTES, STALL_TIMEOUT_MS } from './requestRange'

// These adapters stand in for React Native's XMLHttpRequest, which Node lacks.
const FILE = {
  url: 'https://catalog.invalid/model',
  sha256: '',
  sizeBytes: 2 * MAX_RANGE_BYTES,
}
const REDIRECT_URL = 'https://cdn.invalid/model?signature=1'

function emitProgress(config: InternalAxiosRequestConfig, total: number) {
  const event = { target: { responseURL: REDIRECT_URL } }
  config.onDownloadProgress!({ loaded: 1, total, event } as AxiosProgressEvent)
}

async function sendFirstRange(
  config: InternalAxiosRequestConfig
): Promise<AxiosResponse> {
  emitProgress(config, MAX_RANGE_BYTES)
  const headers = {
    'content-range': `bytes 0-${MAX_RANGE_BYTES - 1}/${FILE.sizeBytes}`,
  }
  return {
    data: new ArrayBuffer(MAX_RANGE_BYTES),
    status: 206,
    statusText: '',
    headers,
    config,
  }
}

function waitForAbort({ signal }: InternalAxiosRequestConfig) {
  return new Promise<never>((_resolve, reject) => {
    signal!.addEventListener!('abort', () => reject(new AxiosError('aborted')))
  })
}

function createFixture() {
  const adapter = vi.fn(sendFirstRange)
  const readRange = createRangeReader(axios.create({ adapter }), FILE, {
    signal: new AbortController().signal,
    onProgress() {},
  })
  const getRequestedUrls = () => adapter.mock.calls.map(([{ url }]) => url)
  return { adapter, readRange, getRequestedUrls }
}

afterEach(() => vi.useRealTimers())

it("sends later requests to the redirect's target", async () => {
  const { readRange, getRequestedUrls } = createFixture()

  await readRange(0)
  await readRange(0)

  expect(getRequestedUrls()).toEqual([FILE.url, REDIRECT_URL])
})

it('repeats the request at the target when a redirect drops the range', async () => {
  const { adapter, readRange, getRequestedUrls } = createFixture()
  adapter.mockImplementationOnce((config) => {
    const response = waitForAbort(config)
    emitProgress(config, FILE.sizeBytes)
    return response
  })

  await readRange(0)

  expect(getRequestedUrls()).toEqual([FILE.url, REDIRECT_URL])
})

it('returns to the original URL after the target fails', async () => {
  const { adapter, readRange, getRequestedUrls } = createFixture()
  await readRange(0)
  adapter.mockRejectedValueOnce(new AxiosError('signature expired'))
  await readRange(0).catch(() => {})

  await readRange(0)

  expect(getRequestedUrls()).toEqual([FILE.url, REDIRECT_URL, FILE.url])
})

it('abandons a response that stalls', async () => {
  vi.useFakeTimers()
  const { adapter, readRange } = createFixture()
  adapter.mockImplementationOnce(waitForAbort)

  const failure = readRange(0).catch((error) => error)
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)

  expect(await failure).toMatchObject({ code: 'connection' })
})

it('keeps a slow response that still delivers bytes', async () => {
  vi.useFakeTimers()
  const { adapter, readRange } = createFixture()
  adapter.mockImplementationOnce((config) => {
    vi.advanceTimersByTime(STALL_TIMEOUT_MS - 1)
    emitProgress(config, MAX_RANGE_BYTES)
    vi.advanceTimersByTime(STALL_TIMEOUT_MS - 1)
    return sendFirstRange(config)
  })

  expect((await readRange(0)).length).toBe(MAX_RANGE_BYTES)
})
