import type { EngineContext } from '../engine/types'
import { WIDE_WIDTH } from '../layout/computeMetrics'
import type { Frame, ViewElement, ViewLayer } from '../protocol'
import { insetFrame, splitColumns, splitRows } from '../utils/geometry'
import { renderIcon, renderPillButton } from '../view/elements'
import { renderConfirmation } from '../view/renderConfirmation'
import type { Theme } from '../view/themes'
import { listLanguageControls, listOptionTiles } from './listOptionControls'
import type { OptionTile } from './listOptionControls'

export const DONE_BUTTON_ID = 'options-done'
export const RESET_BUTTON_ID = 'options-reset'

export type ResetStep = 'idle' | 'confirming' | 'done'

const ROW_HEIGHT = 44
const MAX_PANEL_WIDTH = 720
const CELL_INSET = 3

function getControlColors(
  isSelected: boolean,
  theme: Theme
): { color: string; background: string } {
  return isSelected
    ? { color: theme.onPrimary, background: theme.primary }
    : { color: theme.textPrimary, background: theme.key }
}

function renderHeader(
  { labels, getTheme }: EngineContext,
  frame: Frame
): ViewElement[] {
  const theme = getTheme()
  const [titleCell, doneCell] = splitColumns(frame, ['fill', 80])
  return [
    {
      id: 'options-title',
      frame: insetFrame(titleCell, 6, 0),
      text: {
        value: labels.options.title,
        size: 17,
        color: theme.textPrimary,
        weight: 'semibold',
        align: 'left',
      },
      accessibility: { label: labels.options.title, role: 'text' },
    },
    renderPillButton(DONE_BUTTON_ID, insetFrame(doneCell, CELL_INSET, 6), {
      label: labels.done,
      color: theme.textPrimary,
      background: theme.functionKey,
    }),
  ]
}

function renderLanguages(context: EngineContext, frame: Frame): ViewElement[] {
  const controls = listLanguageControls(context)
  const cells = splitColumns(
    frame,
    controls.map(() => 'fill')
  )
  return controls.map(({ id, label, isSelected }, index) =>
    renderPillButton(id, insetFrame(cells[index], CELL_INSET, 5), {
      label,
      isSelected,
      ...getControlColors(isSelected, context.getTheme()),
    })
  )
}

function renderTile(
  { id, label, icon, isSelected }: OptionTile,
  cell: Frame,
  theme: Theme
): ViewElement[] {
  const frame = insetFrame(cell, CELL_INSET, CELL_INSET)
  const [iconFrame, labelFrame] = splitRows(frame, [24, 18])
  const { color, background } = getControlColors(isSelected, theme)
  return [
    {
      id,
      frame,
      background,
      cornerRadius: 12,
      accessibility: { label, role: 'button', isSelected },
    },
    renderIcon(`${id}-icon`, iconFrame, { name: icon, color, size: 19 }),
    {
      id: `${id}-label`,
      frame: labelFrame,
      text: { value: label, size: 12, color, weight: 'medium' },
    },
  ]
}

function renderTiles(context: EngineContext, frame: Frame): ViewElement[] {
  const tiles = listOptionTiles(context)
  const isSingleRow = frame.width >= WIDE_WIDTH && frame.height < 2 * ROW_HEIGHT
  const rows = isSingleRow ? [tiles] : [tiles.slice(0, 3), tiles.slice(3)]
  const rowFrames = splitRows(
    frame,
    rows.map(() => 'fill')
  )
  return rows.flatMap((row, rowIndex) => {
    const cells = splitColumns(
      rowFrames[rowIndex],
      row.map(() => 'fill')
    )
    return row.flatMap((tile, index) =>
      renderTile(tile, cells[index], context.getTheme())
    )
  })
}

function renderResetRow(
  context: EngineContext,
  frame: Frame,
  resetStep: ResetStep
): ViewElement[] {
  const labels = context.labels.options
  if (resetStep === 'confirming')
    return renderConfirmation(context, frame, labels.resetQuestion)
  const theme = context.getTheme()
  const isDone = resetStep === 'done'
  const label = isDone ? labels.resetDone : labels.resetLearnedWords
  return [
    {
      id: RESET_BUTTON_ID,
      frame: insetFrame(frame, CELL_INSET, CELL_INSET),
      cornerRadius: 12,
      text: {
        value: label,
        size: 14,
        color: isDone ? theme.textSecondary : theme.danger,
        weight: 'semibold',
      },
      accessibility: { label, role: isDone ? 'text' : 'button' },
    },
  ]
}

export function renderOptionsPanel(
  context: EngineContext,
  resetStep: ResetStep
): ViewLayer {
  const { frame } = context.getMetrics()
  const contentFrame = insetFrame(
    frame,
    Math.max(7, (frame.width - MAX_PANEL_WIDTH) / 2),
    2
  )
  const [headerRow, languageRow, tileRows, resetRow] = splitRows(contentFrame, [
    ROW_HEIGHT,
    ROW_HEIGHT,
    'fill',
    ROW_HEIGHT,
  ])
  const elements = [
    ...renderHeader(context, headerRow),
    ...renderLanguages(context, languageRow),
    ...renderTiles(context, tileRows),
    ...renderResetRow(context, resetRow, resetStep),
  ]
  return { id: 'options', frame, elements }
}
