import { useFocusEffect } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createUndoableDeletion } from '../createUndoableDeletion'
import type { HistoryItem } from '../types'
import { HISTORY_QUERY_KEY } from './useHistoryItems'

export function useUndoableDeletion(): {
  hiddenIds: string[]
  deleteItem(item: HistoryItem): void
} {
  const { t } = useTranslation(['history', 'common'])
  const { dictationRepository, meetings, queryClient, services, toasts } =
    useRuntime()
  const { mutateAsync: deleteRecord } = useMutation({
    mutationFn: ({ kind, id }: HistoryItem) =>
      kind === 'meeting'
        ? meetings.deleteMeeting(id)
        : dictationRepository.deleteDictation(id),
    // The row stays hidden until the list has been read again.
    onSuccess: () =>
      queryClient.invalidateQueries(
        { queryKey: HISTORY_QUERY_KEY },
        { cancelRefetch: false }
      ),
  })
  const [deletion] = useState(() =>
    createUndoableDeletion(toasts, deleteRecord)
  )

  // Another screen would still show the item, and the system can end a hidden app.
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = services.lifecycle.subscribeToForeground(
        deletion.commitDeletion
      )
      return () => {
        unsubscribe()
        deletion.commitDeletion()
      }
    }, [deletion, services])
  )

  const deleteItem = useCallback(
    (item: HistoryItem) => {
      services.haptics.play('impact')
      void deletion.requestDeletion(item, {
        message: t(`deleted.${item.kind}`),
        undoLabel: t('common:undo'),
      })
    },
    [deletion, services, t]
  )
  return { hiddenIds: useStore(deletion.store).hiddenIds, deleteItem }
}
