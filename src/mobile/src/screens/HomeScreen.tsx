import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { AppPressable } from '@/components/AppPressable'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { OrbView } from '@/features/appearance/components/OrbView'
import { useOrbAppearance } from '@/features/appearance/useOrbAppearance'
import { IncompleteDictations } from '@/features/dictation/components/IncompleteDictations'
import { LanguageButton } from '@/features/dictation/components/LanguageButton'
import { LatestResult } from '@/features/dictation/components/LatestResult'
import { ModelPill } from '@/features/dictation/components/ModelPill'
import { WordsToday } from '@/features/dictation/components/WordsToday'
import { useModelPreload } from '@/features/dictation/hooks/useModelPreload'
import { RecentItems } from '@/features/history/components/RecentItems'
import { KeyboardModeCard } from '@/features/keyboardMode/components/KeyboardModeCard'
import { ActiveMeetingCard } from '@/features/meetings/components/ActiveMeetingCard'
import { useOpenDictation } from '@/hooks/useOpenDictation'
import type { TabScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

const MAX_ORB_SIZE = 240

/** Leaves the latest result in view on a small phone. */
const ORB_HEIGHT_FRACTION = 0.26

export function HomeScreen({
  navigation,
}: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'dictation'])
  const model = useStore(
    useRuntime().modelLibrary.store,
    (state) => state.activeModel
  )
  const { style, colorHex } = useOrbAppearance()
  const orbSize = Math.min(
    MAX_ORB_SIZE,
    useWindowDimensions().height * ORB_HEIGHT_FRACTION
  )
  const isFocused = useIsFocused()
  const openDictation = useOpenDictation()
  useModelPreload(model?.id)

  return (
    <Screen
      header={
        <TabHeader
          title="Orbquill"
          accessory={
            <ModelPill
              modelName={model?.name}
              onPress={() => navigation.navigate('Models')}
            />
          }
        />
      }
    >
      <View style={styles.hero}>
        <AppPressable aria-label={t('orb')} onPress={() => openDictation()}>
          <OrbView
            style={style}
            colorHex={colorHex}
            size={orbSize}
            isAnimated={isFocused}
          />
        </AppPressable>
        <WordsToday />
      </View>
      <View style={styles.actions}>
        <Button
          icon="mic"
          label={t('dictation:dictate')}
          onPress={openDictation}
          style={styles.dictateButton}
        />
        <LanguageButton />
      </View>
      <ActiveMeetingCard />
      <LatestResult />
      <IncompleteDictations />
      <KeyboardModeCard />
      <RecentItems />
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  dictateButton: { flexGrow: 1 },
})
