import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import type { EngineContext } from '../engine/types'
import { LANGUAGE_NAMES } from '../i18n/languages'
import type { IconName } from '../view/elements'

export interface OptionControl {
  id: string
  label: string
  isSelected: boolean
  toggle(): void
}

export interface OptionTile extends OptionControl {
  icon: IconName
}

const TYPING_OPTION_ICONS = [
  ['autocorrect', 'spell-check'],
  ['glideTyping', 'signature'],
  ['numberRow', 'hash'],
  ['haptics', 'vibrate'],
  ['sound', 'volume-2'],
] as const

export function listLanguageControls({
  preferences,
  state,
}: EngineContext): OptionControl[] {
  const enabledLanguages = preferences.getEnabledLanguages()
  return KEYBOARD_LANGUAGES.map((language) => {
    const isSelected = enabledLanguages.includes(language)
    return {
      id: `option-language-${language}`,
      label: LANGUAGE_NAMES[language],
      isSelected,
      toggle(): void {
        const languages = isSelected
          ? enabledLanguages.filter((enabled) => enabled !== language)
          : [...enabledLanguages, language]
        if (languages.length > 0)
          preferences.setTypingOption('languages', languages, state.timeMs)
      },
    }
  })
}

export function listOptionTiles({
  preferences,
  labels,
  state,
}: EngineContext): OptionTile[] {
  const { typingOptions, oneHandedSide } = preferences.get()
  const typingTiles = TYPING_OPTION_ICONS
    // iOS plays no haptics for a keyboard without full access.
    .filter(([name]) => name !== 'haptics' || state.environment.hasFullAccess)
    .map(([name, icon]): OptionTile => ({
      id: `option-${name}`,
      label: labels.options[name],
      icon,
      isSelected: typingOptions[name],
      toggle: () =>
        preferences.setTypingOption(name, !typingOptions[name], state.timeMs),
    }))
  return [
    ...typingTiles,
    {
      id: 'option-oneHanded',
      label: labels.options.oneHanded,
      icon: 'hand',
      isSelected: oneHandedSide !== null,
      toggle(): void {
        preferences.update({ oneHandedSide: oneHandedSide ? null : 'right' })
        state.mode = 'keys'
      },
    },
  ]
}
