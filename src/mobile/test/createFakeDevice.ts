import { randomUUID } from 'node:crypto'
import type { Device } from '@/services/Device'

export function createFakeDevice(overrides: Partial<Device> = {}): Device {
  return {
    platform: 'android',
    appVersion: '1.0.0',
    languageTags: ['en-US'],
    uses24HourClock: true,
    processorCount: 4,
    totalMemoryBytes: 6e9,
    getFreeStorageBytes: async () => 32e9,
    getProcessCpuSeconds: async () => 0,
    createSecureToken: randomUUID,
    setTheme() {},
    ...overrides,
  }
}
