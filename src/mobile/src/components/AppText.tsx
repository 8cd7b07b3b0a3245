import type { ReactElement } from 'react'
import { Text } from 'react-native'
import type { TextProps, TextStyle } from 'react-native'
import { useColors } from './colors'
import type { ColorName } from './colors'
import { MAX_TEXT_SCALE } from './metrics'

const TYPOGRAPHY = {
  title: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  heading: {
    fontSize: 25,
    lineHeight: 31,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyLarge: { fontSize: 17, lineHeight: 25 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>

// Large variants grow less than body text, as the systems' own do, and stay larger than it.
const MAX_FONT_SIZE = 39

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY
  color?: ColorName
  align?: TextStyle['textAlign']
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_TEXT_SCALE,
        MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize
      )}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  )
}
