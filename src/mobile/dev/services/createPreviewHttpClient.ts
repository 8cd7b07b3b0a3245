import { AxiosError } from 'axios'
import type { AxiosInstance } from 'axios'
import { createHttpClient } from '@/api/createHttpClient'
import { phoneStore } from '../phone/phoneStore'

export function createPreviewHttpClient(backendUrl: string): AxiosInstance {
  const httpClient = createHttpClient(backendUrl)
  httpClient.interceptors.request.use((request) => {
    if (phoneStore.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
    }
    return request
  })
  return httpClient
}
