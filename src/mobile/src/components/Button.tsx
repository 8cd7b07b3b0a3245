import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { useColors } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { MIN_TOUCH_SIZE, RADIUS } from './metrics'

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primarySubtle', content: 'primary' },
  danger: { fill: 'dangerSubtle', content: 'danger' },
  plain: { fill: undefined, content: 'primary' },
} as const

interface ButtonProps {
  label: string
  onPress(): void
  /** Replaces `label` for a screen reader, where the label alone is ambiguous. */
  accessibilityLabel?: string
  icon?: IconName
  variant?: keyof typeof VARIANT_COLORS
  size?: 'large' | 'small'
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { fill, content } = VARIANT_COLORS[variant]
  const isLarge = size === 'large'
  const isCompact = useIsCompactLayout()
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.content,
          styles[size],
          fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[content]} />}
        {!isLoading && !isCompact && icon && (
          <Icon name={icon} color={content} size={isLarge ? 20 : 16} />
        )}
        <AppText
          variant={isLarge ? 'header' : 'bodyStrong'}
          color={content}
          align="center"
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
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {
    minHeight: 52,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  small: {
    minHeight: 34,
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: 17,
  },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
})
