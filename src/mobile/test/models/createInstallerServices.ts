import axios from 'axios'
import { vi } from 'vitest'
import { createFakeDevice } from '../createFakeDevice'
import { createFakeFileStore } from '../createFakeFileStore'
import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage'
import { createFakeNetwork } from '../createFakeNetwork'

/** Fakes, with a real HTTP client. */
export function createInstallerServices(baseURL: string) {
  return {
    device: createFakeDevice(),
    errorReporter: { reportError: vi.fn() },
    fileStore: createFakeFileStore(),
    httpClient: axios.create({ baseURL, proxy: false }),
    keyValueStorage: createFakeKeyValueStorage(),
    network: createFakeNetwork(),
  }
}
