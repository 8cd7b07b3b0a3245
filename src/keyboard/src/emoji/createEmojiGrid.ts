import type {
  Component,
  EngineContext,
  Gesture,
  TouchPoint,
} from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import { findNearest, getDistanceToFrame, insetFrame } from '../utils/geometry'
import { EMOJI_FONT_SIZE } from './createEmojiPicker'
import type { EmojiPicker } from './createEmojiPicker'
import { createScroller } from './createScroller'
import type { Emoji } from './emojiCatalog'
import { startGridGesture } from './startGridGesture'
import type { EmojiCell } from './startGridGesture'

const COLUMN_WIDTH = 45
const EDGE_PADDING = 4

export interface GridContent {
  frame: Frame
  rowCount: number
  columns: Emoji[][]
  /** Shown when there are no columns. */
  emptyMessage: string
}

/** Columns of emoji that scroll horizontally. Only the visible columns are rendered. */
export interface EmojiGrid extends Component {
  startGesture(point: TouchPoint): Gesture | null
  getFirstColumnIndex(): number
  scrollToColumn(columnIndex: number): void
  scrollByPage(direction: -1 | 1): void
}

export function createEmojiGrid(
  context: EngineContext,
  picker: EmojiPicker,
  getContent: () => GridContent
): EmojiGrid {
  const scroller = createScroller(context, () => {
    const { columns, frame } = getContent()
    return columns.length * COLUMN_WIDTH + 2 * EDGE_PADDING - frame.width
  })

  function listVisibleCells(): EmojiCell[] {
    const { frame, rowCount, columns } = getContent()
    const offset = scroller.getOffset() - EDGE_PADDING
    const startIndex = Math.max(0, Math.floor(offset / COLUMN_WIDTH))
    const endIndex = Math.ceil((offset + frame.width) / COLUMN_WIDTH)
    const height = Math.floor(frame.height / rowCount)
    return columns.slice(startIndex, endIndex).flatMap((column, index) => {
      const columnIndex = startIndex + index
      const x = Math.round(frame.x + columnIndex * COLUMN_WIDTH - offset)
      return column.map((emoji, rowIndex) => ({
        id: `emoji-${columnIndex}-${rowIndex}`,
        frame: {
          x,
          y: frame.y + rowIndex * height,
          width: COLUMN_WIDTH,
          height,
        },
        emoji,
      }))
    })
  }

  function renderCell({ id, frame, emoji }: EmojiCell): ViewElement {
    const longPressLabel =
      emoji.skinToneVariants.length > 0
        ? context.labels.emojiPanel.chooseSkinTone
        : undefined
    return {
      id,
      frame,
      text: {
        value: picker.getText(emoji),
        size: EMOJI_FONT_SIZE,
        color: context.getTheme().textPrimary,
      },
      accessibility: { label: emoji.label, role: 'key', longPressLabel },
    }
  }

  function renderEmptyMessage({
    frame,
    emptyMessage,
  }: GridContent): ViewElement {
    return {
      id: 'emoji-empty',
      frame: insetFrame(frame, 12, 0),
      text: {
        value: emptyMessage,
        size: 14,
        color: context.getTheme().textSecondary,
        maxLines: 2,
      },
      accessibility: { label: emptyMessage, role: 'text' },
    }
  }

  return {
    getFirstColumnIndex: () => Math.round(scroller.getOffset() / COLUMN_WIDTH),
    scrollToColumn: (columnIndex) =>
      scroller.scrollTo(columnIndex * COLUMN_WIDTH),
    scrollByPage(direction) {
      const pageWidth =
        Math.floor(getContent().frame.width / COLUMN_WIDTH) * COLUMN_WIDTH
      scroller.scrollTo(scroller.getOffset() + direction * pageWidth)
    },
    render() {
      const content = getContent()
      const elements =
        content.columns.length > 0
          ? listVisibleCells().map(renderCell)
          : [renderEmptyMessage(content)]
      return [{ id: 'emoji-grid', frame: content.frame, elements }]
    },
    activate(elementId, isLongPress) {
      const cell = listVisibleCells().find(({ id }) => id === elementId)
      if (cell === undefined) return
      if (isLongPress) picker.openSkinTones(cell.emoji, cell.frame)
      else picker.insertEmoji(cell.emoji)
    },
    startGesture(point) {
      if (getDistanceToFrame(point, getContent().frame) > 0) return null
      // A touch during a fling only stops it.
      const cell = scroller.isFlinging()
        ? null
        : findNearest(listVisibleCells(), point, EDGE_PADDING)
      return startGridGesture(context, {
        picker,
        scroller,
        cell,
        startPoint: point,
      })
    },
  }
}
