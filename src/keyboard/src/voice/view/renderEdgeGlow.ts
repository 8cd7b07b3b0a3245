import { addAlpha, createPalette } from '@orbquill/orb'
import type { HexColor, Shape } from '@orbquill/orb'
import type { Frame, ViewLayer } from '../../protocol'

const GLOW_DEPTH = 22
/** The glow stays visible between words, as a sign that the microphone is open. */
const SILENT_OPACITY = 0.24
const LOUD_OPACITY = 0.62

type GradientAxis = Record<'startX' | 'startY' | 'endX' | 'endY', number>

/** Fills only the strip that `axis` crosses, because iOS paints gradients on the CPU. */
function drawEdge(
  { width, height }: Frame,
  axis: GradientAxis,
  color: HexColor,
  opacity: number
): Shape {
  const { startX, startY, endX, endY } = axis
  const [farX, farY] = startX === endX ? [width, endY] : [endX, height]
  return {
    path: `M ${startX} ${startY} L ${farX} ${startY} L ${farX} ${farY} L ${startX} ${farY} Z`,
    fill: {
      type: 'linear',
      ...axis,
      stops: [
        { offset: 0, color: addAlpha(color, opacity) },
        { offset: 0.4, color: addAlpha(color, opacity * 0.3) },
        { offset: 1, color: addAlpha(color, 0) },
      ],
    },
  }
}

/** Four gradients that fade inward from the edges of `frame`. `level` is from 0 to 1. */
export function renderEdgeGlow(
  frame: Frame,
  colorHex: HexColor,
  level: number
): ViewLayer {
  const { width, height } = frame
  const { base, bright, accent } = createPalette(colorHex)
  const opacity = SILENT_OPACITY + (LOUD_OPACITY - SILENT_OPACITY) * level
  const edges: [GradientAxis, HexColor][] = [
    [{ startX: 0, startY: 0, endX: 0, endY: GLOW_DEPTH }, base],
    [{ startX: 0, startY: 0, endX: GLOW_DEPTH, endY: 0 }, bright],
    [{ startX: width, startY: 0, endX: width - GLOW_DEPTH, endY: 0 }, accent],
    [{ startX: 0, startY: height, endX: 0, endY: height - GLOW_DEPTH }, base],
  ]
  const shapes = edges.map(([axis, color]) =>
    drawEdge(frame, axis, color, opacity)
  )

  // A drawing is square, and the layer clips it to `frame`.
  const size = Math.max(width, height)
  return {
    id: 'voice-glow',
    frame,
    elements: [
      {
        id: 'voice-glow',
        frame: { ...frame, width: size, height: size },
        drawing: { viewBoxSize: size, shapes },
      },
    ],
  }
}
