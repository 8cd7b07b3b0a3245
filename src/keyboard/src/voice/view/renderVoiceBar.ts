import type { EngineContext } from '../../engine/types'
import type { Frame, ViewElement } from '../../protocol'
import { insetFrame, splitColumns } from '../../utils/geometry'
import { fitFontSize, renderIconButton } from '../../view/elements'
import { getVoiceLabels } from '../labels/getVoiceLabels'
import { measureButton, renderButton } from './buttons'
import type { VoiceButton } from './buttons'

const DISMISS_BUTTON_WIDTH = 44
const MESSAGE_INDENT = 8
const MESSAGE_LINE_COUNT = 2

export interface BarContent {
  /** Without one, the button is centered. */
  message?: string
  button?: VoiceButton
  isDismissible?: boolean
}

export function renderVoiceBar(
  context: EngineContext,
  frame: Frame,
  { message, button, isDismissible }: BarContent
): ViewElement[] {
  const theme = context.getTheme()
  const [dismissCell, messageCell, buttonCell] = splitColumns(frame, [
    isDismissible || message === undefined
      ? DISMISS_BUTTON_WIDTH
      : MESSAGE_INDENT,
    message === undefined ? 0 : 'fill',
    button ? measureButton(button) : 0,
  ])
  const elements: ViewElement[] = []
  if (isDismissible) {
    elements.push(
      ...renderIconButton('voice-dismiss', dismissCell, {
        name: 'x',
        label: getVoiceLabels(context).dismiss,
        color: theme.textSecondary,
        size: 18,
      })
    )
  }
  if (message !== undefined) {
    elements.push({
      id: 'voice-message',
      frame: insetFrame(messageCell, 3, 0),
      text: {
        value: message,
        size: fitFontSize(message, messageCell.width * MESSAGE_LINE_COUNT, 14),
        color: theme.textPrimary,
        align: 'left',
        maxLines: MESSAGE_LINE_COUNT,
      },
      accessibility: { label: message, role: 'text' },
    })
  }
  if (button) elements.push(...renderButton(buttonCell, button, theme))
  return elements
}
