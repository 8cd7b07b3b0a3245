import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'
import { Pressable } from 'react-native-gesture-handler'
import { GAP, PRESSED_OPACITY } from '@/components/metrics'

interface RowPressableProps {
  onPress(): void
  onDelete?(): void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/**
 * Gesture Handler's Pressable does not fire at the end of a swipe. It drops accessibility
 * actions on iOS, so the view around it is what a screen reader focuses.
 */
export function RowPressable({
  onPress,
  onDelete,
  style,
  children,
}: RowPressableProps): ReactElement {
  const { t } = useTranslation(['history', 'common'])
  const actions = [{ name: 'activate', label: t('open') }]
  if (onDelete) actions.push({ name: 'delete', label: t('common:delete') })
  return (
    <View
      accessible
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' ? onDelete?.() : onPress()
      }
      onAccessibilityTap={onPress}
      style={style}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        accessibilityRole="button"
        onPress={onPress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
