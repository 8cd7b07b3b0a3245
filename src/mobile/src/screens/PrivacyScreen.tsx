import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Footnote } from '@/components/Footnote'
import { IconTile } from '@/components/IconTile'
import { Introduction } from '@/components/Introduction'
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
      <Introduction
        illustration={<IconTile icon="shield-check" tone="success" size={68} />}
        title={t('privacy.headline')}
        message={t('privacy.message')}
      />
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
      <Footnote>{t('privacy.addressNote')}</Footnote>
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
