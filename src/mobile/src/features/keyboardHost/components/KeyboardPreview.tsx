import type { Appearance } from '@orbquill/contracts/appearance'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useColorScheme, View } from 'react-native'
import { renderPreviewView } from '../renderPreviewView'
import { KeyboardView } from './KeyboardView'

interface KeyboardPreviewProps {
  appearance: Appearance
  accessibilityLabel: string
}

/** A picture of the real keyboard, as wide as its parent. */
export function KeyboardPreview({
  appearance,
  accessibilityLabel,
}: KeyboardPreviewProps): ReactElement {
  const { language } = useTranslation().i18n
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [width, setWidth] = useState(0)
  const view = useMemo(
    () =>
      width > 0
        ? renderPreviewView({ appearance, language, width, colorScheme })
        : null,
    [appearance, language, width, colorScheme]
  )

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden>{view && <KeyboardView view={view} />}</View>
    </View>
  )
}
