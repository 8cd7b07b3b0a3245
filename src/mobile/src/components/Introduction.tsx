import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { GAP } from './metrics'

interface IntroductionProps {
  illustration?: ReactNode
  title: string
  message: string
  children?: ReactNode
}

/** A picture, a heading, a message and `children`, centered in the height that the screen has left. */
export function Introduction({
  illustration,
  title,
  message,
  children,
}: IntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      {illustration ? (
        <View style={styles.illustration}>{illustration}</View>
      ) : null}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingBottom: 12,
  },
  illustration: { alignItems: 'center', marginBottom: 12 },
  content: { gap: GAP, marginTop: 16 },
  message: { alignSelf: 'center', width: '100%', maxWidth: 330 },
})
