import type { Appearance } from '@orbquill/contracts/appearance'
import type { i18n as I18n } from 'i18next'
import type { StoreApi } from 'zustand/vanilla'
import type { DictationController } from '@/features/dictation/createDictationController'
import type { MeetingProcessor } from '@/features/meetings/processing/createMeetingProcessor'
import type { MeetingRecorder } from '@/features/meetings/recording/createMeetingRecorder'
import type { AppServices } from '@/services/AppServices'
import type { Emitter } from '@/utils/createEmitter'

export const RESTORE_MODES = ['merge', 'replace'] as const
export type RestoreMode = (typeof RESTORE_MODES)[number]

export interface BackupDependencies extends Pick<
  AppServices,
  | 'biometrics'
  | 'cipher'
  | 'database'
  | 'documentPicker'
  | 'errorReporter'
  | 'fileStore'
  | 'lifecycle'
  | 'shareSheet'
> {
  i18n: I18n
  recordChanges: Emitter<void>
  appearanceStore: StoreApi<Appearance>
  dictationController: Pick<DictationController, 'store'>
  meetings: {
    recorder: Pick<MeetingRecorder, 'store'>
    processor: Pick<MeetingProcessor, 'store' | 'pauseJob' | 'cancelJob'>
  }
}
