import type { TouchPhase } from '../src/protocol'
import { getCenter } from '../src/utils/geometry'
import type { Point } from '../src/utils/geometry'
import type { FakeHost } from './createFakeHost'

const TAP_DURATION_MS = 60
const TAP_GAP_MS = 120
const LONG_PRESS_DURATION_MS = 600

/** An element id, for the element's center, or a position in points. */
export type TouchTarget = string | Point

/** `[x, y, ms]`, in key units and milliseconds since the first sample. */
export type TouchSample = [number, number, number]

export type TouchDriver = ReturnType<typeof createTouchDriver>

/** Touches the keyboard as a finger does. It knows only what the view model shows. */
export function createTouchDriver(host: FakeHost) {
  function locateTarget(target: TouchTarget): Point {
    return typeof target === 'string'
      ? getCenter(host.getElement(target).frame)
      : target
  }

  function sendTouch(phase: TouchPhase, target: TouchTarget, pointerId = 0) {
    return host.sendEvent({
      type: 'touch',
      phase,
      pointerId,
      ...locateTarget(target),
    })
  }

  function holdTarget(target: TouchTarget, durationMs: number): void {
    const point = locateTarget(target)
    sendTouch('down', point)
    host.advanceTime(durationMs)
    sendTouch('up', point)
  }

  function tapTarget(target: TouchTarget): void {
    host.advanceTime(TAP_GAP_MS)
    holdTarget(target, TAP_DURATION_MS)
  }

  /** Leaves the finger down. */
  function startLongPress(target: TouchTarget): void {
    sendTouch('down', target)
    host.advanceTime(LONG_PRESS_DURATION_MS)
  }

  /** Every letter layout has e, p and d in these columns and rows. */
  function convertFromKeyUnits([x, y]: TouchSample): Point {
    const [thirdKey, tenthKey, secondRowKey] = ['key-e', 'key-p', 'key-d'].map(
      locateTarget
    )
    return {
      x: thirdKey.x + ((x - 2.5) * (tenthKey.x - thirdKey.x)) / 7,
      y: thirdKey.y + (y - 0.5) * (secondRowKey.y - thirdKey.y),
    }
  }

  function playSamples(
    samples: TouchSample[],
    playPoint: (point: Point, index: number) => void
  ): void {
    const points = samples.map(convertFromKeyUnits)
    const startTimeMs = host.getTimeMs() + TAP_GAP_MS
    samples.forEach(([, , offsetMs], index) => {
      host.advanceTime(Math.max(0, startTimeMs + offsetMs - host.getTimeMs()))
      playPoint(points[index], index)
    })
  }

  return {
    locateTarget,
    sendTouch,
    holdTarget,
    startLongPress,
    tapTarget,
    tapLabel: (label: string) => tapTarget(host.getLabeledElement(label).id),
    /** Touches the first target, moves through the others and lifts on the last. */
    dragThrough(targets: TouchTarget[], stepDurationMs = 150): void {
      sendTouch('down', targets[0])
      for (const target of targets.slice(1)) {
        host.advanceTime(stepDurationMs)
        sendTouch('move', target)
      }
      sendTouch('up', targets[targets.length - 1])
    },
    playTaps: (taps: TouchSample[]) =>
      playSamples(taps, (point) => holdTarget(point, 0)),
    playGlide(samples: TouchSample[]): void {
      playSamples(samples, (point, index) => {
        if (index === 0) sendTouch('down', point)
        if (index === samples.length - 1) sendTouch('up', point)
        else if (index > 0) sendTouch('move', point)
      })
    },
  }
}
