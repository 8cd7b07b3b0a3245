import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { SwitchRow } from '@/components/SwitchRow'
import { useKeyboardStatus } from '@/features/keyboardSettings/hooks/useKeyboardStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useTurnOnKeyboardMode } from '../hooks/useTurnOnKeyboardMode'

export function KeyboardModeCard(): ReactElement {
  const { t } = useTranslation('keyboardMode')
  const { keyboardMode } = useRuntime()
  const { status, failure } = useStore(keyboardMode.store)
  const navigation = useAppNavigation()
  const turnOn = useTurnOnKeyboardMode()
  const keyboardStatus = useKeyboardStatus()

  return (
    <RowGroup>
      <SwitchRow
        icon={failure ? 'mic-off' : 'keyboard'}
        tone={failure ? 'warning' : 'primary'}
        title={t('title')}
        subtitle={failure ? t(`failures.${failure}`) : t(`statuses.${status}`)}
        value={status !== 'off'}
        onValueChange={(isOn) =>
          isOn ? turnOn() : void keyboardMode.turnOff()
        }
      />
      {keyboardStatus?.isEnabled === false && (
        <Row
          icon="circle-alert"
          tone="warning"
          title={t('setUpKeyboard')}
          onPress={() => navigation.navigate('KeyboardSettings')}
        />
      )}
    </RowGroup>
  )
}
