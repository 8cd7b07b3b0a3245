import { isApostrophe } from '../editor/textBoundaries'
import { LANGUAGE_NAMES } from '../i18n/languages'
import type { TextKey } from '../layout/hitTesting'
import { isTextKey } from '../layout/hitTesting'
import type { Key } from '../layout/types'
import type { TypedCharacter } from '../prediction/types'
import { clamp } from '../utils/geometry'
import type { KeysSession } from './types'

const DOMAIN_CHOICE = { cellWidth: 58, fontSize: 16 }
const MIN_CHOICE_WIDTH = 36
const MAX_CHOICE_WIDTH = 60

export function typeKeyText(
  session: KeysSession,
  text: string,
  touch: TypedCharacter['touch']
): void {
  session.getTarget().typeText(session.shift.apply(text), touch)
  session.lastTapTimeMs = session.context.state.timeMs
  // A letter nearly always follows a space or an apostrophe.
  if (text === ' ' || isApostrophe(text)) session.layouts.setPage('letters')
}

export function openAlternatives(
  session: KeysSession,
  { action, frame }: TextKey
): void {
  const choices = action.alternatives
    .map(session.shift.apply)
    .map((text) => ({ text, label: text }))
  const characterChoice = {
    cellWidth: clamp(frame.width, MIN_CHOICE_WIDTH, MAX_CHOICE_WIDTH),
    fontSize: session.context.getMetrics().fontSize,
  }
  session.popup.open({
    anchor: frame,
    choices,
    ...(choices[0].text.length > 1 ? DOMAIN_CHOICE : characterChoice),
    order: 'nearestFirst',
    onChoose: (text) => typeKeyText(session, text, null),
  })
}

function selectNextLanguage({ context, layouts }: KeysSession): void {
  const { preferences } = context
  const languages = preferences.getEnabledLanguages()
  const nextIndex =
    (languages.lastIndexOf(preferences.getLayoutLanguage()) + 1) %
    languages.length
  preferences.update({ layoutLanguage: languages[nextIndex] })
  layouts.setPage('letters')
  context.emitEffect({
    type: 'announce',
    text: LANGUAGE_NAMES[languages[nextIndex]],
  })
}

export function pressKey(session: KeysSession, { action }: Key): void {
  const { context, layouts } = session
  switch (action.type) {
    case 'text':
      return typeKeyText(session, action.text, null)
    case 'space':
      return typeKeyText(session, ' ', null)
    case 'backspace':
      return session.getTarget().deleteBackward('grapheme')
    case 'return':
      layouts.setPage('letters')
      return session.getTarget().pressReturn()
    case 'shift':
      return session.shift.tap()
    case 'page':
      return layouts.setPage(action.page)
    case 'language':
      return selectNextLanguage(session)
    case 'globe':
      return context.emitEffect({ type: 'nextKeyboard' })
    case 'emoji':
      layouts.setPage('letters')
      return session.openEmojiPanel()
  }
}

export function longPressKey(session: KeysSession, key: Key): void {
  if (isTextKey(key) && key.action.alternatives.length > 0)
    openAlternatives(session, key)
  if (key.action.type === 'shift') session.shift.setLocked(true)
  if (key.action.type === 'globe')
    session.context.emitEffect({ type: 'showKeyboardPicker' })
}
