import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { DISABLED_OPACITY, PRESSED_OPACITY } from './metrics'

interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** A button that shows its pressed and disabled states. */
export function AppPressable({
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
