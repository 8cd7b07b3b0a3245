import type { Component, EngineContext } from '../engine/types'
import type { ViewLayer } from '../protocol'
import type { KeyTarget } from '../typing/types'
import { splitColumns } from '../utils/geometry'
import { memoizeLast } from '../utils/memoizeLast'
import { renderIconButton } from '../view/elements'
import { createEmojiGrid } from './createEmojiGrid'
import type { EmojiPicker } from './createEmojiPicker'
import type { Emoji } from './emojiCatalog'
import { renderSearchField } from './renderEmojiControls'
import { searchEmoji } from './searchEmoji'

const BACK_BUTTON_ID = 'emoji-search-back'
const MAX_QUERY_LENGTH = 30
/** Fills the widest row before anything is typed. */
const INITIAL_RESULT_COUNT = 30

/** The query and its row of results, above the keys. The keys type into the query. */
export function createEmojiSearch(
  context: EngineContext,
  picker: EmojiPicker
): Component & KeyTarget & { open(): void } {
  const { state, labels } = context
  let query = ''
  let recents: Emoji[] = []

  const getColumns = memoizeLast(
    (catalog: Emoji[], recentEmoji: Emoji[], text: string) => {
      const results =
        text === ''
          ? new Set([...recentEmoji, ...catalog.slice(0, INITIAL_RESULT_COUNT)])
          : searchEmoji(catalog, text)
      return [...results].map((emoji) => [emoji])
    }
  )

  const grid = createEmojiGrid(context, picker, () => ({
    frame: context.getMetrics().barFrame,
    rowCount: 1,
    columns: getColumns(picker.getCatalog(), recents, query),
    emptyMessage: labels.emojiPanel.noResults,
  }))

  function setQuery(text: string): void {
    query = text.toLowerCase().trimStart().slice(0, MAX_QUERY_LENGTH)
    grid.scrollToColumn(0)
  }

  function renderQuery(): ViewLayer {
    const frame = { ...context.getMetrics().barFrame, y: 0 }
    const [backFrame, fieldCell] = splitColumns(frame, [44, 'fill'])
    const elements = [
      ...renderIconButton(BACK_BUTTON_ID, backFrame, {
        name: 'chevron-left',
        label: labels.emojiPanel.back,
        color: context.getTheme().textPrimary,
        size: 24,
      }),
      ...renderSearchField(context, fieldCell, query),
    ]
    return { id: 'emoji-controls', frame, elements }
  }

  return {
    render: () => [renderQuery(), ...grid.render()],
    startGesture: grid.startGesture,
    typeText: (text) => setQuery(query + text),
    deleteBackward: () => setQuery(query.slice(0, -1)),
    pressReturn() {
      state.mode = 'keys'
    },
    open() {
      state.mode = 'emojiSearch'
      recents = picker.getRecents()
      setQuery('')
    },
    activate(elementId, isLongPress) {
      if (elementId === BACK_BUTTON_ID) state.mode = 'emoji'
      else grid.activate(elementId, isLongPress)
    },
  }
}
