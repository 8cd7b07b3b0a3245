import type { InternalAxiosRequestConfig } from 'axios'
import { createHttpClient } from '@/api/createHttpClient'

/** The app's client with no network. A request succeeds unless `getResponseBody` throws. */
export function createFakeHttpClient(
  getResponseBody: (config: InternalAxiosRequestConfig) => unknown
) {
  const httpClient = createHttpClient('https://backend.test')
  httpClient.defaults.adapter = async (config) => {
    const data = await getResponseBody(config)
    return { data, status: 200, statusText: 'OK', headers: {}, config }
  }
  return httpClient
}
