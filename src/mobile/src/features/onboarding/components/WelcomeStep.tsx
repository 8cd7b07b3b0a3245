import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Introduction } from '@/components/Introduction'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import type { StepProps } from '../types'
import { IdleOrb } from './IdleOrb'

const PRIVACY_PROMISES = [
  { name: 'onDevice', icon: 'shield-check' },
  { name: 'offline', icon: 'plane' },
  { name: 'noAccount', icon: 'eye-off' },
] as const

const MAX_ORB_SIZE = 280
/** Leaves the promises in view on a phone of ordinary height. */
const ORB_HEIGHT_FRACTION = 0.28

export function WelcomeStep({ header, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'welcome' })
  const orbSize = Math.min(
    MAX_ORB_SIZE,
    useWindowDimensions().height * ORB_HEIGHT_FRACTION
  )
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
