import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { MIN_TOUCH_SIZE } from '@/components/metrics'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import type { SectionItem } from '../sections'

interface ItemRowProps {
  item: SectionItem
  onEdit(): void
  onToggle(): void
  onOpenTranscript(startSec: number): void
}

export function ItemRow({
  item: { text, startSec, done },
  onEdit,
  onToggle,
  onOpenTranscript,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  return (
    <View style={styles.row}>
      {done !== undefined && (
        <AppPressable
          role="checkbox"
          aria-checked={done}
          aria-label={text}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            name={done ? 'circle-check' : 'circle'}
            color={done ? 'primary' : 'textSecondary'}
            size={24}
          />
        </AppPressable>
      )}
      <View style={styles.content}>
        <AppPressable
          accessibilityHint={t('common:edit')}
          onPress={onEdit}
          style={styles.text}
        >
          <AppText
            color={done ? 'textSecondary' : 'textPrimary'}
            style={done && styles.doneText}
          >
            {text}
          </AppText>
        </AppPressable>
        {startSec !== null && (
          <AppPressable
            role="link"
            onPress={() => onOpenTranscript(startSec)}
            style={styles.link}
          >
            <AppText variant="caption" color="primary">
              {t('saidAt', { time: formatElapsedTime(startSec) })}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 14 },
  checkbox: {
    width: 50,
    marginLeft: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  text: { paddingVertical: 14 },
  doneText: { textDecorationLine: 'line-through' },
  // The touch target overlaps the text's padding, which keeps the row compact.
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -24,
    paddingVertical: 12,
  },
})
