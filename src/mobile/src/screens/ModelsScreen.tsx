import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Footnote } from '@/components/Footnote'
import { SCREEN_PADDING } from '@/components/metrics'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { EmptyCatalog } from '@/features/models/components/EmptyCatalog'
import { LanguageFilter } from '@/features/models/components/LanguageFilter'
import { ModelBanners } from '@/features/models/components/ModelBanners'
import { ModelCard } from '@/features/models/components/ModelCard'
import { useCatalogRefresh } from '@/features/models/hooks/useCatalogRefresh'
import {
  listKnownModels,
  listModelItems,
} from '@/features/models/listModelItems'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

export function ModelsScreen({
  navigation,
}: RootScreenProps<'Models'>): ReactElement {
  const { t } = useTranslation(['models', 'common'])
  const { modelLibrary, services } = useRuntime()
  const state = useStore(modelLibrary.store)
  const refresh = useCatalogRefresh()
  const [language, setLanguage] = useState<string>()
  const [wasOpenedWithoutModel] = useState(state.activeModel === null)
  const models = listKnownModels(state)
  const header = <StackHeader title={t('title')} />

  if (models.length === 0) {
    return (
      <Screen header={header}>
        <EmptyCatalog {...refresh} />
      </Screen>
    )
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        wasOpenedWithoutModel &&
        state.activeModel && (
          <Button label={t('common:continue')} onPress={navigation.goBack} />
        )
      }
    >
      <FlashList
        data={listModelItems(state, services.device, language)}
        keyExtractor={({ model }) => model.id}
        renderItem={({ item }) => <ModelCard item={item} />}
        // Otherwise a banner that appears above the first card is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ModelBanners state={state} refresh={refresh} />
            <LanguageFilter
              models={models}
              language={language}
              onChange={setLanguage}
            />
          </View>
        }
        ListFooterComponent={<Footnote>{t('footnote')}</Footnote>}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  listHeader: { gap: 8, paddingTop: 4, paddingBottom: 8 },
})
