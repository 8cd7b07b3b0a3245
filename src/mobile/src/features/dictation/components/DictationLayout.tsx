import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { GAP, MAX_TEXT_SCALE, SCREEN_PADDING } from '@/components/metrics'
import { Screen } from '@/components/Screen'
import type { Action } from '@/components/types'
import { EdgeGlow } from '@/features/appearance/components/EdgeGlow'
import { OrbView } from '@/features/appearance/components/OrbView'
import { useOrbAppearance } from '@/features/appearance/useOrbAppearance'

const MAX_ORB_SIZE = 340
const ORB_HEIGHT_FRACTION = 0.38

interface DictationLayoutProps {
  closeAction: Action
  headerAccessory?: ReactNode
  footer: ReactNode
  /** Without it, the orb is still and dimmed. */
  getLevel?: () => number
  isRecording?: boolean
  children: ReactNode
}

export function DictationLayout({
  closeAction,
  headerAccessory,
  footer,
  getLevel,
  isRecording,
  children,
}: DictationLayoutProps): ReactElement {
  const { style, colorHex, edgeGlow } = useOrbAppearance()
  const { width, height, fontScale } = useWindowDimensions()
  const isRunning = getLevel !== undefined
  // Large text takes its height from the orb.
  const orbSize = Math.min(
    MAX_ORB_SIZE,
    width,
    (height * ORB_HEIGHT_FRACTION) / Math.min(fontScale, MAX_TEXT_SCALE)
  )
  const header = (
    <View style={styles.header}>
      <Button variant="plain" size="small" {...closeAction} />
      {headerAccessory}
    </View>
  )
  return (
    <>
      <Screen header={header} footer={footer} isScrollable={!isRunning}>
        <View style={[styles.orb, !isRunning && styles.pausedOrb]}>
          <OrbView
            style={style}
            colorHex={colorHex}
            size={isRunning ? orbSize : orbSize * 0.7}
            getLevel={getLevel}
            isAnimated={isRunning}
          />
        </View>
        {children}
      </Screen>
      {edgeGlow && isRecording && getLevel && (
        <EdgeGlow colorHex={colorHex} getLevel={getLevel} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
  orb: { alignItems: 'center', marginTop: '8%' },
  pausedOrb: { opacity: 0.55 },
})
