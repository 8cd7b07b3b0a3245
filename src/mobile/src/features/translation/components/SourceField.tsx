import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { TextField } from '@/components/TextField'
import { useRuntime } from '@/runtime/RuntimeContext'
import { MAX_TEXT_LENGTH } from '../translateAlongRoute'
import type { TranslationForm } from '../hooks/useTranslationForm'

/** Below this the limit is too far away to be worth a line. */
const COUNTER_MIN_LENGTH = 1_000

interface SourceFieldProps {
  form: TranslationForm
  onDictate?(): void
}

export function SourceField({
  form,
  onDictate,
}: SourceFieldProps): ReactElement {
  const { t } = useTranslation('translation')
  const { services, toasts } = useRuntime()
  const { mutate: pasteText } = useMutation({
    mutationFn: () => services.clipboard.readText(),
    onSuccess(text) {
      if (text.trim() !== '') form.receiveText(text)
      else toasts.showToast({ message: t('source.emptyClipboard') })
    },
  })
  const { length } = form.text
  const lengths = { length, limit: MAX_TEXT_LENGTH }

  return (
    <View style={styles.field}>
      <TextField
        multiline
        isLabelHidden
        label={t('source.label')}
        placeholder={t('source.placeholder')}
        value={form.text}
        onChangeText={form.editText}
        hint={
          length >= COUNTER_MIN_LENGTH ? t('source.length', lengths) : undefined
        }
        error={
          length > MAX_TEXT_LENGTH ? t('source.tooLong', lengths) : undefined
        }
        style={[styles.input, form.isSubmitted && styles.submittedInput]}
      />
      <View style={styles.actions}>
        {onDictate && (
          <Button
            size="small"
            variant="secondary"
            icon="mic"
            label={t('source.dictate')}
            onPress={onDictate}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          icon="clipboard-paste"
          label={t('source.paste')}
          onPress={pasteText}
        />
        {length > 0 && (
          <Button
            size="small"
            variant="plain"
            label={t('source.clear')}
            onPress={form.clearText}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { maxHeight: 200, fontSize: 17, lineHeight: 24 },
  // Keeps the progress and the translation of a long text in view.
  submittedInput: { maxHeight: 120 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  clear: { marginLeft: 'auto' },
})
