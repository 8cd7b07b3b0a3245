import type {
  Component,
  EngineContext,
  Gesture,
  TouchPoint,
} from '../engine/types'
import type { KeyboardEvent, ViewLayer } from '../protocol'
import { findNearest } from '../utils/geometry'
import { cancelHoldTimer } from './holdTimer'
import { startButtonGesture } from './startButtonGesture'

/** Extends a 32-point pill to a touch target of at least 44 points. */
const BUTTON_HIT_SLOP = 8

export interface TouchRouter {
  handleTouch(event: Extract<KeyboardEvent, { type: 'touch' }>): void
  cancelGestures(): void
  render(): ViewLayer[]
}

/** Gives each finger to a gesture of the topmost component that accepts it. */
export function createTouchRouter(
  context: EngineContext,
  getComponents: () => Component[]
): TouchRouter {
  const gestures = new Map<number, Gesture>()

  function startNearestButton(
    component: Component,
    point: TouchPoint
  ): Gesture | null {
    const buttons = component
      .render()
      .flatMap((layer) => layer.elements)
      .filter((element) => element.accessibility?.role === 'button')
    const button = findNearest(buttons, point, BUTTON_HIT_SLOP)
    return (
      button &&
      startButtonGesture(context, button, (isLongPress) =>
        component.activate(button.id, isLongPress)
      )
    )
  }

  function startGesture(point: TouchPoint): Gesture | null {
    for (const component of [...getComponents()].reverse()) {
      const gesture =
        component.startGesture?.(point) ?? startNearestButton(component, point)
      if (gesture) return gesture
    }
    return null
  }

  function finishGesture(pointerId: number, outcome: 'end' | 'cancel'): void {
    const gesture = gestures.get(pointerId)
    if (!gesture) return
    gestures.delete(pointerId)
    // A modifier that lifts under another finger must not stop that finger's timer.
    if (!gesture.isModifier || gestures.size === 0) cancelHoldTimer(context)
    gesture[outcome]?.()
  }

  function handleTouchDown(pointerId: number, point: TouchPoint): void {
    // Ending earlier touches first keeps overlapping taps in the order that they landed.
    for (const [otherId, gesture] of [...gestures]) {
      if (!gesture.isModifier || otherId === pointerId)
        finishGesture(otherId, 'end')
    }
    cancelHoldTimer(context)
    const gesture = startGesture(point)
    if (gesture) gestures.set(pointerId, gesture)
  }

  return {
    handleTouch({ phase, pointerId, x, y, timeMs }) {
      const point = { x, y, timeMs }
      if (phase === 'down') return handleTouchDown(pointerId, point)
      if (phase === 'cancel') return finishGesture(pointerId, 'cancel')
      gestures.get(pointerId)?.move?.(point)
      if (phase === 'up') finishGesture(pointerId, 'end')
    },
    cancelGestures() {
      for (const pointerId of [...gestures.keys()])
        finishGesture(pointerId, 'cancel')
    },
    render() {
      const elements = [...gestures.values()].flatMap((gesture) =>
        gesture.render()
      )
      return elements.length > 0
        ? [{ id: 'touch', frame: context.getMetrics().frame, elements }]
        : []
    },
  }
}
