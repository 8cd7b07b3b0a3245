import axios from 'axios'
import type { AxiosInstance } from 'axios'

const REQUEST_TIMEOUT_MS = 10_000

export function createHttpClient(backendUrl: string): AxiosInstance {
  // React Native sends stored cookies by default, which would identify the phone.
  return axios.create({
    baseURL: backendUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
  })
}
