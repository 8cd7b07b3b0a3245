import type { Frame } from '../protocol'
import { insetFrame, splitColumns, splitRows } from '../utils/geometry'
import type { Metrics } from './computeMetrics'
import { isKeypadField } from './defineKeypadRows'
import { defineRows } from './defineRows'
import { isLetterKey } from './hitTesting'
import { ROW_WIDTH } from './keyDefinitions'
import type { KeyAction, Layout, LayoutOptions, Page } from './types'

/** The extra gap between the letters and shift or backspace, in tenths of a row's width. */
const LETTER_SPACING = 0.2

function separateFromLetters(
  cell: Frame,
  { type }: KeyAction,
  spacing: number
): Frame {
  if (type !== 'shift' && type !== 'backspace') return cell
  return {
    ...cell,
    x: type === 'shift' ? cell.x : cell.x + spacing,
    width: cell.width - spacing,
  }
}

export function buildLayout(
  page: Page,
  options: LayoutOptions,
  metrics: Metrics
): Layout {
  const { keysFrame, gapX, gapY } = metrics
  const spacing =
    page === 'letters' && !isKeypadField(options.fieldType)
      ? (LETTER_SPACING * keysFrame.width) / ROW_WIDTH
      : 0
  const definitions = defineRows(page, options)
  const rowFrames = splitRows(
    keysFrame,
    definitions.map(() => 'fill')
  )
  const rows = definitions.map((row, rowIndex) => {
    const cells = splitColumns(
      rowFrames[rowIndex],
      row.map(({ width }) =>
        width === 'fill' ? width : (width * keysFrame.width) / ROW_WIDTH
      )
    )
    return row.map(({ id, action }, index) => ({
      id,
      action,
      cell: cells[index],
      frame: insetFrame(
        separateFromLetters(cells[index], action, spacing),
        gapX / 2,
        gapY / 2
      ),
    }))
  })
  const keys = rows.flat()
  const { x, y, width, height } = (keys.find(isLetterKey) ?? keys[0]).cell
  return { rows, keys, origin: { x, y }, pitch: { x: width, y: height } }
}
