import type { EngineContext } from '../../engine/types'
import type { Labels } from '../../i18n/en'
import type { Frame, ViewElement } from '../../protocol'
import { insetFrame, splitColumns } from '../../utils/geometry'
import { estimateTextWidth, fitFontSize } from '../../view/elements'
import type { Theme } from '../../view/themes'
import type { RequestStatus } from '../labels/en'
import { getVoiceLabels } from '../labels/getVoiceLabels'
import { measureButton, renderButton } from './buttons'
import type { VoiceButton } from './buttons'
import { takeTextEnd } from './shortenText'

const TEXT_FONT_SIZE = 16
const TEXT_LINE_COUNT = 2
const STATUS_FONT_SIZE = 14
const DOT_SIZE = 8

export function isListening(status: RequestStatus): boolean {
  return status === 'starting' || status === 'recording'
}

function listHeaderButtons(labels: Labels): VoiceButton[] {
  return [
    { id: 'voice-cancel', label: labels.cancel, icon: 'x' },
    { id: 'voice-done', label: labels.done, icon: 'check', isPrimary: true },
  ]
}

function renderStatus(frame: Frame, value: string, theme: Theme): ViewElement {
  const size = fitFontSize(value, frame.width, STATUS_FONT_SIZE)
  return {
    id: 'voice-status',
    frame,
    text: { value, size, color: theme.textSecondary, weight: 'medium' },
    accessibility: { label: value, role: 'text' },
  }
}

/** A red dot and the elapsed time, with `label` between them where it fits. */
function renderTimer(
  frame: Frame,
  label: string,
  elapsedSec: number,
  theme: Theme
): ViewElement[] {
  const time = `${Math.floor(elapsedSec / 60)}:${String(elapsedSec % 60).padStart(2, '0')}`
  const labeledTime = `${label} · ${time}`
  const fitsLabel =
    estimateTextWidth(labeledTime, STATUS_FONT_SIZE) + 3 * DOT_SIZE <=
    frame.width
  const value = fitsLabel ? labeledTime : time
  const [dotCell, textCell] = splitColumns(frame, [
    DOT_SIZE,
    Math.ceil(estimateTextWidth(value, STATUS_FONT_SIZE)) +
      (fitsLabel ? 0 : DOT_SIZE),
  ])
  return [
    {
      id: 'voice-dot',
      frame: insetFrame(dotCell, 0, (dotCell.height - DOT_SIZE) / 2),
      background: theme.recording,
      cornerRadius: DOT_SIZE / 2,
    },
    renderStatus(textCell, value, theme),
  ]
}

/** Cancel, the status or the timer, and Done while the microphone is in use. */
export function renderHeader(
  context: EngineContext,
  frame: Frame,
  status: RequestStatus,
  elapsedSec: number
): ViewElement[] {
  const theme = context.getTheme()
  const label = getVoiceLabels(context).statuses[status]
  const [cancelButton, doneButton] = listHeaderButtons(context.labels)
  const [cancelCell, , doneCell] = splitColumns(frame, [
    measureButton(cancelButton),
    'fill',
    measureButton(doneButton),
  ])
  const statusCell = insetFrame(
    frame,
    Math.max(cancelCell.width, doneCell.width),
    0
  )
  const cancelElements = renderButton(cancelCell, cancelButton, theme)

  if (!isListening(status)) {
    // On a narrow phone, a long label extends into `doneCell`, which is empty.
    const width = Math.max(
      statusCell.width,
      estimateTextWidth(label, STATUS_FONT_SIZE)
    )
    return [
      ...cancelElements,
      renderStatus({ ...statusCell, width }, label, theme),
    ]
  }
  return [
    ...cancelElements,
    ...(status === 'recording'
      ? renderTimer(statusCell, label, elapsedSec, theme)
      : [renderStatus(statusCell, label, theme)]),
    ...renderButton(doneCell, doneButton, theme),
  ]
}

/** The end of `partialText`, or the prompt while it is empty. */
export function renderPartialText(
  context: EngineContext,
  frame: Frame,
  status: RequestStatus,
  partialText: string
): ViewElement {
  const theme = context.getTheme()
  const prompt = isListening(status) ? getVoiceLabels(context).prompt : ''
  const lineLength = Math.floor(
    frame.width / estimateTextWidth(' ', TEXT_FONT_SIZE)
  )
  const value = takeTextEnd(partialText || prompt, lineLength * TEXT_LINE_COUNT)
  const color = partialText === '' ? theme.textSecondary : theme.textPrimary
  return {
    id: 'voice-text',
    frame,
    text: { value, size: TEXT_FONT_SIZE, color, maxLines: TEXT_LINE_COUNT },
    accessibility: value === '' ? undefined : { label: value, role: 'text' },
  }
}
