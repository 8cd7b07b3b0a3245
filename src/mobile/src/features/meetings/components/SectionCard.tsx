import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { RowGroup } from '@/components/RowGroup'
import type { Section, SectionItem } from '../sections'
import { ItemRow } from './ItemRow'

interface SectionCardProps {
  section: Section
  items: SectionItem[]
  /** The index after the last item adds one. */
  onEdit(index: number): void
  onToggle(index: number): void
  onOpenTranscript(startSec: number): void
}

export function SectionCard({
  section,
  items,
  onEdit,
  onToggle,
  onOpenTranscript,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation('meetings')
  const canAdd = section !== 'summary' || items.length === 0
  return (
    <RowGroup>
      {items.map((item, index) => (
        <ItemRow
          key={index}
          item={item}
          onEdit={() => onEdit(index)}
          onToggle={() => onToggle(index)}
          onOpenTranscript={onOpenTranscript}
        />
      ))}
      {items.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyText}>
          {t('noneFound')}
        </AppText>
      )}
      <AppPressable
        onPress={() => onEdit(canAdd ? items.length : 0)}
        style={styles.action}
      >
        <Icon name={canAdd ? 'plus' : 'pencil'} size={canAdd ? 22 : 18} />
        <AppText
          variant="bodyStrong"
          color="primary"
          style={styles.actionLabel}
        >
          {t(canAdd ? `add.${section}` : `edit.${section}`)}
        </AppText>
      </AppPressable>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  emptyText: { padding: 14 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  actionLabel: { flex: 1 },
})
