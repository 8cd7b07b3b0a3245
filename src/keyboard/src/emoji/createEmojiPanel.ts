import type { Component, EngineContext } from '../engine/types'
import { startBackspaceGesture } from '../keys/startBackspaceGesture'
import type { Metrics } from '../layout/computeMetrics'
import type { Frame, ViewLayer } from '../protocol'
import type { KeyTarget } from '../typing/types'
import { findNearest, splitRows } from '../utils/geometry'
import { memoizeLast } from '../utils/memoizeLast'
import { createEmojiGrid } from './createEmojiGrid'
import type { GridContent } from './createEmojiGrid'
import type { EmojiPicker } from './createEmojiPicker'
import type { Emoji } from './emojiCatalog'
import {
  BACKSPACE_BUTTON_ID,
  getTabId,
  LETTERS_BUTTON_ID,
  NEXT_PAGE_ID,
  PREVIOUS_PAGE_ID,
  renderFooter,
  renderHeader,
  SEARCH_FIELD_ID,
} from './renderEmojiControls'
import type { Section } from './renderEmojiControls'

const FOOTER_HEIGHT = 44
const PREFERRED_ROW_HEIGHT = 44

interface PanelContent extends GridContent {
  /** The section of each column. */
  columnSections: Section[]
}

function splitPanel({ frame, barHeight }: Metrics): Frame[] {
  return splitRows(frame, [barHeight, 'fill', FOOTER_HEIGHT])
}

/** Fills columns from the top. Each section starts a new column. */
function arrangeColumns(
  catalog: Emoji[],
  recents: Emoji[],
  rowCount: number
): Pick<PanelContent, 'columns' | 'columnSections'> {
  const columns: Emoji[][] = []
  const columnSections: Section[] = []
  function appendEmoji(emoji: Emoji, section: Section): void {
    const lastIndex = columns.length - 1
    if (
      columnSections[lastIndex] === section &&
      columns[lastIndex].length < rowCount
    ) {
      columns[lastIndex].push(emoji)
    } else {
      columns.push([emoji])
      columnSections.push(section)
    }
  }
  for (const emoji of recents) appendEmoji(emoji, 'recents')
  for (const emoji of catalog) appendEmoji(emoji, emoji.category)
  return { columns, columnSections }
}

export function createEmojiPanel(
  context: EngineContext,
  dependencies: { picker: EmojiPicker; typing: KeyTarget; openSearch(): void }
): Component & { open(): void } {
  const { picker, typing, openSearch } = dependencies
  const { state, labels } = context
  /** Read when the panel opens, so that emoji do not move under the finger. */
  let recents: Emoji[] = []

  const getCachedContent = memoizeLast(
    (
      metrics: Metrics,
      catalog: Emoji[],
      recentEmoji: Emoji[]
    ): PanelContent => {
      const [, frame] = splitPanel(metrics)
      const rowCount = Math.round(frame.height / PREFERRED_ROW_HEIGHT)
      return {
        frame,
        rowCount,
        emptyMessage: labels.emojiPanel.unavailable,
        ...arrangeColumns(catalog, recentEmoji, rowCount),
      }
    }
  )

  function getContent(): PanelContent {
    return getCachedContent(context.getMetrics(), picker.getCatalog(), recents)
  }

  const grid = createEmojiGrid(context, picker, getContent)

  const renderCachedControls = memoizeLast<
    [PanelContent, Section | undefined, ...dependencies: unknown[]],
    ViewLayer
  >(({ columnSections }, section) => {
    const metrics = context.getMetrics()
    const [headerFrame, , footerFrame] = splitPanel(metrics)
    const elements = [
      ...renderHeader(context, headerFrame, section),
      ...renderFooter(
        context,
        footerFrame,
        [...new Set(columnSections)],
        section
      ),
    ]
    return { id: 'emoji-controls', frame: metrics.frame, elements }
  })

  function renderControls(): ViewLayer {
    const content = getContent()
    return renderCachedControls(
      content,
      content.columnSections[grid.getFirstColumnIndex()],
      context.getTheme()
    )
  }

  return {
    render: () => [...grid.render(), renderControls()],
    open() {
      state.mode = 'emoji'
      recents = picker.getRecents()
      grid.scrollToColumn(0)
    },
    startGesture(point) {
      const backspaceButtons = renderControls().elements.filter(
        ({ id }) => id === BACKSPACE_BUTTON_ID
      )
      const backspaceButton = findNearest(backspaceButtons, point, 0)
      return backspaceButton
        ? startBackspaceGesture(context, typing, backspaceButton)
        : grid.startGesture(point)
    },
    activate(elementId, isLongPress) {
      const tabColumnIndex = getContent().columnSections.findIndex(
        (section) => getTabId(section) === elementId
      )
      if (tabColumnIndex >= 0) grid.scrollToColumn(tabColumnIndex)
      else if (elementId === LETTERS_BUTTON_ID) state.mode = 'keys'
      else if (elementId === SEARCH_FIELD_ID) openSearch()
      else if (elementId === BACKSPACE_BUTTON_ID)
        typing.deleteBackward('grapheme')
      else if (elementId === PREVIOUS_PAGE_ID) grid.scrollByPage(-1)
      else if (elementId === NEXT_PAGE_ID) grid.scrollByPage(1)
      else grid.activate(elementId, isLongPress)
    },
  }
}
