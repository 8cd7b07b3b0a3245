import type { Frame } from '../protocol'
import {
  clamp,
  getCenter,
  getDistanceToFrame,
  insetFrame,
  splitColumns,
} from '../utils/geometry'

const PADDING = 3

interface Choice {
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

export interface Cell extends Choice {
  id: string
  frame: Frame
}

export function computePopupLayout(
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
