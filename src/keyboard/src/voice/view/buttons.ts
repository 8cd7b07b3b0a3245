import type { Frame, ViewElement } from '../../protocol'
import { insetFrame, splitColumns } from '../../utils/geometry'
import { estimateTextWidth, renderIcon } from '../../view/elements'
import type { IconName } from '../../view/elements'
import type { Theme } from '../../view/themes'

export type VoiceButtonId =
  | 'voice-cancel'
  | 'voice-done'
  | 'voice-accept'
  | 'voice-dismiss'
  | 'voice-undo'
  | 'voice-translate'

export interface VoiceButton {
  id: VoiceButtonId
  label: string
  icon: IconName
  isPrimary?: boolean
}

const BUTTON_HEIGHT = 34
const FONT_SIZE = 14
const ICON_SIZE = 15
const PADDING = 8
const ICON_GAP = 6

export function measureButton({ label }: VoiceButton): number {
  return (
    Math.ceil(estimateTextWidth(label, FONT_SIZE)) +
    ICON_SIZE +
    2 * (PADDING + ICON_GAP)
  )
}

/** A pill with an icon and a label, centered vertically in `cell`. */
export function renderButton(
  cell: Frame,
  { id, label, icon, isPrimary }: VoiceButton,
  theme: Theme
): ViewElement[] {
  const frame = insetFrame(cell, 0, (cell.height - BUTTON_HEIGHT) / 2)
  const [iconFrame, labelFrame] = splitColumns(insetFrame(frame, PADDING, 0), [
    ICON_SIZE + ICON_GAP,
    'fill',
  ])
  const color = isPrimary ? theme.onPrimary : theme.primary
  return [
    {
      id,
      frame,
      background: isPrimary ? theme.primary : theme.primarySubtle,
      cornerRadius: BUTTON_HEIGHT / 2,
      accessibility: { label, role: 'button' },
    },
    renderIcon(`${id}-icon`, iconFrame, { name: icon, color, size: ICON_SIZE }),
    {
      id: `${id}-label`,
      // Text widths are estimates, so the label may use the padding.
      frame: insetFrame(labelFrame, -ICON_GAP, 0),
      text: { value: label, size: FONT_SIZE, color, weight: 'semibold' },
    },
  ]
}
