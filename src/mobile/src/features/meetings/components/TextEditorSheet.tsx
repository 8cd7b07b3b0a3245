import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import * as z from 'zod/mini'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { FormTextField } from '@/components/FormTextField'
import { SaveErrorBanner } from '@/components/SaveErrorBanner'
import { Sheet } from '@/components/Sheet'
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation'

const MAX_SINGLE_LINE_LENGTH = 120

interface TextEditorSheetProps {
  title: string
  initialText: string
  isSingleLine?: boolean
  onSave(text: string): Promise<void>
  onDelete?: () => Promise<void>
  onClose(): void
}

export function TextEditorSheet({
  title,
  initialText,
  isSingleLine,
  onSave,
  onDelete,
  onClose,
}: TextEditorSheetProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(
      z.object({
        text: z.string().check(z.trim(), z.minLength(1, t('edit.required'))),
      })
    ),
  })
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty)
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onSuccess: onClose,
  })
  const submitText = form.handleSubmit(({ text }) =>
    text === initialText ? onClose() : mutate(() => onSave(text))
  )

  return (
    <Sheet title={title} onClose={() => confirmDiscard(onClose)}>
      <FormTextField
        form={form}
        name="text"
        label={title}
        isLabelHidden
        autoFocus
        style={styles.input}
        {...(isSingleLine
          ? {
              maxLength: MAX_SINGLE_LINE_LENGTH,
              onSubmitEditing: () => submitText(),
            }
          : { multiline: true, numberOfLines: 7 })}
      />
      {isError && <SaveErrorBanner />}
      <ButtonRow>
        {onDelete && (
          <Button
            variant="danger"
            label={t('common:delete')}
            isDisabled={isPending}
            onPress={() => mutate(onDelete)}
          />
        )}
        <Button
          label={t('common:save')}
          isDisabled={isPending}
          onPress={submitText}
        />
      </ButtonRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, so that Save stays above the keyboard.
  input: { maxHeight: 180 },
})
