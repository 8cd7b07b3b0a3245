import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import type { TranslationForm } from '../hooks/useTranslationForm'
import { LanguagePicker } from './LanguagePicker'

export function LanguageBar({ form }: { form: TranslationForm }): ReactElement {
  const { t } = useTranslation('translation')
  const isCompact = useIsCompactLayout()
  const pickerStyle = isCompact ? styles.stackedPicker : styles.picker
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View style={pickerStyle}>
        <LanguagePicker form={form} side="sourceLanguage" />
      </View>
      <IconButton
        icon={isCompact ? 'arrow-up-down' : 'arrow-right-left'}
        label={t('pickers.swap')}
        onPress={form.swapLanguages}
      />
      <View style={pickerStyle}>
        <LanguagePicker form={form} side="targetLanguage" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  column: { alignItems: 'center' },
  picker: { flex: 1 },
  stackedPicker: { alignSelf: 'stretch' },
})
