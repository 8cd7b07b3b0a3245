import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useContext, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll'
import { useColors } from './colors'
import { GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING } from './metrics'
import { ToastHost } from './ToastHost'

interface ScreenProps {
  header?: ReactNode
  /** Stays visible below the content and above the system keyboard. */
  footer?: ReactNode
  /** False for content that scrolls and pads itself, such as a list. */
  isScrollable?: boolean
  children: ReactNode
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const scrollProps = useFocusedInputScroll()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const [visibleHeight, setVisibleHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing =
    isScrollable && Math.round(contentHeight - visibleHeight) > 0
  const safeAreaStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  }
  return (
    <View style={[styles.fill, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) =>
            setVisibleHeight(nativeEvent.layout.height)
          }
        >
          {isScrollable ? (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {isFocused && <ToastHost />}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                borderColor: isOverflowing ? colors.border : colors.background,
              },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  content: { flexGrow: 1, gap: GAP, padding: SCREEN_PADDING, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
    borderTopWidth: 1,
  },
})
