import { vi } from 'vitest'
import type { AppServices } from '@/services/AppServices'
import { createEmitter } from '@/utils/createEmitter'
import { verifyCannedToken } from '../../backend/dev/verifyCannedToken'
import { nodeCipher } from '../dev/node/nodeCipher'
import { openNodeDatabase } from '../dev/node/openNodeDatabase'
import { createFakeDocumentPicker } from './backup/createFakeDocumentPicker'
import { createFakeShareSheet } from './backup/createFakeShareSheet'
import { createFakeDevice } from './createFakeDevice'
import { createFakeFileStore } from './createFakeFileStore'
import { createFakeHttpClient } from './createFakeHttpClient'
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage'
import { createFakeLifecycle } from './createFakeLifecycle'
import { createFakeMicrophone } from './createFakeMicrophone'
import { createFakeMicrophoneService } from './createFakeMicrophoneService'
import { createFakeNetwork } from './createFakeNetwork'
import { createFakePermissions } from './createFakePermissions'
import { createFakeSharedContainer } from './createFakeSharedContainer'
import { createFakeRefiner } from './meetings/createFakeRefiner'
import { createSpeechModel } from './models/createSpeechModel'
import { createFakeTranscriber } from './speech/createFakeTranscriber'
import { createFakeBilling } from './subscription/createFakeBilling'
import { createFakeTranslator } from './translation/createFakeTranslator'
import { createLanguagePack } from './translation/createLanguagePack'

const BACKEND_ROUTES: Record<string, (requestBody: string) => unknown> = {
  '/catalog': () => ({
    models: [
      createSpeechModel(),
      createSpeechModel({ id: 'max', name: 'Max', tier: 'premium' }),
    ],
  }),
  '/language-packs': () => ({ packs: [createLanguagePack()] }),
  '/entitlement': (requestBody) =>
    verifyCannedToken(JSON.parse(requestBody).token),
}

/** A new installation on an online phone, with every permission granted and no purchase. */
export function createFakeServices() {
  const fileStore = createFakeFileStore()
  const urls = createEmitter<string>()
  const links = {
    getInitialUrl: async () => null,
    subscribe: urls.subscribe,
    emitUrl: urls.emit,
    openUrl: async () => {},
  }
  return {
    billing: createFakeBilling(),
    biometrics: { authenticateOwner: async () => 'confirmed' as const },
    cipher: nodeCipher,
    clipboard: { readText: async () => '', writeText: async () => {} },
    contactPicker: { pickContactNames: async () => [] },
    database: openNodeDatabase(':memory:'),
    device: createFakeDevice(),
    dialogs: { requestConfirmation: vi.fn(async () => true) },
    documentPicker: createFakeDocumentPicker(fileStore),
    errorReporter: { reportError: vi.fn() },
    fileStore,
    geolocation: { requestFix: async () => null },
    haptics: { play() {} },
    httpClient: createFakeHttpClient(({ url, data }) =>
      BACKEND_ROUTES[url!](data)
    ),
    keepAwake: { setEnabled() {} },
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    links,
    microphone: createFakeMicrophone(),
    microphoneService: createFakeMicrophoneService(),
    network: createFakeNetwork(),
    pdfRenderer: { renderPdf: async () => new Uint8Array() },
    permissions: createFakePermissions(),
    refiner: createFakeRefiner(),
    sharedContainer: createFakeSharedContainer(),
    shareSheet: createFakeShareSheet(fileStore),
    systemKeyboard: {
      getStatus: async () => ({ isEnabled: false, isSelected: false }),
      openSettings() {},
      showPicker() {},
    },
    transcriber: createFakeTranscriber(),
    translator: createFakeTranslator(),
  } satisfies AppServices
}
