import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { GAP, SCREEN_PADDING } from '@/components/metrics'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createSectionEditor } from '../createSectionEditor'
import type { Meeting } from '../meetingSchema'
import { undoRefinement } from '../refining/summaryEdits'
import { getSectionItems } from '../sections'
import type { Section } from '../sections'
import { SectionCard } from './SectionCard'
import { TextEditorSheet } from './TextEditorSheet'
import { TranscriptList } from './TranscriptList'

interface SectionViewProps {
  meeting: Meeting
  section: Section
  linkedSec: number | null
  /** Scrolls with the notes, which leaves them room at large text sizes. */
  footer: ReactNode
  onOpenTranscript(startSec: number): void
}

export function SectionView({
  meeting,
  section,
  linkedSec,
  footer,
  onOpenTranscript,
}: SectionViewProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  const { meetings, services, toasts } = useRuntime()
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const { mutate: runEdit } = useMutation({
    mutationFn: (edit: () => Promise<void>) => edit(),
  })
  const editor = createSectionEditor(meetings.repository, meeting.id, section)
  const items = getSectionItems(meeting, section)

  function toggleItem(index: number): void {
    const item = items[index]
    services.haptics.play('selection')
    runEdit(() => editor.replaceItem(index, { ...item, done: !item.done }))
  }

  async function deleteItem(index: number): Promise<void> {
    await editor.removeItem(index)
    const restoreItem = (): void =>
      runEdit(() => editor.insertItem(index, items[index]))
    toasts.showToast({
      message: t('edit.deleted'),
      action: { label: t('common:undo'), onPress: restoreItem },
    })
  }

  function restoreSummary(): void {
    runEdit(() => meetings.repository.editNotes(meeting.id, undoRefinement))
  }

  function renderEditor(index: number): ReactElement {
    const item = items.at(index)
    return (
      <TextEditorSheet
        title={t(item ? `edit.${section}` : `add.${section}`)}
        initialText={item?.text ?? ''}
        onSave={(text) =>
          item
            ? editor.replaceItem(index, { ...item, text })
            : editor.insertItem(index, { text, startSec: null })
        }
        onDelete={item && (() => deleteItem(index))}
        onClose={() => setEditedIndex(null)}
      />
    )
  }

  return (
    <>
      {section === 'transcript' && items.length > 0 ? (
        <TranscriptList
          key={linkedSec}
          segments={meeting.segments}
          linkedSec={linkedSec}
          onEdit={setEditedIndex}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {section === 'summary' && meeting.refined && (
            <Banner
              icon="sparkles"
              tone="primary"
              message={t('refine.done')}
              action={{ label: t('common:undo'), onPress: restoreSummary }}
            />
          )}
          <SectionCard
            section={section}
            items={items}
            onEdit={setEditedIndex}
            onToggle={toggleItem}
            onOpenTranscript={onOpenTranscript}
          />
          <View style={styles.footer}>{footer}</View>
        </ScrollView>
      )}
      {editedIndex !== null && renderEditor(editedIndex)}
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: GAP,
  },
  footer: { marginTop: 'auto', gap: 8 },
})
