import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import type { StepProps } from '../types'
import { IdleOrb } from './IdleOrb'
import { Introduction } from './Introduction'

const PRIVACY_PROMISES = [
  { name: 'onDevice', icon: 'shield-check' },
  { name: 'offline', icon: 'plane' },
  { name: 'noAccount', icon: 'eye-off' },
] as const

/** The orb takes the height that the text and the button leave, within these limits. */
const ORB_SIZE = { min: 120, max: 280, reservedHeight: 600 }

export function WelcomeStep({ header, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'welcome' })
  const freeHeight = useWindowDimensions().height - ORB_SIZE.reservedHeight
  const orbSize = Math.max(ORB_SIZE.min, Math.min(ORB_SIZE.max, freeHeight))
  return (
    <Screen
      header={header}
      footer={<Button label={t('start')} onPress={onContinue} />}
    >
      <Introduction
        illustration={<IdleOrb size={orbSize} />}
        title={t('title')}
        message={t('message')}
      />
      <RowGroup>
        {PRIVACY_PROMISES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  )
}
