import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { NumberedStep } from '@/components/NumberedStep'
import { useServices } from '@/runtime/RuntimeContext'
import { SettingsIllustration } from './SettingsIllustration'
import type { IllustratedRow } from './SettingsIllustration'

interface SetupStep {
  instruction: string
  rows: IllustratedRow[]
}

function listIosSteps(t: TFunction<'keyboardSettings'>): SetupStep[] {
  return [
    {
      instruction: t('setup.ios.open'),
      rows: [
        {
          icon: 'keyboard',
          label: t('setup.ios.keyboardsRow'),
          accessory: 'chevron-right',
        },
      ],
    },
    {
      instruction: t('setup.ios.enable'),
      rows: [
        { label: 'Orbquill', accessory: 'switch' },
        { label: t('setup.ios.fullAccessRow'), accessory: 'switch' },
      ],
    },
    {
      instruction: t('setup.ios.choose'),
      rows: [{ icon: 'globe', label: 'Orbquill', accessory: 'check' }],
    },
  ]
}

function listAndroidSteps(t: TFunction<'keyboardSettings'>): SetupStep[] {
  return [
    {
      instruction: t('setup.android.enable'),
      rows: [{ icon: 'keyboard', label: 'Orbquill', accessory: 'switch' }],
    },
    {
      instruction: t('setup.android.confirm'),
      rows: [
        {
          icon: 'info',
          label: t('setup.android.noticeRow'),
          accessory: 'check',
        },
      ],
    },
    {
      instruction: t('setup.android.choose'),
      rows: [{ icon: 'globe', label: 'Orbquill', accessory: 'circle-dot' }],
    },
  ]
}

/** How to enable the keyboard on this platform. */
export function SetupSteps(): ReactElement {
  const { t } = useTranslation('keyboardSettings')
  const isIos = useServices().device.platform === 'ios'
  const steps = isIos ? listIosSteps(t) : listAndroidSteps(t)
  return (
    <View style={styles.steps}>
      {steps.map(({ instruction, rows }, index) => (
        <NumberedStep
          key={instruction}
          stepNumber={index + 1}
          instruction={instruction}
        >
          <SettingsIllustration rows={rows} />
        </NumberedStep>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  steps: { gap: 16 },
})
