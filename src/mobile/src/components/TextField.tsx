import { useState } from 'react'
import type { ReactElement, ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import type { TextInputProps } from 'react-native'
import { AppText } from './AppText'
import { useColors } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { MAX_TEXT_SCALE } from './metrics'

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Leaves the label to screen readers, where the placeholder or context names the field. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  icon?: IconName
  control?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  control,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.primary : colors.border
  const message = error ?? hint
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {control}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 14,
  },
  icon: { marginLeft: 14, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
})
