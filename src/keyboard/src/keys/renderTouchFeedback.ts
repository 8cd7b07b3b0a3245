import type { Shape } from '@orbquill/orb'
import type { EngineContext, TouchPoint } from '../engine/types'
import type { TextKey } from '../layout/hitTesting'
import type { Key } from '../layout/types'
import type { ViewElement } from '../protocol'
import { isSecretField } from '../typing/fieldRules'
import { clamp } from '../utils/geometry'
import { renderPopupSurface, renderPressedOverlay } from '../view/elements'
import type { KeysSession } from './types'

/** A finger does not hide a key that is wider than this, so the key needs no preview. */
const MAX_PREVIEWED_KEY_WIDTH = 56
const PREVIEW_EXTRA_WIDTH = 18
const PREVIEW_HEIGHT = 52
const PREVIEW_FONT_FACTOR = 1.4

const TRAIL_DURATION_MS = 450
const TRAIL_MAX_WIDTH = 8
/** A stroke has one width, so the trail tapers in this many steps. */
const TRAIL_STEP_COUNT = 8

export function renderPressedKey(
  context: EngineContext,
  key: Key
): ViewElement[] {
  const { cornerRadius } = context.getMetrics()
  return [
    renderPressedOverlay(
      { id: key.id, frame: key.frame, cornerRadius },
      context.getTheme()
    ),
  ]
}

/** The enlarged character above a pressed key. A password field shows none. */
export function renderKeyPreview(
  { context, shift }: KeysSession,
  key: TextKey
): ViewElement[] {
  const isWide =
    key.frame.width > MAX_PREVIEWED_KEY_WIDTH || key.action.text.length > 1
  if (isWide || isSecretField(context.state.field)) {
    return renderPressedKey(context, key)
  }
  const theme = context.getTheme()
  const metrics = context.getMetrics()
  const width = key.frame.width + PREVIEW_EXTRA_WIDTH
  const bottom = key.frame.y - 4
  const y = Math.max(1, bottom - PREVIEW_HEIGHT)
  const x = clamp(
    key.frame.x - PREVIEW_EXTRA_WIDTH / 2,
    1,
    metrics.frame.width - width - 1
  )
  const frame = { x, y, width, height: bottom - y }
  const text = {
    value: shift.apply(key.action.text),
    size: Math.round(metrics.fontSize * PREVIEW_FONT_FACTOR),
    color: theme.textPrimary,
  }
  return [
    ...renderPressedKey(context, key),
    ...renderPopupSurface('preview', frame, theme),
    { id: 'preview-text', frame, text },
  ]
}

function formatPolyline(points: TouchPoint[]): string {
  return `M ${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L ')}`
}

/** The recent part of a glide, widest at the finger. */
export function renderGlideTrail(
  context: EngineContext,
  path: TouchPoint[]
): ViewElement[] {
  const startTimeMs = path[path.length - 1].timeMs - TRAIL_DURATION_MS
  const points = path.filter(({ timeMs }) => timeMs >= startTimeMs)
  const segmentCount = points.length - 1
  const stepCount = Math.min(TRAIL_STEP_COUNT, segmentCount)
  const shapes = Array.from({ length: stepCount }, (_, step): Shape => {
    const startIndex = Math.floor((step * segmentCount) / stepCount)
    const endIndex = Math.floor(((step + 1) * segmentCount) / stepCount)
    return {
      path: formatPolyline(points.slice(startIndex, endIndex + 1)),
      stroke: { type: 'solid', color: context.getTheme().primary },
      strokeWidth: (TRAIL_MAX_WIDTH * (step + 1)) / stepCount,
    }
  })
  // A view box is square. One that covers the keyboard keeps its units in points.
  const { width, height } = context.getMetrics().frame
  const size = Math.max(width, height)
  return [
    {
      id: 'glide-trail',
      frame: { x: 0, y: 0, width: size, height: size },
      drawing: { viewBoxSize: size, shapes },
    },
  ]
}
