import type { Component, EngineContext } from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import { findNearest, getCenter, getDistanceToFrame } from '../utils/geometry'
import type { Point } from '../utils/geometry'
import { renderPopupSurface } from '../view/elements'
import { computePopupLayout } from './computePopupLayout'
import type { Cell, PopupRequest } from './computePopupLayout'

/** A touch within this many points of the popup or its key selects a choice. */
const HIT_SLOP = 26

/** The row of accents or skin tones that a long press opens. */
export interface ChoicePopup extends Component {
  open(request: PopupRequest): void
  /** Selects the choice at `point`. Beyond `HIT_SLOP`, selects none and returns false. */
  selectAt(point: Point): boolean
  /** Passes the selected choice to `onChoose`, and closes. */
  commit(): void
  close(): void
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
    const hitFrame = {
      ...frame,
      height: request.anchor.y + request.anchor.height - frame.y,
    }
    const cell =
      getDistanceToFrame(point, hitFrame) <= HIT_SLOP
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
      popup = {
        request,
        ...computePopupLayout(request, context.getMetrics().frame),
      }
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
