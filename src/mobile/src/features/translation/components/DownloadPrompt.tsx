import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePackList } from '../hooks/usePackList'
import type { TranslationForm } from '../hooks/useTranslationForm'
import { listMissingLanguages } from '../languagePairs'
import { PackGroup } from './PackGroup'
import { PackListStatus } from './PackListStatus'

/** Shown while the installed packs cannot translate the form's pair. */
export function DownloadPrompt({
  form,
}: {
  form: TranslationForm
}): ReactElement {
  const { t } = useTranslation('translation')
  const navigation = useAppNavigation()
  const getLanguageName = useLanguageNames()
  const list = usePackList()
  const installedPacks = list.items
    .filter(({ isInstalled }) => isInstalled)
    .map(({ pack }) => pack)
  const missingLanguages = listMissingLanguages(installedPacks, form.pair)

  if (missingLanguages.length === 0) {
    return <Banner icon="arrow-right-left" message={t('prompt.oneDirection')} />
  }
  return (
    <>
      <View style={styles.texts}>
        <AppText role="heading" variant="header">
          {t('prompt.title', { name: getLanguageName(missingLanguages[0]) })}
        </AppText>
        <AppText
          aria-live="polite"
          color={form.isSubmitted ? 'textPrimary' : 'textSecondary'}
        >
          {t(form.isSubmitted ? 'prompt.waiting' : 'prompt.message')}
        </AppText>
      </View>
      <PackListStatus list={list} />
      <PackGroup
        items={list.items.filter(({ pack }) =>
          missingLanguages.includes(pack.code)
        )}
      />
      <Button
        size="small"
        variant="plain"
        label={t('prompt.allLanguages')}
        onPress={() => navigation.navigate('LanguagePacks')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
})
