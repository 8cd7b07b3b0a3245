import type { AppServices } from '@/services/AppServices'
import type { Database } from '@/services/Database'
import type { FileStore } from '@/services/FileStore'
import { version as appVersion } from '../../package.json'
import { connectToHost } from '../host/connectToHost'
import { createRemoteObject } from '../host/createRemoteObject'
import { phoneStore, subscribeToPhoneValue } from '../phone/phoneStore'
import { showSystemDialog } from '../phone/showSystemDialog'
import { createPreviewCipher } from './createPreviewCipher'
import { createPreviewDocumentPicker } from './createPreviewDocumentPicker'
import { createPreviewHttpClient } from './createPreviewHttpClient'
import { createPreviewMicrophone } from './createPreviewMicrophone'
import { createPreviewShareSheet } from './createPreviewShareSheet'
import { createPreviewTranscriber } from './createPreviewTranscriber'
import { createPreviewTranslator } from './createPreviewTranslator'
import { previewBilling } from './previewBilling'
import { previewBiometrics } from './previewBiometrics'
import { previewContactPicker } from './previewContactPicker'
import { previewGeolocation } from './previewGeolocation'
import { previewLifecycle } from './previewLifecycle'
import { previewLinks } from './previewLinks'
import { previewPermissions } from './previewPermissions'
import { previewRefiner } from './previewRefiner'
import { previewSharedContainer } from './previewSharedContainer'
import { previewSystemKeyboard } from './previewSystemKeyboard'

export async function createPreviewServices(): Promise<AppServices> {
  const { phoneId, platform, languageTag } = phoneStore.getState()
  const host = await connectToHost(phoneId)
  const environment = await host.getEnvironment()
  const fileStore: FileStore = {
    ...createRemoteObject<FileStore>(host, environment.fileStore),
    getAbsolutePath: (path) => `${environment.dataDirectory}/${path}`,
  }
  return {
    clipboard: navigator.clipboard,
    database: createRemoteObject<Database>(host, environment.database),
    device: {
      platform,
      appVersion,
      languageTags: [languageTag],
      uses24HourClock: languageTag !== 'en-US',
      processorCount: navigator.hardwareConcurrency,
      totalMemoryBytes: environment.totalMemoryBytes,
      getFreeStorageBytes: () => host.getFreeStorageBytes(),
      getProcessCpuSeconds: () => host.getProcessCpuSeconds(),
      createSecureToken: () => crypto.randomUUID(),
      setTheme() {},
    },
    dialogs: {
      requestConfirmation: async ({
        title,
        message,
        confirmLabel,
        cancelLabel,
      }) =>
        (await showSystemDialog({
          title,
          message,
          buttonLabels: [confirmLabel, cancelLabel],
        })) === confirmLabel,
    },
    errorReporter: { reportError: (error) => window.reportError(error) },
    fileStore,
    haptics: { play() {} },
    httpClient: createPreviewHttpClient(environment.backendUrl),
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(`settings/${key}`),
      setItem: async (key, value) =>
        localStorage.setItem(`settings/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`settings/${key}`),
    },
    lifecycle: previewLifecycle,
    links: previewLinks,
    microphone: createPreviewMicrophone(),
    microphoneService: {
      async start() {},
      async stop() {},
      subscribeToStopRequests: () => () => {},
    },
    network: {
      isOnline: () => !phoneStore.getState().isAirplaneMode,
      subscribe: (listener) =>
        subscribeToPhoneValue((phone) => !phone.isAirplaneMode, listener),
    },
    permissions: previewPermissions,
    sharedContainer: previewSharedContainer,
    shareSheet: createPreviewShareSheet(fileStore),
    systemKeyboard: previewSystemKeyboard,
    billing: previewBilling,
    keepAwake: { setEnabled() {} },
    pdfRenderer: { renderPdf: host.renderPdf },
    refiner: previewRefiner,
    translator: createPreviewTranslator(host),
    contactPicker: previewContactPicker,
    geolocation: previewGeolocation,
    cipher: createPreviewCipher(host),
    biometrics: previewBiometrics,
    documentPicker: createPreviewDocumentPicker(fileStore),
    transcriber: createPreviewTranscriber(host),
  }
}
