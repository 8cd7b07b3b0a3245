import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AppText } from './AppText'
import { Button } from './Button'
import { ColorsContext, DARK_COLORS } from './colors'
import { GAP, SCREEN_PADDING } from './metrics'

/** Floats over the bottom of its parent. A toast is dark in both themes, and a tap dismisses it. */
export function ToastHost(): ReactElement | null {
  const { toasts } = useRuntime()
  const { toast } = useStore(toasts.store)

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message)
  }, [toast])

  if (!toast) return null
  const { message, action } = toast
  return (
    <ColorsContext value={DARK_COLORS}>
      <View role="status" style={styles.toast}>
        <AppText
          suppressHighlighting
          onPress={toasts.dismissToast}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button
            variant="plain"
            size="small"
            label={action.label}
            onPress={() => {
              toasts.dismissToast()
              action.onPress()
            }}
          />
        )}
      </View>
    </ColorsContext>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    paddingHorizontal: 16,
    borderRadius: 14,
    backgroundColor: DARK_COLORS.border,
    boxShadow: '0 6px 20px #0C0E1840',
  },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: 14 },
})
