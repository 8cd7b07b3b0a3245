import type { Appearance } from '@orbquill/contracts/appearance'
import type { View as ViewModel } from '@orbquill/keyboard'
import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, useColorScheme, View } from 'react-native'
import { useStore } from 'zustand'
import { RADIUS } from '@/components/metrics'
import { KeyboardView } from '@/features/keyboardHost/components/KeyboardView'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useIsMotionReduced } from '../components/useIsMotionReduced'
import { startKeyboardPreview } from './startKeyboardPreview'

interface KeyboardPreviewProps {
  appearance: Appearance
  /** With it, the keyboard shows its dictation panel. */
  getLevel?(): number
}

/** The real keyboard, as wide as its parent. It takes no input. */
export function KeyboardPreview({
  appearance,
  getLevel,
}: KeyboardPreviewProps): ReactElement {
  const { keyboardSettings, services } = useRuntime()
  const { device } = services
  const typingSettings = useStore(keyboardSettings.store)
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const isReducedMotionEnabled = useIsMotionReduced()
  const [width, setWidth] = useState(0)
  const [view, setView] = useState<ViewModel | null>(null)

  useEffect(() => {
    if (width === 0) return
    return startKeyboardPreview(
      {
        appearance,
        typingSettings,
        device,
        width,
        colorScheme,
        isReducedMotionEnabled,
      },
      { onView: setView, getLevel }
    )
  }, [
    appearance,
    typingSettings,
    device,
    width,
    colorScheme,
    isReducedMotionEnabled,
    getLevel,
  ])

  return (
    <View
      aria-hidden
      style={styles.keyboard}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {view && <KeyboardView view={view} />}
    </View>
  )
}

const styles = StyleSheet.create({
  keyboard: {
    alignSelf: 'stretch',
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
})
