import type { Appearance } from '@orbquill/contracts/appearance'
import { drawOrb } from '@orbquill/orb'
import type { EngineContext } from '../../engine/types'
import type { Frame, ViewElement, ViewLayer } from '../../protocol'
import { insetFrame, splitColumns, splitRows } from '../../utils/geometry'
import { memoizeLast } from '../../utils/memoizeLast'
import { estimateTextWidth, fitFontSize } from '../../view/elements'
import type { Theme } from '../../view/themes'
import type { AnimationFrame } from '../createOrbAnimation'
import type { RequestStatus } from '../labels/en'
import { getVoiceLabels } from '../labels/getVoiceLabels'
import { measureButton, renderButton } from './buttons'
import type { VoiceButton } from './buttons'
import { renderEdgeGlow } from './renderEdgeGlow'
import { takeTextEnd } from './shortenText'

const PANEL_PADDING = 12
const HEADER_HEIGHT = 54
const TEXT_HEIGHT = 58
const TEXT_FONT_SIZE = 16
const TEXT_LINE_COUNT = 2
const STATUS_FONT_SIZE = 14
const DOT_SIZE = 8
/** The glow covers the whole keyboard, so it is repainted only when the level crosses a step. */
const GLOW_STEP_COUNT = 6

export interface PanelState {
  status: RequestStatus
  elapsedMs: number
  partialText: string
  animationFrame: AnimationFrame
}

function splitPanel(frame: Frame): Frame[] {
  return splitRows(insetFrame(frame, PANEL_PADDING, 0), [
    HEADER_HEIGHT,
    'fill',
    TEXT_HEIGHT,
  ])
}

function isListening(status: RequestStatus): boolean {
  return status === 'starting' || status === 'recording'
}

function renderOrb(
  frame: Frame,
  { style, colorHex }: Appearance,
  animationFrame: AnimationFrame
): ViewLayer {
  const [, orbRow] = splitPanel(frame)
  const orbFrame = insetFrame(orbRow, (orbRow.width - orbRow.height) / 2, 0)
  const drawing = drawOrb({ style, colorHex, ...animationFrame })
  return {
    id: 'voice-orb',
    frame: orbFrame,
    elements: [{ id: 'voice-orb', frame: orbFrame, drawing }],
  }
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
  const hasRoom =
    estimateTextWidth(labeledTime, STATUS_FONT_SIZE) + 3 * DOT_SIZE <=
    frame.width
  const value = hasRoom ? labeledTime : time
  const [dotCell, textCell] = splitColumns(frame, [
    DOT_SIZE,
    Math.ceil(estimateTextWidth(value, STATUS_FONT_SIZE)) +
      (hasRoom ? 0 : DOT_SIZE),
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

function renderTextSoFar(
  frame: Frame,
  text: string,
  color: string
): ViewElement {
  const lineLength = Math.floor(
    frame.width / estimateTextWidth(' ', TEXT_FONT_SIZE)
  )
  const value = takeTextEnd(text, lineLength * TEXT_LINE_COUNT)
  return {
    id: 'voice-text',
    frame: { ...frame, height: frame.height - PANEL_PADDING },
    text: { value, size: TEXT_FONT_SIZE, color, maxLines: TEXT_LINE_COUNT },
    accessibility: value === '' ? undefined : { label: value, role: 'text' },
  }
}

/** Each layer is memoized, so that an animation frame sends only the orb. */
export function createPanelRenderer(
  context: EngineContext
): (frame: Frame, panel: PanelState) => ViewLayer[] {
  const labels = getVoiceLabels(context)
  const cancelButton: VoiceButton = {
    id: 'voice-cancel',
    label: context.labels.cancel,
    icon: 'x',
  }
  const doneButton: VoiceButton = {
    id: 'voice-done',
    label: context.labels.done,
    icon: 'check',
    isPrimary: true,
  }

  function renderControls(
    frame: Frame,
    status: RequestStatus,
    elapsedSec: number,
    partialText: string,
    theme: Theme
  ): ViewLayer {
    const [header, , textRow] = splitPanel(frame)
    const widths = [measureButton(cancelButton), measureButton(doneButton)]
    const [cancelCell, , doneCell] = splitColumns(header, [
      widths[0],
      'fill',
      widths[1],
    ])
    const statusCell = insetFrame(header, Math.max(...widths), 0)
    if (!isListening(status)) {
      // On a narrow phone a long status extends into the space that Done has left.
      statusCell.width = Math.max(
        statusCell.width,
        estimateTextWidth(labels.statuses[status], STATUS_FONT_SIZE)
      )
    }
    const prompt = isListening(status) ? labels.prompt : ''
    const elements = [
      ...renderButton(cancelCell, cancelButton, theme),
      ...(status === 'recording'
        ? renderTimer(statusCell, labels.statuses.recording, elapsedSec, theme)
        : [renderStatus(statusCell, labels.statuses[status], theme)]),
      ...(isListening(status) ? renderButton(doneCell, doneButton, theme) : []),
      partialText === ''
        ? renderTextSoFar(textRow, prompt, theme.textSecondary)
        : renderTextSoFar(textRow, partialText, theme.textPrimary),
    ]
    return { id: 'voice-controls', frame, elements }
  }

  const getGlowLayer = memoizeLast(renderEdgeGlow)
  const getOrbLayer = memoizeLast(renderOrb)
  const getControlsLayer = memoizeLast(renderControls)

  return (frame, { status, elapsedMs, partialText, animationFrame }) => {
    const { appearance } = context.preferences.get()
    const elapsedSec = Math.max(0, Math.floor(elapsedMs / 1000))
    const glowLevel =
      Math.round(animationFrame.level * GLOW_STEP_COUNT) / GLOW_STEP_COUNT
    const hasGlow = appearance.edgeGlow && isListening(status)
    return [
      ...(hasGlow ? [getGlowLayer(frame, appearance.colorHex, glowLevel)] : []),
      getOrbLayer(frame, appearance, animationFrame),
      getControlsLayer(
        frame,
        status,
        elapsedSec,
        partialText,
        context.getTheme()
      ),
    ]
  }
}
