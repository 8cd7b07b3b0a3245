import { Appearance, Platform } from 'react-native'
import {
  getFreeDiskStorage,
  getTotalMemorySync,
  getVersion,
} from 'react-native-device-info'
import { getLocales, uses24HourClock } from 'react-native-localize'
import { randomUUID } from 'react-native-quick-crypto'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { Device } from '../Device'

export function createNativeDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24HourClock(),
    processorCount: NativeSystem.getProcessorCount(),
    totalMemoryBytes: getTotalMemorySync(),
    // On iOS, `important` includes the space that the system frees on demand.
    getFreeStorageBytes: () => getFreeDiskStorage('important'),
    getProcessCpuSeconds: async () => NativeSystem.getProcessCpuSeconds(),
    createSecureToken: () => randomUUID(),
    setTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  }
}
