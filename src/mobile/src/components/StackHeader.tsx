import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { MIN_TOUCH_SIZE } from './metrics'

// The title has one line between the buttons.
const MAX_TITLE_SCALE = 1.3

interface StackHeaderProps {
  title?: string
  /** Replaces the back button. */
  leading?: ReactNode
  actions?: ReactNode
}

export function StackHeader({
  title,
  leading,
  actions,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? (
          <IconButton
            icon="chevron-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          testID="stack-title"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
  },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
})
