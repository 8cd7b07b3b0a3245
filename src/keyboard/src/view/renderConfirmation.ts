import type { EngineContext } from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import { insetFrame, splitColumns } from '../utils/geometry'
import { renderPillButton } from './elements'

export const CONFIRM_BUTTON_ID = 'confirmation-accept'
export const CANCEL_BUTTON_ID = 'confirmation-cancel'

const BUTTON_WIDTH = 82
const BUTTON_HEIGHT = 34

/** One row that asks before something is deleted. */
export function renderConfirmation(
  context: EngineContext,
  frame: Frame,
  question: string
): ViewElement[] {
  const theme = context.getTheme()
  const [questionCell, cancelCell, confirmCell] = splitColumns(frame, [
    'fill',
    BUTTON_WIDTH,
    BUTTON_WIDTH,
  ])
  const insetY = (frame.height - BUTTON_HEIGHT) / 2
  return [
    {
      id: 'confirmation-question',
      frame: insetFrame(questionCell, 6, 0),
      text: {
        value: question,
        size: 14,
        color: theme.textPrimary,
        align: 'left',
        maxLines: 2,
      },
      accessibility: { label: question, role: 'text' },
    },
    renderPillButton(CANCEL_BUTTON_ID, insetFrame(cancelCell, 3, insetY), {
      label: context.labels.cancel,
      color: theme.textPrimary,
      background: theme.key,
    }),
    renderPillButton(CONFIRM_BUTTON_ID, insetFrame(confirmCell, 3, insetY), {
      label: context.labels.forget,
      color: theme.onPrimary,
      background: theme.danger,
    }),
  ]
}
