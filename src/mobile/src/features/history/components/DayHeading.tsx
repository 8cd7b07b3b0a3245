import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { useDateFormatter } from '@/i18n/useDateFormatter'

export function DayHeading({ date }: { date: Date }): ReactElement {
  return (
    <AppText role="heading" variant="bodyStrong" style={styles.heading}>
      {useDateFormatter().formatDay(date)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16, paddingBottom: 10 },
})
