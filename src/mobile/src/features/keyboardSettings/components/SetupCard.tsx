import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { useServices } from '@/runtime/RuntimeContext'
import { useKeyboardSetupAction } from '../hooks/useKeyboardSetupAction'
import { SetupSteps } from './SetupSteps'

export function SetupCard(): ReactElement {
  const { t } = useTranslation('keyboardSettings', { keyPrefix: 'setup' })
  const { device, systemKeyboard } = useServices()
  const setupAction = useKeyboardSetupAction()

  if (setupAction === null) {
    return (
      <RowGroup>
        <Row
          icon="circle-check"
          tone="success"
          title={t('enabled')}
          subtitle={t(`${device.platform}.enabledHint`)}
          onPress={systemKeyboard.openSettings}
        />
      </RowGroup>
    )
  }
  return (
    <Card>
      <AppText role="heading" variant="header">
        {t('title')}
      </AppText>
      <SetupSteps />
      <Button {...setupAction} />
    </Card>
  )
}
