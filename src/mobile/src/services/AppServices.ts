import type { AxiosInstance } from 'axios'
import type { Billing } from './Billing'
import type { Biometrics } from './Biometrics'
import type { Cipher } from './Cipher'
import type { Clipboard } from './Clipboard'
import type { ContactPicker } from './ContactPicker'
import type { Database } from './Database'
import type { Device } from './Device'
import type { Dialogs } from './Dialogs'
import type { DocumentPicker } from './DocumentPicker'
import type { ErrorReporter } from './ErrorReporter'
import type { FileStore } from './FileStore'
import type { Geolocation } from './Geolocation'
import type { Haptics } from './Haptics'
import type { KeepAwake } from './KeepAwake'
import type { KeyValueStorage } from './KeyValueStorage'
import type { Lifecycle } from './Lifecycle'
import type { Links } from './Links'
import type { Microphone } from './Microphone'
import type { MicrophoneService } from './MicrophoneService'
import type { Network } from './Network'
import type { PdfRenderer } from './PdfRenderer'
import type { Permissions } from './Permissions'
import type { Refiner } from './Refiner'
import type { SharedContainer } from './SharedContainer'
import type { ShareSheet } from './ShareSheet'
import type { SystemKeyboard } from './SystemKeyboard'
import type { Transcriber } from './Transcriber'
import type { Translator } from './Translator'

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export interface AppServices {
  billing: Billing
  biometrics: Biometrics
  cipher: Cipher
  clipboard: Clipboard
  contactPicker: ContactPicker
  database: Database
  device: Device
  dialogs: Dialogs
  documentPicker: DocumentPicker
  errorReporter: ErrorReporter
  fileStore: FileStore
  geolocation: Geolocation
  haptics: Haptics
  /** Its `baseURL` is the backend's address. */
  httpClient: AxiosInstance
  keepAwake: KeepAwake
  keyValueStorage: KeyValueStorage
  lifecycle: Lifecycle
  links: Links
  microphone: Microphone
  microphoneService: MicrophoneService
  network: Network
  pdfRenderer: PdfRenderer
  permissions: Permissions
  refiner: Refiner
  sharedContainer: SharedContainer
  shareSheet: ShareSheet
  systemKeyboard: SystemKeyboard
  transcriber: Transcriber
  translator: Translator
}
