import type { EngineContext } from '../engine/types'
import { LANGUAGE_NAMES } from '../i18n/languages'
import { isKeypadField } from '../layout/defineKeypadRows'
import type { Key, Page, TextAction } from '../layout/types'
import type { ElementAccessibility, ReturnAction } from '../protocol'
import type { ShiftState } from '../typing/createShift'
import { convertToUpperCase } from '../utils/letterCase'
import type { IconName } from '../view/elements'

const PAGE_CAPTIONS: Record<Page, string> = {
  letters: 'ABC',
  symbols: '123',
  'more-symbols': '#+=',
}

const RETURN_ICONS: Record<ReturnAction, IconName> = {
  newline: 'corner-down-left',
  go: 'arrow-right',
  search: 'search',
  send: 'send-horizontal',
  next: 'arrow-right-to-line',
  done: 'check',
}

/** Without `background` and `color`, a face has the colors of a function key. */
export interface KeyFace extends Partial<ElementAccessibility> {
  label: string
  background?: string
  color?: string
  character?: string
  caption?: string
  icon?: IconName
}

function getTextFace(
  { labels, getTheme }: EngineContext,
  action: TextAction,
  shiftState: ShiftState
): KeyFace {
  const label =
    shiftState === 'off' ? action.text : convertToUpperCase(action.text)
  return {
    label,
    ...(label.length > 1 ? { caption: label } : { character: label }),
    background: getTheme().key,
    longPressLabel:
      action.alternatives.length > 0 ? labels.moreCharacters : undefined,
  }
}

function getShiftFace(
  { labels, getTheme }: EngineContext,
  shiftState: ShiftState
): KeyFace {
  const isSelected = shiftState !== 'off'
  const background = isSelected ? getTheme().key : undefined
  return shiftState === 'locked'
    ? {
        label: labels.capsLock,
        icon: 'arrow-big-up-dash',
        isSelected,
        background,
      }
    : {
        label: labels.shift,
        icon: 'arrow-big-up',
        isSelected,
        background,
        longPressLabel: labels.capsLock,
      }
}

function getSpaceFace({
  labels,
  preferences,
  state,
  getTheme,
}: EngineContext): KeyFace {
  if (isKeypadField(state.field.type)) {
    return { label: labels.space, icon: 'space' }
  }
  return {
    label: labels.space,
    caption: LANGUAGE_NAMES[preferences.getLayoutLanguage()],
    background: getTheme().key,
    color: getTheme().textSecondary,
  }
}

function getReturnFace({ labels, state, getTheme }: EngineContext): KeyFace {
  const action =
    state.mode === 'emojiSearch' ? 'done' : state.field.returnAction
  const face = {
    label: labels.returnActions[action],
    icon: RETURN_ICONS[action],
  }
  if (action === 'newline') return face
  return {
    ...face,
    background: getTheme().primary,
    color: getTheme().onPrimary,
  }
}

export function getKeyFace(
  context: EngineContext,
  { action }: Key,
  shiftState: ShiftState
): KeyFace {
  const { labels, preferences } = context
  switch (action.type) {
    case 'text':
      return getTextFace(context, action, shiftState)
    case 'shift':
      return getShiftFace(context, shiftState)
    case 'space':
      return getSpaceFace(context)
    case 'return':
      return getReturnFace(context)
    case 'backspace':
      return { label: labels.backspace, icon: 'delete' }
    case 'emoji':
      return { label: labels.emoji, icon: 'face-slightly-smiling' }
    case 'page':
      return {
        label: labels.pages[action.page],
        caption: PAGE_CAPTIONS[action.page],
      }
    case 'language':
      return {
        label: labels.nextLanguage,
        caption: preferences.getLayoutLanguage().toUpperCase(),
      }
    case 'globe':
      return {
        label: labels.nextKeyboard,
        icon: 'globe',
        role: 'nextKeyboard',
        longPressLabel: labels.chooseKeyboard,
      }
  }
}
