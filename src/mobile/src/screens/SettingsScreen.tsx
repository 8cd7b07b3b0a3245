import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import type { TabScreenProps } from '@/navigation/types'

const LINKS = [
  { route: 'Models', icon: 'cpu' },
  { route: 'DictationSettings', icon: 'mic' },
  { route: 'KeyboardSettings', icon: 'keyboard' },
  { route: 'VoiceStudio', icon: 'palette' },
  { route: 'Vocabulary', icon: 'book-a' },
  { route: 'Places', icon: 'map-pin' },
  { route: 'Backup', icon: 'archive' },
] as const

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  return (
    <Screen header={<TabHeader title={t('common:tabs.Settings')} />}>
      <RowGroup>
        {LINKS.map(({ route, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`links.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Screen>
  )
}
