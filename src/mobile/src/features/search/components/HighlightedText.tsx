import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useColors } from '@/components/colors'
import type { TextSpan } from '../highlightMatches'

/** Goes inside an `AppText`, whose style it inherits. */
export function HighlightedText({
  spans,
}: {
  spans: TextSpan[]
}): ReactElement {
  const { primary, primarySubtle } = useColors()
  return (
    <>
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            style={[
              styles.match,
              { color: primary, backgroundColor: primarySubtle },
            ]}
          >
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </>
  )
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
})
