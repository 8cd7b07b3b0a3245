import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { LockedHistory } from '@/features/history/components/LockedHistory'
import { SearchableHistory } from '@/features/history/components/SearchableHistory'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import type { TabScreenProps } from '@/navigation/types'

export function HistoryScreen({
  navigation,
  route,
}: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation(['history', 'calendar', 'common'])
  const isEntitled = useIsEntitled()
  const requireEntitlement = useRequireEntitlement()

  function openSearch(): void {
    requireEntitlement('search', () =>
      navigation.setParams({ shouldFocusSearch: true })
    )
  }

  function openCalendar(): void {
    requireEntitlement('calendar', () => navigation.navigate('Calendar'))
  }

  const actions = (
    <>
      {!isEntitled && (
        <IconButton
          icon="search"
          label={t('search.label')}
          onPress={openSearch}
        />
      )}
      <IconButton
        icon="calendar-days"
        label={t('calendar:title')}
        onPress={openCalendar}
      />
    </>
  )

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common:tabs.History')} actions={actions} />}
    >
      {isEntitled ? (
        <SearchableHistory
          shouldFocusSearch={route.params?.shouldFocusSearch ?? false}
          onSearchFocused={() =>
            navigation.setParams({ shouldFocusSearch: false })
          }
        />
      ) : (
        <LockedHistory />
      )}
    </Screen>
  )
}
