import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useAppNavigation } from '@/navigation/useAppNavigation'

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
            badge={isPaid && !isEntitled && lockBadge}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </>
  )
}
