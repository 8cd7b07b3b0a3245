import type { Drawing, HexColor } from '@orbquill/orb'
import type { Frame, ViewElement } from '../protocol'
import { clamp, insetFrame } from '../utils/geometry'
import { ICON_PATHS } from './iconPaths'
import type { Theme } from './themes'

export type IconName = keyof typeof ICON_PATHS

const ICON_VIEW_BOX_SIZE = 24
const ICON_STROKE_WIDTH = 1.9
const MIN_FONT_SIZE = 11
/** Hosts do not report text widths. This is the mean advance of the system fonts, rounded up. */
const CHARACTER_WIDTH_EM = 0.57

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM
}

/** The largest font size, up to `maxSize`, at which `text` is expected to fit `width`. */
export function fitFontSize(
  text: string,
  width: number,
  maxSize: number
): number {
  return Math.floor(
    clamp(
      width / Math.max(1, estimateTextWidth(text, 1)),
      MIN_FONT_SIZE,
      maxSize
    )
  )
}

export interface IconOptions {
  name: IconName
  color: HexColor
  size: number
  isFilled?: boolean
}

/** A decorative icon, centered in `frame`. */
export function renderIcon(
  id: string,
  frame: Frame,
  { name, color, size, isFilled }: IconOptions
): ViewElement {
  const paint = { type: 'solid', color } as const
  const drawing: Drawing = {
    viewBoxSize: ICON_VIEW_BOX_SIZE,
    shapes: [
      {
        path: ICON_PATHS[name],
        fill: isFilled ? paint : undefined,
        stroke: paint,
        strokeWidth: ICON_STROKE_WIDTH,
      },
    ],
  }
  return {
    id,
    frame: insetFrame(
      frame,
      (frame.width - size) / 2,
      (frame.height - size) / 2
    ),
    drawing,
  }
}

/** A button without a background, whose touch target is the whole of `frame`. */
export function renderIconButton(
  id: string,
  frame: Frame,
  options: IconOptions & { label: string; isSelected?: boolean }
): ViewElement[] {
  const { label, isSelected } = options
  return [
    {
      id,
      frame,
      cornerRadius: 10,
      accessibility: { label, role: 'button', isSelected },
    },
    renderIcon(`${id}-icon`, frame, options),
  ]
}

export function renderPillButton(
  id: string,
  frame: Frame,
  options: {
    label: string
    color: HexColor
    background: HexColor
    isSelected?: boolean
  }
): ViewElement {
  const { label, color, background, isSelected } = options
  const size = fitFontSize(label, frame.width - 8, 14)
  return {
    id,
    frame,
    background,
    cornerRadius: frame.height / 2,
    text: { value: label, size, color, weight: 'semibold' },
    accessibility: { label, role: 'button', isSelected },
  }
}

/** The raised surface behind a key preview or a row of choices. */
export function renderPopupSurface(
  id: string,
  frame: Frame,
  theme: Theme
): ViewElement[] {
  return [
    {
      id: `${id}-outline`,
      frame: insetFrame(frame, -1, -1),
      background: theme.popupOutline,
      shadowColor: theme.popupOutline,
      cornerRadius: 11,
    },
    { id, frame, background: theme.popup, cornerRadius: 10 },
  ]
}

export function renderPressedOverlay(
  {
    id,
    frame,
    cornerRadius,
  }: Pick<ViewElement, 'id' | 'frame' | 'cornerRadius'>,
  theme: Theme
): ViewElement {
  return {
    id: `${id}-pressed`,
    frame,
    cornerRadius,
    background: theme.pressedOverlay,
  }
}
