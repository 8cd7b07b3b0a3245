import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { FormTextField } from '@/components/FormTextField'
import { SaveErrorBanner } from '@/components/SaveErrorBanner'
import { Sheet } from '@/components/Sheet'
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { MAX_TERM_LENGTH, termInputSchema } from '../termSchema'
import type { Term, TermDraft } from '../termSchema'

interface TermSheetProps {
  /** Null adds a term. */
  term: Term | null
  defaultPhrase: string
  onAdded(): void
  onClose(): void
}

export function TermSheet({
  term,
  defaultPhrase,
  onAdded,
  onClose,
}: TermSheetProps): ReactElement {
  const { t } = useTranslation(['vocabulary', 'common'])
  const { repository } = useRuntime().vocabulary
  const form = useForm({
    defaultValues: {
      phrase: term?.phrase ?? defaultPhrase,
      replacement: term?.replacement ?? '',
    },
    resolver: zodResolver(termInputSchema, {
      error: ({ code }) =>
        code === 'too_big'
          ? t('errors.tooLong', { max: MAX_TERM_LENGTH })
          : t('errors.noWord'),
    }),
  })
  const phrase = useWatch({ control: form.control, name: 'phrase' })
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty)
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (draft: TermDraft) =>
      term
        ? repository.updateTerm(term, draft)
        : repository.addTerms([draft], 'manual').then(onAdded),
    onSuccess: onClose,
  })
  const submitTerm = form.handleSubmit((draft) => mutate(draft))

  return (
    <Sheet
      title={t(term ? 'editor.editTitle' : 'editor.addTitle')}
      onClose={() => confirmDiscard(onClose)}
    >
      <FormTextField
        form={form}
        name="phrase"
        label={t('editor.phrase')}
        hint={t('editor.phraseHint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('replacement')}
      />
      <FormTextField
        form={form}
        name="replacement"
        label={t('editor.replacement')}
        hint={t('editor.replacementHint')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitTerm()}
      />
      <DuplicateNotice phrase={phrase.trim()} editedId={term?.id} />
      {isError && <SaveErrorBanner />}
      <Button
        label={t('common:save')}
        isDisabled={isPending}
        onPress={submitTerm}
      />
    </Sheet>
  )
}

function DuplicateNotice({
  phrase,
  editedId,
}: {
  phrase: string
  editedId?: string
}): ReactElement | null {
  const { t } = useTranslation('vocabulary')
  const { repository } = useRuntime().vocabulary
  const { data: duplicate } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'term', phrase],
    queryFn: () => repository.findTerm(phrase),
    gcTime: 0,
  })
  if (!duplicate || duplicate.id === editedId) return null
  const messageKey =
    duplicate.replacement === null
      ? 'editor.duplicate'
      : 'editor.duplicateReplacement'
  return (
    <Banner
      icon="merge"
      tone="primary"
      message={t(messageKey, {
        phrase: duplicate.phrase,
        replacement: duplicate.replacement,
      })}
    />
  )
}
