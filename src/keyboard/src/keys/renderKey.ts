import type { EngineContext } from '../engine/types'
import type { Key } from '../layout/types'
import type { ElementText, ViewElement } from '../protocol'
import type { ShiftState } from '../typing/createShift'
import { fitFontSize, renderIcon } from '../view/elements'
import { getKeyFace } from './getKeyFace'
import type { KeyFace } from './getKeyFace'

/** Captions such as "123" relative to the size of a letter. */
const CAPTION_FONT_FACTOR = 0.66

function getKeyText(
  { character, caption }: KeyFace,
  key: Key,
  fontSize: number,
  color: string
): ElementText | undefined {
  if (character !== undefined)
    return { value: character, size: fontSize, color }
  if (caption === undefined) return undefined
  const size = fitFontSize(
    caption,
    key.frame.width - 10,
    fontSize * CAPTION_FONT_FACTOR
  )
  return { value: caption, size, color }
}

/** Returns the key cap, followed by its icon if it has one. */
export function renderKey(
  context: EngineContext,
  key: Key,
  shiftState: ShiftState
): ViewElement[] {
  const theme = context.getTheme()
  const { cornerRadius, fontSize, iconSize } = context.getMetrics()
  const face = getKeyFace(context, key, shiftState)
  const {
    label,
    role = 'key',
    isSelected,
    longPressLabel,
    color = theme.textPrimary,
  } = face
  const keyCap: ViewElement = {
    id: key.id,
    frame: key.frame,
    background: face.background ?? theme.functionKey,
    cornerRadius,
    shadowColor: theme.keyShadow,
    text: getKeyText(face, key, fontSize, color),
    accessibility: { label, role, isSelected, longPressLabel },
  }
  if (face.icon === undefined) return [keyCap]
  return [
    keyCap,
    renderIcon(`${key.id}-icon`, key.frame, {
      name: face.icon,
      color,
      size: iconSize,
      isFilled: isSelected,
    }),
  ]
}
