import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { createHttpClient } from '@/api/createHttpClient'
import NativeBilling from '../../../specs/NativeOrbquillBilling'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { AppServices } from '../AppServices'
import { createNativeBilling } from './createNativeBilling'
import { createNativeDevice } from './createNativeDevice'
import { createNativeDocumentPicker } from './createNativeDocumentPicker'
import { createNativeErrorReporter } from './createNativeErrorReporter'
import { createNativeFileStore } from './createNativeFileStore'
import { createNativeMicrophone } from './createNativeMicrophone'
import { createNativeMicrophoneService } from './createNativeMicrophoneService'
import { createNativeNetwork } from './createNativeNetwork'
import { createNativeShareSheet } from './createNativeShareSheet'
import { createNativeTranscriber } from './createNativeTranscriber'
import { createNativeTranslator } from './createNativeTranslator'
import { nativeBiometrics } from './nativeBiometrics'
import { nativeCipher } from './nativeCipher'
import { nativeContactPicker } from './nativeContactPicker'
import { nativeDialogs } from './nativeDialogs'
import { nativeGeolocation } from './nativeGeolocation'
import { nativeHaptics } from './nativeHaptics'
import { nativeKeepAwake } from './nativeKeepAwake'
import { nativeLifecycle } from './nativeLifecycle'
import { nativeLinks } from './nativeLinks'
import { nativePdfRenderer } from './nativePdfRenderer'
import { nativePermissions } from './nativePermissions'
import { nativeRefiner } from './nativeRefiner'
import { nativeSharedContainer } from './nativeSharedContainer'
import { openNativeDatabase } from './openNativeDatabase'

interface BuildConfiguration {
  backendUrl: string
  sentryDsn: string | undefined
}

export function createNativeServices({
  backendUrl,
  sentryDsn,
}: BuildConfiguration): AppServices {
  const device = createNativeDevice()
  const errorReporter = createNativeErrorReporter({
    dsn: sentryDsn,
    appVersion: device.appVersion,
  })
  const dataDirectory = NativeSystem.getDataDirectory()
  const fileStore = createNativeFileStore(dataDirectory)
  return {
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: async (text) => Clipboard.setString(text),
    },
    database: openNativeDatabase(dataDirectory),
    device,
    dialogs: nativeDialogs,
    errorReporter,
    fileStore,
    haptics: nativeHaptics,
    httpClient: createHttpClient(backendUrl),
    keyValueStorage: createAsyncStorage('settings'),
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    microphone: createNativeMicrophone(),
    microphoneService: createNativeMicrophoneService(),
    network: createNativeNetwork(),
    permissions: nativePermissions,
    sharedContainer: nativeSharedContainer,
    shareSheet: createNativeShareSheet(fileStore, errorReporter),
    systemKeyboard: {
      getStatus: () => NativeSystem.getKeyboardStatus(),
      openSettings: () => NativeSystem.openKeyboardSettings(),
      showPicker: () => NativeSystem.showKeyboardPicker(),
    },
    billing: createNativeBilling(NativeBilling, device.platform),
    keepAwake: nativeKeepAwake,
    pdfRenderer: nativePdfRenderer,
    refiner: nativeRefiner,
    translator: createNativeTranslator(),
    contactPicker: nativeContactPicker,
    geolocation: nativeGeolocation,
    cipher: nativeCipher,
    biometrics: nativeBiometrics,
    documentPicker: createNativeDocumentPicker(fileStore),
    transcriber: createNativeTranscriber(device.processorCount),
  }
}
