import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { GAP } from '@/components/metrics'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import type { RootScreenProps } from '@/navigation/types'
import { useServices } from '@/runtime/RuntimeContext'

export function MicrophoneDeniedScreen({
  navigation,
}: RootScreenProps<'MicrophoneDenied'>): ReactElement {
  const { t } = useTranslation('dictation', { keyPrefix: 'microphoneDenied' })
  const { device, lifecycle, permissions } = useServices()
  const steps = ['open', device.platform, 'return'] as const

  const closeWhenGranted = useCallback(async () => {
    if ((await permissions.getStatus('microphone')) === 'granted')
      navigation.goBack()
  }, [navigation, permissions])
  useFocusEffect(
    useCallback(
      () => lifecycle.subscribeToForeground(closeWhenGranted),
      [closeWhenGranted, lifecycle]
    )
  )

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button label={t('openSettings')} onPress={permissions.openSettings} />
      }
    >
      <View style={styles.introduction}>
        <IconTile icon="mic-off" size={88} />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}
        >
          {t('title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('message')}
        </AppText>
      </View>
      <Card>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Badge label={String(index + 1)} />
            <AppText style={styles.stepText}>{t(`steps.${step}`)}</AppText>
          </View>
        ))}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingVertical: 24,
  },
  title: { marginTop: 8 },
  step: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  stepText: { flex: 1 },
})
