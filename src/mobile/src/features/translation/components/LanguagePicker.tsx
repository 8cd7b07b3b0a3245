import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useColors } from '@/components/colors'
import { Icon } from '@/components/Icon'
import { RADIUS } from '@/components/metrics'
import { OptionSheet } from '@/components/OptionSheet'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { TranslationForm } from '../hooks/useTranslationForm'
import { changeLanguage, listLanguages } from '../languagePairs'

interface LanguagePickerProps {
  form: TranslationForm
  side: keyof LanguagePair
}

export function LanguagePicker({
  form: { pair, changePair },
  side,
}: LanguagePickerProps): ReactElement {
  const { t } = useTranslation('translation')
  const { packLibrary } = useRuntime().translation
  const { installedEntries } = useStore(packLibrary.store)
  const navigation = useAppNavigation()
  const getLanguageName = useLanguageNames()
  const backgroundColor = useColors().primarySubtle
  const [isOpen, setIsOpen] = useState(false)
  const name = getLanguageName(pair[side])

  function openLanguagePacks(): void {
    setIsOpen(false)
    navigation.navigate('LanguagePacks')
  }

  return (
    <>
      <AppPressable
        aria-label={t(`pickers.${side}.label`, { name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor }]}
      >
        <AppText variant="bodyStrong" color="primary" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </AppPressable>
      {isOpen && (
        <OptionSheet
          title={t(`pickers.${side}.title`)}
          options={listLanguages(installedEntries).map((value) => ({
            value,
            label: getLanguageName(value),
          }))}
          value={pair[side]}
          onSelect={(language) =>
            changePair(changeLanguage(pair, side, language))
          }
          onClose={() => setIsOpen(false)}
        >
          <Button
            variant="secondary"
            icon="download"
            label={t('pickers.downloadMore')}
            onPress={openLanguagePacks}
          />
        </OptionSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 48,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
  name: { flexShrink: 1 },
})
