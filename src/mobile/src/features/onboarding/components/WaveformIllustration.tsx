import { createPalette } from '@orbquill/orb'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'
import { Icon } from '@/components/Icon'
import { useOrbAppearance } from '@/features/appearance/useOrbAppearance'
import { IdleOrb } from './IdleOrb'

const WIDTH = 280
const HEIGHT = 112
const BAR_PITCH = 11
const DISCARDED_BAR_HEIGHTS = [6, 16, 28, 14, 24, 10]
const DICTATED_BAR_HEIGHTS = [16, 38, 62, 44, 76, 54, 30, 58, 40, 18]
const LEGEND_ITEMS = [
  { name: 'dictated', color: 'primary' },
  { name: 'discarded', color: 'textSecondary' },
] as const

function createBarsPath(startX: number, heights: number[]): string {
  return heights
    .map(
      (height, index) =>
        `M${startX + index * BAR_PITCH} ${(HEIGHT - height) / 2}v${height}`
    )
    .join('')
}

/** Sound before, during and after a dictation. Only the part under the orb is kept. */
export function WaveformIllustration(): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'microphone' })
  const colors = useColors()
  const { base, bright, accent } = createPalette(useOrbAppearance().colorHex)
  return (
    <View aria-hidden style={styles.illustration}>
      <IdleOrb size={108} />
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient
            id="waveform"
            gradientUnits="userSpaceOnUse"
            x1={90}
            x2={190}
            y1={0}
            y2={0}
          >
            <Stop offset={0} stopColor={bright} />
            <Stop offset={0.5} stopColor={base} />
            <Stop offset={1} stopColor={accent} />
          </LinearGradient>
        </Defs>
        <Rect
          x={72}
          y={1}
          width={136}
          height={HEIGHT - 2}
          rx={28}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        <Path
          d={
            createBarsPath(4, DISCARDED_BAR_HEIGHTS) +
            createBarsPath(221, DISCARDED_BAR_HEIGHTS)
          }
          stroke={colors.controlBorder}
          strokeOpacity={0.4}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={createBarsPath(90.5, DICTATED_BAR_HEIGHTS)}
          stroke="url(#waveform)"
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.legend}>
        {LEGEND_ITEMS.map(({ name, color }) => (
          <View key={name} style={styles.legendItem}>
            <Icon name="audio-lines" color={color} size={14} />
            <AppText variant="captionStrong" color={color}>
              {t(name)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, alignItems: 'center', marginBottom: 12 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 18,
    marginTop: 10,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
})
