import { useRef } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { SCREEN_PADDING } from '@/components/metrics'

interface LiveTextProps {
  text: string
  /** Shown while `text` is empty. */
  placeholder: string
}

/** The text so far, scrolled to its newest words. */
export function LiveText({ text, placeholder }: LiveTextProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      contentContainerStyle={styles.content}
    >
      <AppText align="center" style={styles.text}>
        {text}
        <AppText color="textSecondary" style={styles.text}>
          {text === '' ? placeholder : ' …'}
        </AppText>
      </AppText>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  text: { fontSize: 21, lineHeight: 30, fontWeight: '500' },
})
