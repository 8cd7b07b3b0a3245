import type { ListRenderItemInfo } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { GAP, SCREEN_PADDING } from '@/components/metrics'
import { Row } from '@/components/Row'
import { RowSegment } from '@/components/RowSegment'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { Sheet } from '@/components/Sheet'
import { StackHeader } from '@/components/StackHeader'
import { LICENSE_GROUPS } from '@/features/settings/licenseCatalog'
import type {
  LicenseEntry,
  LicenseGroup,
} from '@/features/settings/licenseCatalog'
import catalog from '@/features/settings/licenses.json'

type ListItem = LicenseGroup | LicenseEntry

const LIST_ITEMS = LICENSE_GROUPS.flatMap<ListItem>((group) => [
  group,
  ...catalog.entriesByGroup[group],
])

function hasEntryAt(index: number): boolean {
  return typeof LIST_ITEMS[index] === 'object'
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null)

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    return typeof item === 'string' ? (
      <View style={styles.header}>
        <SectionHeader title={t(`licenses.${item}`)} />
      </View>
    ) : (
      <RowSegment
        isFirst={!hasEntryAt(index - 1)}
        isLast={!hasEntryAt(index + 1)}
      >
        <Row
          title={item.name}
          subtitle={item.summary}
          onPress={() => setOpenEntry(item)}
        />
      </RowSegment>
    )
  }

  return (
    <Screen
      header={<StackHeader title={t('links.Licenses')} />}
      isScrollable={false}
    >
      <FlashList
        data={LIST_ITEMS}
        renderItem={renderItem}
        getItemType={(item) => typeof item}
        contentContainerStyle={styles.list}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          {openEntry.paragraphIndexes.map((paragraphIndex, position) => (
            <AppText key={position} selectable variant="caption">
              {catalog.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING, paddingTop: 0 },
  header: { paddingVertical: GAP },
})
