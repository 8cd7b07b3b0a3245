import { useRef } from 'react'
import type { Ref } from 'react'
import { Platform, TextInput } from 'react-native'
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
  View,
} from 'react-native'
import { GAP } from '@/components/metrics'

/**
 * Returns props for a ScrollView that the keyboard shrinks. Android scrolls to the
 * focused field by itself; iOS leaves a multiline one under the keyboard.
 */
export function useFocusedInputScroll(): ScrollViewProps & {
  ref?: Ref<ScrollView>
} {
  const ref = useRef<ScrollView>(null)
  const innerViewRef = useRef<View>(null!)
  const offsetRef = useRef(0)

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = nativeEvent.layout.height
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      innerViewRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + GAP - visibleHeight)
        if (offset > offsetRef.current) ref.current?.scrollTo({ y: offset })
      }
    )
  }

  if (Platform.OS !== 'ios') return {}
  return {
    ref,
    innerViewRef,
    onLayout: scrollToFocusedInput,
    onScroll: ({ nativeEvent }) =>
      (offsetRef.current = nativeEvent.contentOffset.y),
  }
}
