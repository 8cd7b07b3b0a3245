import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconTile } from '@/components/IconTile'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { StackHeader } from '@/components/StackHeader'
import { useServices } from '@/runtime/RuntimeContext'

/** The same list as in docs/privacy.md. */
const NETWORK_REQUESTS = [
  { name: 'catalog', icon: 'cpu' },
  { name: 'languagePacks', icon: 'languages' },
  { name: 'downloads', icon: 'download' },
  { name: 'store', icon: 'shopping-bag' },
  { name: 'entitlement', icon: 'receipt-text' },
  { name: 'crashReports', icon: 'bug' },
] as const

const DEVICE_TOPICS = [
  { name: 'keyboard', icon: 'keyboard' },
  { name: 'microphone', icon: 'mic' },
  { name: 'location', icon: 'map-pin' },
  { name: 'backups', icon: 'archive' },
] as const

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'subscription'])
  const store = t(`subscription:stores.${useServices().device.platform}`)
  return (
    <Screen header={<StackHeader title={t('links.Privacy')} />}>
      <View style={styles.introduction}>
        <IconTile icon="shield-check" tone="success" size={64} />
        <AppText role="heading" variant="heading" align="center">
          {t('privacy.headline')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('privacy.message')}
        </AppText>
      </View>
      <SectionHeader title={t('privacy.requestsTitle')} />
      <RowGroup>
        {NETWORK_REQUESTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`privacy.requests.${name}.title`, { store })}
            subtitle={t(`privacy.requests.${name}.message`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('privacy.addressNote')}
      </AppText>
      <SectionHeader title={t('privacy.deviceTitle')} />
      <RowGroup>
        {DEVICE_TOPICS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="success"
            title={t(`privacy.device.${name}.title`)}
            subtitle={t(`privacy.device.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, paddingVertical: 8 },
})
