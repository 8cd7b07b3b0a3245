import type {
  HandoffResponse,
  TranslationErrorCode,
} from '@orbquill/contracts/handoff'
import type { StoreApi } from 'zustand/vanilla'
import type { DictationSettings } from '@/features/dictation/dictationSettings'
import type { DictationStarter } from '@/features/dictation/types'
import type { KeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import type { AppServices } from '@/services/AppServices'

export type TranslationOutcome =
  | { status: 'done'; text: string }
  | { status: 'error'; errorCode: TranslationErrorCode }

export interface HandoffDependencies extends Pick<
  AppServices,
  'sharedContainer' | 'lifecycle' | 'errorReporter'
> {
  keyboardMode: KeyboardMode
  dictationController: DictationStarter
  dictationSettingsStore: StoreApi<DictationSettings>
  translateSelection(
    text: string,
    keyboardLanguage: string
  ): Promise<TranslationOutcome>
}

export type ResponseListener = (response: HandoffResponse) => void
