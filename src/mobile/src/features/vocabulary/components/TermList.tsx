import { FlashList } from '@shopify/flash-list'
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { useDeferredValue, useMemo } from 'react'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { SCREEN_PADDING } from '@/components/metrics'
import { RowSegment } from '@/components/RowSegment'
import { SearchField } from '@/features/search/components/SearchField'
import { filterTerms } from '../filterTerms'
import { useTermDeletion } from '../hooks/useTermDeletion'
import type { Term } from '../termSchema'
import { TermRow } from './TermRow'

interface TermListProps {
  terms: Term[]
  query: string
  onQueryChange(query: string): void
  onEdit(term: Term): void
  ref: Ref<FlashListRef<Term>>
}

export function TermList({
  terms,
  query,
  onQueryChange,
  onEdit,
  ref,
}: TermListProps): ReactElement {
  const { t } = useTranslation('vocabulary')
  const deleteTerm = useTermDeletion()
  const deferredQuery = useDeferredValue(query)
  const matches = useMemo(
    () => filterTerms(terms, deferredQuery),
    [terms, deferredQuery]
  )

  function renderTerm({
    item: term,
    index,
  }: ListRenderItemInfo<Term>): ReactElement {
    return (
      <RowSegment isFirst={index === 0} isLast={index === matches.length - 1}>
        <TermRow
          term={term}
          onPress={() => onEdit(term)}
          control={
            <IconButton
              icon="trash-2"
              color="textSecondary"
              label={t('deleteTerm', {
                term: term.replacement ?? term.phrase,
              })}
              onPress={() => deleteTerm(term)}
            />
          }
        />
      </RowSegment>
    )
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          query={query}
          onChange={onQueryChange}
        />
      </View>
      <FlashList
        ref={ref}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderTerm}
        ListHeaderComponent={
          matches.length > 0 ? (
            <AppText
              variant="captionStrong"
              color="textSecondary"
              style={styles.count}
            >
              {t('count', { count: matches.length })}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        // Otherwise a new term is inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  count: { paddingBottom: 8 },
})
