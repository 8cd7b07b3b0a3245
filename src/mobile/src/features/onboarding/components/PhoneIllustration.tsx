import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { useColors } from '@/components/colors'
import { IdleOrb } from './IdleOrb'

/** A phone that shows the orb. `children` are SVG shapes, drawn over it in a 220 by 270 box. */
export function PhoneIllustration({
  children,
}: PropsWithChildren): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Svg width={220} height={270}>
        <Rect
          y={20}
          width={220}
          height={220}
          rx={110}
          fill={colors.primarySubtle}
        />
        <Rect
          x={44}
          y={4}
          width={132}
          height={252}
          rx={28}
          fill={colors.surface}
          stroke={colors.controlBorder}
          strokeWidth={2.5}
        />
        <Rect
          x={92}
          y={15}
          width={36}
          height={10}
          rx={5}
          fill={colors.border}
        />
        {children}
      </Svg>
      <View style={styles.orb}>
        <IdleOrb size={124} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  orb: { position: 'absolute', top: 52, left: 48 },
})
