import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { Chip } from '@/components/Chip'
import { ChipBar } from '@/components/ChipBar'
import { OptionSheet } from '@/components/OptionSheet'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { HistoryFilters, ItemKind } from '../types'

const KINDS: ItemKind[] = ['dictation', 'meeting']

interface FilterBarProps {
  filters: HistoryFilters
  onChange(filters: HistoryFilters): void
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('history')
  const { historyRepository } = useRuntime()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { data: sourceApps = [] } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'sourceApps'],
    queryFn: historyRepository.listSourceApps,
  })
  return (
    <>
      <ChipBar>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`filters.${kind}`)}
            isSelected={filters.kind === kind}
            onPress={() =>
              onChange({
                ...filters,
                kind: filters.kind === kind ? null : kind,
              })
            }
          />
        ))}
        <Chip
          label={t('filters.unfinished')}
          isSelected={filters.isUnfinished}
          onPress={() =>
            onChange({ ...filters, isUnfinished: !filters.isUnfinished })
          }
        />
        {/* iOS does not tell a keyboard which app it is in. */}
        {(sourceApps.length > 0 || filters.sourceApp !== null) && (
          <Chip
            icon="list-filter"
            label={filters.sourceApp ?? t('filters.app')}
            isSelected={filters.sourceApp !== null}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ChipBar>
      {isSheetOpen && (
        <OptionSheet
          title={t('filters.appTitle')}
          options={[
            { value: null, label: t('filters.anyApp') },
            ...sourceApps.map((name) => ({ value: name, label: name })),
          ]}
          value={filters.sourceApp}
          onSelect={(sourceApp) => onChange({ ...filters, sourceApp })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
