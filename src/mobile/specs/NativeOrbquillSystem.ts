import { TurboModuleRegistry } from 'react-native'
import type { CodegenTypes, TurboModule } from 'react-native'

export type KeyboardStatus = {
  isEnabled: boolean
  /** Whether it is the current input method. Equal to `isEnabled` on iOS, which does not tell. */
  isSelected: boolean
}

export interface Spec extends TurboModule {
  /** Creates the app's data directory, excluded from system backups, and returns its absolute path. */
  getDataDirectory(): string
  /** Shortens the file at an absolute `path`; react-native-fs cannot. */
  truncateFile(path: string, length: number): Promise<void>
  getProcessorCount(): number
  /** User and system CPU time that this process has used. */
  getProcessCpuSeconds(): number

  getKeyboardStatus(): Promise<KeyboardStatus>
  openKeyboardSettings(): void
  /** Android's input method picker. No effect on iOS. */
  showKeyboardPicker(): void

  /**
   * Android: starts the microphone foreground service and its `OrbquillMicrophone`
   * headless task, or updates the notification when it is running. Rejects when the
   * system refuses the start. iOS: resolves with no effect.
   */
  startMicrophoneService(
    title: string,
    body: string,
    stopLabel: string
  ): Promise<void>
  stopMicrophoneService(): Promise<void>

  /** Delays suspension: a background task on iOS, a partial wake lock on Android. */
  beginBackgroundTask(): Promise<number>
  endBackgroundTask(taskId: number): void

  /** Makes the widgets, the Control Center control and the tile reread the container. */
  reloadWidgets(): void

  /**
   * Android: closes the activity that hosts the `OrbquillTextSelection` component, whose
   * initial props are `text` and `isEditable`. A non-null `replacement` replaces the
   * selection in the calling app. No effect on iOS.
   */
  finishTextSelection(replacement: string | null): void

  /**
   * One of:
   * - `memoryWarning`
   * - `microphoneSilenced` (Android): a call or another recorder took the input
   * - `microphoneStopRequested` (Android): the notification's action was tapped
   */
  readonly onSystemEvent: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('OrbquillSystem')
