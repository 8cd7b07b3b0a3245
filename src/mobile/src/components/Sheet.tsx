import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import { useColors } from './colors'
import { IconButton } from './IconButton'
import { GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING } from './metrics'

interface SheetProps {
  title: string
  onClose(): void
  children: ReactNode
}

/** A bottom sheet, shown while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + GAP },
        ]}
      >
        <Pressable
          accessible={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="x"
              label={t('close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + GAP },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingLeft: SCREEN_PADDING,
  },
  title: { flex: 1 },
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING },
})
