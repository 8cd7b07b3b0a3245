import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createToasts } from '@/components/createToasts'
import { createHistoryItem } from '../../../test/history/createHistoryItem'
import { createUndoableDeletion } from './createUndoableDeletion'

const LABELS = { message: 'Deleted', undoLabel: 'Undo' }
const item = createHistoryItem()

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function startDeletion(deleteItem = vi.fn(async () => {})) {
  const toasts = createToasts()
  const deletion = createUndoableDeletion(toasts, deleteItem)
  return {
    toasts,
    deletion,
    deleteItem,
    completion: deletion.requestDeletion(item, LABELS),
  }
}

it('hides the item without deleting it while Undo is offered', async () => {
  const { deletion, deleteItem } = startDeletion()

  await vi.advanceTimersByTimeAsync(1_000)

  expect(deletion.store.getState().hiddenIds).toEqual([item.id])
  expect(deleteItem).not.toHaveBeenCalled()
})

it('deletes the item when the toast expires', async () => {
  const { deleteItem } = startDeletion()

  await vi.runAllTimersAsync()

  expect(deleteItem).toHaveBeenCalledExactlyOnceWith(item)
})

it('keeps the item after Undo', async () => {
  const { toasts, deletion, deleteItem, completion } = startDeletion()
  const { action } = toasts.store.getState().toast!

  toasts.dismissToast()
  action!.onPress()
  await completion

  expect(deletion.store.getState().hiddenIds).toEqual([])
  expect(deleteItem).not.toHaveBeenCalled()
})

it('deletes the item when a second deletion replaces its toast', async () => {
  const { deletion, deleteItem, completion } = startDeletion()

  void deletion.requestDeletion(createHistoryItem(), LABELS)
  await completion

  expect(deleteItem).toHaveBeenCalledExactlyOnceWith(item)
})

it('deletes the item at once on commit', async () => {
  const { deletion, deleteItem, completion } = startDeletion()

  deletion.commitDeletion()
  await completion

  expect(deleteItem).toHaveBeenCalledExactlyOnceWith(item)
})

it('leaves an unrelated toast on commit', () => {
  const { toasts, deletion } = startDeletion()
  toasts.showToast({ message: 'Copied' })

  deletion.commitDeletion()

  expect(toasts.store.getState().toast).toEqual({ message: 'Copied' })
})

it('shows the item again when deleting fails', async () => {
  const { deletion } = startDeletion(
    vi.fn().mockRejectedValue(new Error('disk full'))
  )

  await vi.runAllTimersAsync()

  expect(deletion.store.getState().hiddenIds).toEqual([])
})
