import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import { useDictationLanguage } from '@/features/dictation/hooks/useDictationLanguage'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import type { RootStackParamList } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'

const LINKS_BY_SECTION = {
  voice: [
    { route: 'Models', icon: 'cpu', isPaid: false },
    { route: 'DictationSettings', icon: 'mic', isPaid: false },
    { route: 'KeyboardSettings', icon: 'keyboard', isPaid: false },
    { route: 'VoiceStudio', icon: 'palette', isPaid: false },
  ],
  library: [
    { route: 'Vocabulary', icon: 'book-a', isPaid: true },
    { route: 'Places', icon: 'map-pin', isPaid: true },
    { route: 'LanguagePacks', icon: 'languages', isPaid: true },
    { route: 'Backup', icon: 'archive', isPaid: true },
  ],
  about: [
    { route: 'Privacy', icon: 'shield-check', isPaid: false },
    { route: 'Licenses', icon: 'scroll-text', isPaid: false },
  ],
} as const

export function SettingsLinks({
  section,
}: {
  section: keyof typeof LINKS_BY_SECTION
}): ReactElement {
  const { t } = useTranslation(['settings', 'subscription'])
  const navigation = useAppNavigation()
  const isEntitled = useIsEntitled()
  const model = useStore(
    useRuntime().modelLibrary.store,
    (state) => state.activeModel
  )
  const valuesByRoute: Partial<Record<keyof RootStackParamList, string>> = {
    Models: model?.name,
    DictationSettings: useDictationLanguage().name,
  }
  const lockBadge = <Badge label={t('subscription:name')} tone="premium" />
  return (
    <>
      <SectionHeader title={t(`sections.${section}`)} />
      <RowGroup>
        {LINKS_BY_SECTION[section].map(({ route, icon, isPaid }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`links.${route}`)}
            valueText={valuesByRoute[route]}
            badge={isPaid && !isEntitled && lockBadge}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </>
  )
}
