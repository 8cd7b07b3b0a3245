import type { EngineContext, Gesture, TouchPoint } from '../engine/types'
import type { Frame } from '../protocol'
import { cancelHoldTimer, startLongPressTimer } from '../touch/holdTimer'
import { getDistance } from '../utils/geometry'
import { renderPressedOverlay } from '../view/elements'
import type { EmojiPicker } from './createEmojiPicker'
import type { Scroller } from './createScroller'
import type { Emoji } from './emojiCatalog'

/** Movement below this many points is still a tap. */
const TOUCH_SLOP = 10
/** A fling takes its velocity from this last part of the drag. */
const VELOCITY_WINDOW_MS = 100

export interface EmojiCell {
  id: string
  frame: Frame
  emoji: Emoji
}

interface GridGestureOptions {
  picker: EmojiPicker
  scroller: Scroller
  cell: EmojiCell | null
  startPoint: TouchPoint
}

function getScrollVelocity(points: TouchPoint[]): number {
  const first = points[0]
  const last = points[points.length - 1]
  return last.timeMs > first.timeMs
    ? (first.x - last.x) / (last.timeMs - first.timeMs)
    : 0
}

/** A tap inserts the emoji, a hold offers its skin tones, and a drag scrolls. */
export function startGridGesture(
  context: EngineContext,
  { picker, scroller, cell, startPoint }: GridGestureOptions
): Gesture {
  const startOffset = scroller.getOffset()
  let phase: 'tap' | 'scroll' | 'popup' = 'tap'
  let recentPoints = [startPoint]

  scroller.scrollTo(startOffset)
  if (cell && cell.emoji.skinToneVariants.length > 0) {
    startLongPressTimer(context, () => {
      phase = 'popup'
      picker.openSkinTones(cell.emoji, cell.frame)
    })
  }

  return {
    move(point) {
      recentPoints = [
        ...recentPoints.filter(
          ({ timeMs }) => point.timeMs - timeMs <= VELOCITY_WINDOW_MS
        ),
        point,
      ]
      if (phase === 'tap' && getDistance(point, startPoint) > TOUCH_SLOP) {
        phase = 'scroll'
        cancelHoldTimer(context)
      }
      if (phase === 'scroll')
        scroller.scrollTo(startOffset + startPoint.x - point.x)
      if (phase === 'popup') picker.popup.selectAt(point)
    },
    end() {
      if (phase === 'scroll')
        scroller.startFling(getScrollVelocity(recentPoints))
      if (phase === 'popup') picker.popup.commit()
      if (phase === 'tap' && cell) {
        context.playKeyFeedback('character')
        picker.insertEmoji(cell.emoji)
      }
    },
    cancel: picker.popup.close,
    render: () =>
      phase === 'tap' && cell
        ? [
            renderPressedOverlay(
              { ...cell, cornerRadius: 10 },
              context.getTheme()
            ),
          ]
        : [],
  }
}
