import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { GAP } from './metrics'

interface ChoiceRowProps {
  role: 'radio' | 'checkbox'
  label: string
  description?: string
  isChecked: boolean
  onPress(): void
  isDisabled?: boolean
}

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  onPress,
  isDisabled,
}: ChoiceRowProps): ReactElement {
  const shape = role === 'radio' ? 'circle' : 'square'
  return (
    <AppPressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isChecked ? `${shape}-check` : shape}
        color={isChecked ? 'primary' : 'textSecondary'}
        size={24}
      />
      <View style={styles.texts}>
        <AppText variant={isChecked ? 'bodyStrong' : 'body'}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
})
