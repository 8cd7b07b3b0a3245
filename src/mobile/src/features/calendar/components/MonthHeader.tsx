import { addMonths } from 'date-fns/addMonths'
import { isThisMonth } from 'date-fns/isThisMonth'
import { startOfToday } from 'date-fns/startOfToday'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'

interface MonthHeaderProps {
  selectedDate: Date
  onSelect(date: Date): void
}

export function MonthHeader({
  selectedDate,
  onSelect,
}: MonthHeaderProps): ReactElement {
  const { t, i18n } = useTranslation('calendar')
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="header" style={styles.title}>
        {selectedDate.toLocaleDateString(i18n.language, {
          month: 'long',
          year: 'numeric',
        })}
      </AppText>
      {!isThisMonth(selectedDate) && (
        <IconButton
          icon="calendar-check"
          label={t('goToToday')}
          onPress={() => onSelect(startOfToday())}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        onPress={() => onSelect(addMonths(selectedDate, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        onPress={() => onSelect(addMonths(selectedDate, 1))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: 14 },
  title: { flex: 1, textTransform: 'capitalize' },
})
