import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { GAP } from '@/components/metrics'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import type { RootScreenProps } from '@/navigation/types'
import { useServices } from '@/runtime/RuntimeContext'

export function MicrophoneDeniedScreen({
  navigation,
}: RootScreenProps<'MicrophoneDenied'>): ReactElement {
  const { t } = useTranslation('dictation', { keyPrefix: 'microphoneDenied' })
  const { device, lifecycle, permissions } = useServices()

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
      <RowGroup>
        <Row icon="settings" title={t('steps.open')} />
        <Row icon="mic" title={t(`steps.${device.platform}`)} />
        <Row icon="undo-2" title={t('steps.return')} />
      </RowGroup>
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
})
