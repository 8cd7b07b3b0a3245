import type { SpeechModel } from '@orbquill/contracts/catalog'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { ChipBar } from '@/components/ChipBar'
import { OptionSheet } from '@/components/OptionSheet'
import type { Option } from '@/components/types'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useServices } from '@/runtime/RuntimeContext'
import { getPreferredLanguages } from '../modelRules'

interface LanguageFilterProps {
  models: SpeechModel[]
  /** Undefined for all languages. */
  language: string | undefined
  onChange(language: string | undefined): void
}

/** A chip for each of the phone's languages, and a sheet with all the others. */
export function LanguageFilter({
  models,
  language,
  onChange,
}: LanguageFilterProps): ReactElement {
  const { t, i18n } = useTranslation('models')
  const { device } = useServices()
  const getLanguageName = useLanguageNames()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const preferredLanguages = getPreferredLanguages(models, device.languageTags)
  const isOtherLanguage =
    language !== undefined && !preferredLanguages.includes(language)

  function listOptions(): Option<string>[] {
    const collator = new Intl.Collator(i18n.language)
    return [...new Set(models.flatMap(({ languages }) => languages))]
      .map((code) => ({ value: code, label: getLanguageName(code) }))
      .sort((left, right) => collator.compare(left.label, right.label))
  }

  return (
    <>
      <ChipBar>
        <Chip
          label={t('filter.all')}
          isSelected={language === undefined}
          onPress={() => onChange(undefined)}
        />
        {preferredLanguages.map((code) => (
          <Chip
            key={code}
            label={getLanguageName(code)}
            isSelected={code === language}
            onPress={() => onChange(code)}
          />
        ))}
        <Chip
          icon="languages"
          label={
            isOtherLanguage ? getLanguageName(language) : t('filter.other')
          }
          isSelected={isOtherLanguage}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipBar>
      {isSheetOpen && (
        <OptionSheet<string>
          title={t('filter.title')}
          options={listOptions()}
          value={language ?? ''}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
