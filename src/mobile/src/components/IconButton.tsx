import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppPressable } from './AppPressable'
import type { ColorName } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { MIN_TOUCH_SIZE } from './metrics'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={22} />
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
