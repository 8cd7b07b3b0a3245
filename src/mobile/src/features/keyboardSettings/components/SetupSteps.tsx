import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'
import { GAP } from '@/components/metrics'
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
  const colors = useColors()
  const isIos = useServices().device.platform === 'ios'
  const steps = isIos ? listIosSteps(t) : listAndroidSteps(t)
  return (
    <View style={styles.steps}>
      {steps.map(({ instruction, rows }, index) => (
        <View key={instruction} style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.primary }]}>
            <AppText variant="captionStrong" color="onPrimary">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.content}>
            <AppText variant="bodyStrong">{instruction}</AppText>
            <SettingsIllustration rows={rows} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  steps: { gap: 16 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  number: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 7,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 8, paddingTop: 1 },
})
