import { isToday } from 'date-fns/isToday'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'
import { MIN_TOUCH_SIZE } from '@/components/metrics'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { getDotCount } from '../monthGrid'

const STATE_COLORS = {
  selected: { fill: 'primary', text: 'onPrimary', dot: 'onPrimary' },
  today: { fill: 'primarySubtle', text: 'primary', dot: 'primary' },
  normal: { fill: 'surface', text: 'textPrimary', dot: 'primary' },
} as const

interface DayCellProps {
  date: Date
  label: string
  itemCount: number
  isSelected: boolean
  onPress(): void
}

export function DayCell({
  date,
  label,
  itemCount,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const colors = useColors()
  // At large text sizes, seven columns leave no room for two digits of body text.
  const textVariant = useIsCompactLayout() ? 'caption' : 'body'
  const unselectedState = isToday(date) ? 'today' : 'normal'
  const { fill, text, dot } =
    STATE_COLORS[isSelected ? 'selected' : unselectedState]
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: colors[fill] }]}
    >
      <AppText color={text} variant={textVariant}>
        {date.getDate()}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: getDotCount(itemCount) }, (_, index) => (
          <View
            key={index}
            testID="activity-dot"
            style={[styles.dot, { backgroundColor: colors[dot] }]}
          />
        ))}
      </View>
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
    borderRadius: 13,
  },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
})
