import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { TextInput } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { SCREEN_PADDING } from '@/components/metrics'
import { SearchField } from '@/features/search/components/SearchField'
import { useOpenDictation } from '@/hooks/useOpenDictation'
import { NO_FILTERS } from '../types'
import { FilterBar } from './FilterBar'
import { PagedItemList } from './PagedItemList'

interface SearchableHistoryProps {
  shouldFocusSearch: boolean
  onSearchFocused(): void
}

export function SearchableHistory({
  shouldFocusSearch,
  onSearchFocused,
}: SearchableHistoryProps): ReactElement {
  const { t } = useTranslation('history')
  const openDictation = useOpenDictation()
  const searchFieldRef = useRef<TextInput>(null)
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const isFiltered = query.trim() !== '' || Object.values(filters).some(Boolean)

  useEffect(() => {
    if (!shouldFocusSearch) return
    // A field cannot take focus until the navigator has attached its screen.
    const frameId = requestAnimationFrame(() => {
      searchFieldRef.current?.focus()
      onSearchFocused()
    })
    return () => cancelAnimationFrame(frameId)
  }, [shouldFocusSearch, onSearchFocused])

  function clearFilters(): void {
    setQuery('')
    setFilters(NO_FILTERS)
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-x"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="history"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: openDictation }}
    />
  )

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={searchFieldRef}
          label={t('search.label')}
          query={query}
          onChange={setQuery}
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <PagedItemList
        query={query.trim()}
        filters={filters}
        emptyState={emptyState}
      />
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: SCREEN_PADDING },
})
