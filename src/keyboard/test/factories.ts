import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { DEFAULT_TYPING_OPTIONS } from '@orbquill/contracts/keyboardSettings'
import type { SettingsDocument } from '@orbquill/contracts/keyboardSettings'
import type { Environment, Field } from '../src/protocol'

/** A field with the traits that apps usually give its `type`. */
export function createField(overrides: Partial<Field> = {}): Field {
  const type = overrides.type ?? 'text'
  return {
    id: 'field-1',
    type,
    returnAction: type === 'search' ? 'search' : 'newline',
    capitalization: type === 'text' ? 'sentences' : 'none',
    allowsCorrection: type === 'text' || type === 'search',
    isPrivate: false,
    sourceApp: null,
    ...overrides,
  }
}

export function createEnvironment(
  overrides: Partial<Environment> = {}
): Environment {
  return {
    width: 394,
    isLandscape: false,
    isTablet: false,
    colorScheme: 'light',
    needsGlobeKey: false,
    hasFullAccess: true,
    isReducedMotionEnabled: false,
    isScreenReaderEnabled: false,
    ...overrides,
  }
}

export function createSettingsContent(
  overrides: Partial<SettingsDocument> = {}
): string {
  const settings: SettingsDocument = {
    version: 1,
    appearance: DEFAULT_APPEARANCE,
    typingOptions: DEFAULT_TYPING_OPTIONS,
    typingOptionsUpdatedAt: {},
    vocabularyPhrases: [],
    learnedWordsResetAt: null,
    ...overrides,
  }
  return JSON.stringify(settings)
}
