import type { Component, EngineContext } from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import {
  clamp,
  findNearest,
  getCenter,
  getDistanceToFrame,
  insetFrame,
  splitColumns,
} from '../utils/geometry'
import type { Point } from '../utils/geometry'
import { renderPopupSurface } from '../view/elements'

const PADDING = 3
/** How far, in points, the finger may stray from the popup and its key and still choose. */
const REACH = 26

export interface Choice {
  text: string
  label: string
}

export interface PopupRequest {
  /** The frame of the pressed key. */
  anchor: Frame
  choices: Choice[]
  cellWidth: number
  fontSize: number
  /** `nearestFirst` puts the first choice above the finger and the others around it. */
  order: 'nearestFirst' | 'leftToRight'
  onChoose(text: string): void
}

interface Cell extends Choice {
  id: string
  frame: Frame
}

/** The row of accents or skin tones that a long press opens. */
export interface ChoicePopup extends Component {
  open(request: PopupRequest): void
  /** Selects the choice at `point`. Returns false, selecting none, when it is out of reach. */
  selectAt(point: Point): boolean
  /** Chooses the selected choice and closes. */
  commit(): void
  close(): void
}

function layOutPopup(
  request: PopupRequest,
  bounds: Frame
): { frame: Frame; cells: Cell[] } {
  const { anchor, choices } = request
  const center = getCenter(anchor)
  const margin = PADDING + 1
  const cellWidth = Math.min(
    request.cellWidth,
    (bounds.width - 2 * margin) / choices.length
  )
  const width = cellWidth * choices.length
  const height = Math.min(anchor.height, anchor.y - 2 * margin)
  const leadingWidth = (Math.floor((choices.length - 1) / 2) + 0.5) * cellWidth
  const row = {
    x: clamp(center.x - leadingWidth, margin, bounds.width - margin - width),
    y: Math.max(margin, anchor.y - height - 2 * margin),
    width,
    height,
  }
  const frames = splitColumns(
    row,
    choices.map(() => 'fill')
  )
  if (request.order === 'nearestFirst') {
    frames.sort(
      (first, second) =>
        getDistanceToFrame(center, first) - getDistanceToFrame(center, second)
    )
  }
  return {
    frame: insetFrame(row, -PADDING, -PADDING),
    cells: choices.map((choice, index) => ({
      ...choice,
      id: `choice-${choice.text}`,
      frame: frames[index],
    })),
  }
}

export function createChoicePopup(context: EngineContext): ChoicePopup {
  let popup: { request: PopupRequest; frame: Frame; cells: Cell[] } | null =
    null
  let selectedCell: Cell | null = null

  function close(): void {
    popup = null
  }

  function commit(): void {
    if (selectedCell) popup?.request.onChoose(selectedCell.text)
    close()
  }

  function selectAt(point: Point): boolean {
    if (popup === null) return false
    const { frame, cells, request } = popup
    const reachFrame = {
      ...frame,
      height: request.anchor.y + request.anchor.height - frame.y,
    }
    const cell =
      getDistanceToFrame(point, reachFrame) <= REACH
        ? findNearest(cells, point, Infinity)
        : null
    if (cell !== null && cell !== selectedCell) context.playHaptic('selection')
    selectedCell = cell
    return cell !== null
  }

  function renderCell(cell: Cell, size: number): ViewElement {
    const theme = context.getTheme()
    const isSelected = cell === selectedCell
    return {
      id: cell.id,
      frame: cell.frame,
      background: isSelected ? theme.primary : undefined,
      cornerRadius: 7,
      text: {
        value: cell.text,
        size,
        color: isSelected ? theme.onPrimary : theme.textPrimary,
      },
      accessibility: { label: cell.label, role: 'key' },
    }
  }

  return {
    close,
    commit,
    selectAt,
    open(request) {
      popup = { request, ...layOutPopup(request, context.getMetrics().frame) }
      selectedCell = findNearest(
        popup.cells,
        getCenter(request.anchor),
        Infinity
      )
    },
    render() {
      if (popup === null) return []
      const { frame, cells, request } = popup
      const elements = [
        ...renderPopupSurface('popup', frame, context.getTheme()),
        ...cells.map((cell) => renderCell(cell, request.fontSize)),
      ]
      return [{ id: 'popup', frame: context.getMetrics().frame, elements }]
    },
    activate(elementId) {
      selectedCell = popup?.cells.find(({ id }) => id === elementId) ?? null
      commit()
    },
    // Only a popup that a screen reader opened is still open when a touch starts.
    startGesture(point) {
      if (popup === null) return null
      selectAt(point)
      return { move: selectAt, end: commit, cancel: close, render: () => [] }
    },
  }
}
