import type { ReactElement } from 'react'
import { StyleSheet, TextInput } from 'react-native'
import type { TextInputProps } from 'react-native'
import { useColors } from './colors'
import { MAX_TEXT_SCALE } from './metrics'

interface TextEditorProps extends TextInputProps {
  /** For screen readers. */
  label: string
}

/** A multiline field without a frame, for text that is edited inside its card. */
export function TextEditor({
  label,
  style,
  ...inputProps
}: TextEditorProps): ReactElement {
  return (
    <TextInput
      multiline
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.input, { color: useColors().textPrimary }, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { fontSize: 17, lineHeight: 25, textAlignVertical: 'top' },
})
