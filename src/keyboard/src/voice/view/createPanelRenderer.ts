import type { Appearance } from '@orbquill/contracts/appearance'
import { drawOrb } from '@orbquill/orb'
import type { EngineContext } from '../../engine/types'
import type { Frame, ViewLayer } from '../../protocol'
import { insetFrame, splitRows } from '../../utils/geometry'
import { memoizeLast } from '../../utils/memoizeLast'
import type { AnimationFrame } from '../createOrbAnimation'
import type { RequestStatus } from '../labels/en'
import { renderEdgeGlow } from './renderEdgeGlow'
import {
  isListening,
  renderHeader,
  renderPartialText,
} from './renderPanelControls'

const PANEL_PADDING = 12
const HEADER_HEIGHT = 54
const TEXT_HEIGHT = 46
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
    PANEL_PADDING,
  ])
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

/** Each layer is memoized, so that an animation frame sends only the orb. */
export function createPanelRenderer(
  context: EngineContext
): (frame: Frame, panel: PanelState) => ViewLayer[] {
  const getGlowLayer = memoizeLast(renderEdgeGlow)
  const getOrbLayer = memoizeLast(renderOrb)
  const getControlsLayer = memoizeLast<
    [Frame, RequestStatus, number, string, ...dependencies: unknown[]],
    ViewLayer
  >((frame, status, elapsedSec, partialText) => {
    const [headerRow, , textRow] = splitPanel(frame)
    const elements = [
      ...renderHeader(context, headerRow, status, elapsedSec),
      renderPartialText(context, textRow, status, partialText),
    ]
    return { id: 'voice-controls', frame, elements }
  })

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
