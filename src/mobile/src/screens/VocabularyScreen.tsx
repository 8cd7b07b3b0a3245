import type { FlashListRef } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { IconButton } from '@/components/IconButton'
import { LoadingState } from '@/components/LoadingState'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { TermList } from '@/features/vocabulary/components/TermList'
import { TermSheet } from '@/features/vocabulary/components/TermSheet'
import { useContactImport } from '@/features/vocabulary/hooks/useContactImport'
import type { Term } from '@/features/vocabulary/termSchema'
import { useRuntime } from '@/runtime/RuntimeContext'

export function VocabularyScreen(): ReactElement {
  const { t } = useTranslation('vocabulary')
  const { repository } = useRuntime().vocabulary
  const listRef = useRef<FlashListRef<Term>>(null)
  const [query, setQuery] = useState('')
  const [sheet, setSheet] = useState<{ term: Term | null } | null>(null)
  const {
    data: terms = [],
    status,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'terms'],
    queryFn: repository.listTerms,
    // It compares by index, which an insertion shifts for thousands of terms.
    structuralSharing: false,
  })

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery)
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  const showNewestTerms = (): void => changeQuery('')
  const importAction = useContactImport(showNewestTerms)

  function renderContent(): ReactElement {
    if (status === 'pending') return <LoadingState />
    if (status === 'error') return <ErrorState onRetry={refetch} />
    return terms.length === 0 ? (
      <EmptyState
        icon="book-a"
        title={t('empty.title')}
        message={t('empty.message')}
        action={importAction}
      />
    ) : (
      <TermList
        ref={listRef}
        terms={terms}
        query={query}
        onQueryChange={changeQuery}
        onEdit={(term) => setSheet({ term })}
      />
    )
  }

  return (
    <>
      <Screen
        isScrollable={terms.length === 0}
        header={
          <StackHeader
            title={t('title')}
            actions={
              terms.length > 0 && (
                <IconButton icon="user-round-plus" {...importAction} />
              )
            }
          />
        }
        footer={
          <Button
            icon="plus"
            label={t('add')}
            onPress={() => setSheet({ term: null })}
          />
        }
      >
        {renderContent()}
      </Screen>
      {sheet && (
        <TermSheet
          term={sheet.term}
          defaultPhrase={query}
          onAdded={showNewestTerms}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  )
}
