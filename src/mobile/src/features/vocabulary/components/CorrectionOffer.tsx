import { useMutation } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { RowGroup } from '@/components/RowGroup'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useRuntime } from '@/runtime/RuntimeContext'
import { findCorrections } from '../corrections/findCorrections'
import type { TermDraft } from '../termSchema'
import { TermRow } from './TermRow'

/** Keeps the card short. Adding a correction reveals the next. */
const MAX_VISIBLE_COUNT = 4

interface CorrectionOfferProps {
  previousText: string
  editedText: string
  /** Called when the card is dismissed or its last correction is added. */
  onClose(): void
}

/** Offers the respelled words of an edit as terms. Renders nothing when there are none. */
export function CorrectionOffer({
  previousText,
  editedText,
  onClose,
}: CorrectionOfferProps): ReactElement | null {
  const { t } = useTranslation('vocabulary')
  const { vocabulary, toasts } = useRuntime()
  const corrections = useMemo(
    () => findCorrections(previousText, editedText),
    [previousText, editedText]
  )
  const [addedDrafts, setAddedDrafts] = useState<TermDraft[]>([])
  const drafts = corrections.filter((draft) => !addedDrafts.includes(draft))
  const { mutate: addTerm } = useMutation({
    mutationFn: (draft: TermDraft) =>
      vocabulary.repository.addTerms([draft], 'correction'),
    onSuccess(_, draft) {
      toasts.showToast({
        message: t('offer.added', { term: draft.replacement ?? draft.phrase }),
      })
      setAddedDrafts((previousDrafts) => [...previousDrafts, draft])
      if (drafts.length === 1) onClose()
    },
  })
  if (drafts.length === 0) return null

  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('offer.title')}
        </AppText>
        <IconButton
          icon="x"
          color="textSecondary"
          label={t('offer.dismiss')}
          onPress={onClose}
        />
      </View>
      {drafts.slice(0, MAX_VISIBLE_COUNT).map((draft) => (
        <TermRow
          key={draft.phrase}
          term={{ ...draft, source: 'correction' }}
          control={<AddButton draft={draft} onPress={() => addTerm(draft)} />}
        />
      ))}
    </RowGroup>
  )
}

function AddButton({
  draft,
  onPress,
}: {
  draft: TermDraft
  onPress(): void
}): ReactElement {
  const { t } = useTranslation(['vocabulary', 'common'])
  const label = t('offer.addTerm', { term: draft.replacement ?? draft.phrase })
  return useIsCompactLayout() ? (
    <IconButton icon="plus" label={label} onPress={onPress} />
  ) : (
    <Button
      variant="secondary"
      size="small"
      label={t('common:add')}
      accessibilityLabel={label}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 4,
  },
  title: { flex: 1, paddingVertical: 12 },
})
