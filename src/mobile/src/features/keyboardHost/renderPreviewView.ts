import type { Appearance } from '@orbquill/contracts/appearance'
import { DEFAULT_TYPING_OPTIONS } from '@orbquill/contracts/keyboardSettings'
import type { SettingsDocument } from '@orbquill/contracts/keyboardSettings'
import { createKeyboardEngine, createViewAssembler } from '@orbquill/keyboard'
import type { Environment, Field, View } from '@orbquill/keyboard'

const PREVIEW_FIELD: Field = {
  id: null,
  type: 'text',
  returnAction: 'newline',
  capitalization: 'none',
  allowsCorrection: false,
  isPrivate: true,
  sourceApp: null,
}

export interface PreviewOptions extends Pick<
  Environment,
  'width' | 'colorScheme'
> {
  appearance: Appearance
  language: string
}

/** The keyboard's first frame under `appearance`. The engine runs without its lexicons. */
export function renderPreviewView({
  appearance,
  language,
  width,
  colorScheme,
}: PreviewOptions): View | null {
  const engine = createKeyboardEngine({ readResource: () => null })
  const settings: SettingsDocument = {
    version: 1,
    appearance,
    typingOptions: DEFAULT_TYPING_OPTIONS,
    typingOptionsUpdatedAt: {},
    vocabularyPhrases: [],
    learnedWordsResetAt: null,
  }
  engine.handleEvent({
    type: 'start',
    timeMs: 0,
    platform: 'ios',
    systemLanguages: [language],
    emojiVersion: 0,
    storage: {},
  })
  engine.handleEvent({
    type: 'document',
    timeMs: 0,
    name: 'settings',
    content: JSON.stringify(settings),
  })
  const { view } = engine.handleEvent({
    type: 'show',
    timeMs: 0,
    nonce: '',
    field: PREVIEW_FIELD,
    editor: { textBefore: '', textAfter: '', selectedText: '' },
    environment: {
      width,
      colorScheme,
      isLandscape: false,
      isTablet: false,
      needsGlobeKey: false,
      hasFullAccess: false,
      isReducedMotionEnabled: true,
      isScreenReaderEnabled: false,
    },
  })
  return view && createViewAssembler()(view)
}
