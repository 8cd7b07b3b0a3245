import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from './colors'
import type { Tone } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 38,
}: IconTileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`]
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size / 2)} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
