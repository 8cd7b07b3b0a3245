import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { Card } from './Card'
import { useColors } from './colors'
import { MIN_TOUCH_SIZE } from './metrics'
import type { Option } from './types'

interface SegmentedControlProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors()
  return (
    <Card role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isChecked = option.value === value
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isChecked && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isChecked ? 'onPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </AppPressable>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, gap: 0 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 12,
  },
})
