import type {
  KeyboardEventPayload,
  TouchPhase,
  View as ViewModel,
  ViewLayer,
} from '@orbquill/keyboard'
import { memo, useRef } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GestureResponderEvent } from 'react-native'
import { getFrameStyle, KeyboardElement } from './KeyboardElement'

interface KeyboardViewProps {
  view: ViewModel
  /** Receives touches and screen reader activations. Without it the keyboard is only drawn. */
  onEvent?(event: KeyboardEventPayload): void
}

const KeyboardLayer = memo(function KeyboardLayer({
  layer,
  onEvent,
}: { layer: ViewLayer } & Pick<KeyboardViewProps, 'onEvent'>): ReactElement {
  return (
    <View style={[styles.layer, getFrameStyle(layer.frame)]}>
      {layer.elements.map((element) => (
        <KeyboardElement
          key={element.id}
          element={element}
          parentFrame={layer.frame}
          onActivate={(isLongPress) =>
            onEvent?.({ type: 'activate', elementId: element.id, isLongPress })
          }
        />
      ))}
    </View>
  )
})

export function KeyboardView({
  view,
  onEvent,
}: KeyboardViewProps): ReactElement {
  const activePointerIds = useRef(new Set<number>())

  function forwardTouches(
    phase: TouchPhase,
    { nativeEvent }: GestureResponderEvent
  ): void {
    for (const {
      identifier,
      locationX,
      locationY,
    } of nativeEvent.changedTouches) {
      const pointerId = Number(identifier)
      if (phase === 'down') activePointerIds.current.add(pointerId)
      if (phase === 'up') activePointerIds.current.delete(pointerId)
      onEvent?.({ type: 'touch', phase, pointerId, x: locationX, y: locationY })
    }
  }

  function cancelTouches(): void {
    for (const pointerId of activePointerIds.current) {
      onEvent?.({ type: 'touch', phase: 'cancel', pointerId, x: 0, y: 0 })
    }
    activePointerIds.current.clear()
  }

  return (
    <View
      testID="keyboard"
      style={{ height: view.height, backgroundColor: view.background }}
      onStartShouldSetResponder={() => onEvent !== undefined}
      onResponderTerminationRequest={() => false}
      onResponderStart={(event) => forwardTouches('down', event)}
      onResponderMove={(event) => forwardTouches('move', event)}
      onResponderEnd={(event) => forwardTouches('up', event)}
      onResponderTerminate={cancelTouches}
    >
      {view.layers.map((layer) => (
        <KeyboardLayer key={layer.id} layer={layer} onEvent={onEvent} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // Touches must target the root, because their locations are relative to their target.
  layer: { overflow: 'hidden', pointerEvents: 'none' },
})
