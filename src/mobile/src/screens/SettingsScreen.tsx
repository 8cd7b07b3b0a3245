import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { DeleteAllDataButton } from '@/features/settings/components/DeleteAllDataButton'
import { SettingsLinks } from '@/features/settings/components/SettingsLinks'
import { SubscriptionCard } from '@/features/subscription/components/SubscriptionCard'
import { useServices } from '@/runtime/RuntimeContext'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { appVersion } = useServices().device
  return (
    <Screen header={<TabHeader title={t('common:tabs.Settings')} />}>
      <SubscriptionCard />
      <SettingsLinks section="voice" />
      <SettingsLinks section="library" />
      <SettingsLinks section="about" />
      <DeleteAllDataButton />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('version', { version: appVersion })}
      </AppText>
    </Screen>
  )
}
