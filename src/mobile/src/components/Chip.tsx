import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { useColors } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { MIN_TOUCH_SIZE } from './metrics'

interface ChipProps {
  label: string
  onPress(): void
  icon?: IconName
  isSelected?: boolean
  role?: 'button' | 'tab'
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const colors = useColors()
  const contentColor = isSelected ? 'onPrimary' : 'textSecondary'
  const backgroundColor = isSelected ? colors.primary : colors.surface
  const borderColor = isSelected ? colors.primary : colors.border
  return (
    <AppPressable
      role={role}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} color={contentColor} size={15} />}
        <AppText
          variant="captionStrong"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: 17,
  },
  label: { flexShrink: 1 },
})
