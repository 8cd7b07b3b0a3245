import { addAlpha, createPalette } from '@orbquill/orb'
import type { HexColor } from '@orbquill/orb'
import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useVoiceAnimation } from './useVoiceAnimation'

/** The glow stays visible between words, as a sign that the microphone is open. */
const SILENT_OPACITY = 0.4

interface EdgeGlowProps {
  colorHex: HexColor
  /** Returns the voice level from 0 to 1. */
  getLevel: () => number
}

function formatBoxShadow(colorHex: HexColor): string {
  const { base, bright, accent } = createPalette(colorHex)
  return [
    `inset 3px 5px 12px 0 ${addAlpha(bright, 0.55)}`,
    `inset -3px -5px 12px 0 ${addAlpha(accent, 0.7)}`,
    `inset 0 0 40px 6px ${addAlpha(base, 0.7)}`,
  ].join(', ')
}

/** Lights the edges of its parent in step with the voice. */
export function EdgeGlow({ colorHex, getLevel }: EdgeGlowProps): ReactElement {
  const { level } = useVoiceAnimation(true, getLevel)
  const boxShadow = useMemo(() => formatBoxShadow(colorHex), [colorHex])
  const opacity = SILENT_OPACITY + (1 - SILENT_OPACITY) * level

  // The shadow has its own cached layer, so that a frame does not blur it again.
  return (
    <View style={[styles.overlay, { opacity }]}>
      <View
        renderToHardwareTextureAndroid
        shouldRasterizeIOS
        style={[styles.overlay, { boxShadow }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
