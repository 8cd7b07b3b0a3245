import { insetFrame, splitColumns, splitRows } from '../utils/geometry'
import type { Metrics } from './computeMetrics'
import { defineRows, ROW_WIDTH } from './defineRows'
import { isLetterKey } from './hitTesting'
import type { Layout, LayoutOptions, Page } from './types'

export function buildLayout(
  page: Page,
  options: LayoutOptions,
  metrics: Metrics
): Layout {
  const { keysFrame, gapX, gapY } = metrics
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
      frame: insetFrame(cells[index], gapX / 2, gapY / 2),
    }))
  })
  const keys = rows.flat()
  const { x, y, width, height } = (keys.find(isLetterKey) ?? keys[0]).cell
  return { rows, keys, origin: { x, y }, pitch: { x: width, y: height } }
}
