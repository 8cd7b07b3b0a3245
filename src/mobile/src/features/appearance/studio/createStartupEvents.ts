import type { Appearance } from '@orbquill/contracts/appearance'
import type { SettingsDocument } from '@orbquill/contracts/keyboardSettings'
import type {
  Environment,
  Field,
  KeyboardEventPayload,
} from '@orbquill/keyboard'
import type { Device } from '@/services/Device'

const PREVIEW_FIELD: Field = {
  id: null,
  type: 'text',
  returnAction: 'newline',
  capitalization: 'none',
  allowsCorrection: false,
  isPrivate: false,
  sourceApp: null,
}

export interface KeyboardPreviewOptions extends Pick<
  Environment,
  'width' | 'colorScheme' | 'isReducedMotionEnabled'
> {
  appearance: Appearance
  typingSettings: Pick<
    SettingsDocument,
    'typingOptions' | 'typingOptionsUpdatedAt'
  >
  device: Pick<Device, 'platform' | 'languageTags'>
}

/** The events that make a new engine show the keyboard on an empty field. */
export function createStartupEvents({
  appearance,
  typingSettings,
  device,
  ...environment
}: KeyboardPreviewOptions): KeyboardEventPayload[] {
  const settings: SettingsDocument = {
    version: 1,
    appearance,
    ...typingSettings,
    vocabularyPhrases: [],
    learnedWordsResetAt: null,
  }
  return [
    {
      type: 'start',
      platform: device.platform,
      systemLanguages: device.languageTags,
      emojiVersion: 0,
      storage: {},
    },
    { type: 'document', name: 'settings', content: JSON.stringify(settings) },
    {
      type: 'show',
      nonce: '',
      field: PREVIEW_FIELD,
      editor: { textBefore: '', textAfter: '', selectedText: '' },
      environment: {
        ...environment,
        isLandscape: false,
        isTablet: false,
        needsGlobeKey: false,
        hasFullAccess: true,
        isScreenReaderEnabled: false,
      },
    },
  ]
}
