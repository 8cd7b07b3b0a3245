import type { EngineContext } from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import type { Suggestion } from '../typing/types'
import { insetFrame, splitColumns } from '../utils/geometry'
import { fitFontSize } from '../view/elements'

/** The rank of the suggestion in each slot, from the left. The best one is in the middle. */
const SLOT_RANKS = [1, 0, 2]
const FONT_SIZE = 17
const SEPARATOR_HEIGHT = 20

export function getSuggestionId(rank: number): string {
  return `suggestion-${rank}`
}

function renderSuggestion(
  context: EngineContext,
  { word, kind }: Suggestion,
  rank: number,
  slot: Frame
): ViewElement {
  const theme = context.getTheme()
  const frame = insetFrame(slot, 2, 7)
  const isCorrection = kind === 'correction'
  const value = kind === 'typed' ? `“${word}”` : word
  return {
    id: getSuggestionId(rank),
    frame,
    background: isCorrection ? theme.key : undefined,
    cornerRadius: 10,
    text: {
      value,
      size: fitFontSize(value, frame.width - 4, FONT_SIZE),
      color: kind === 'typed' ? theme.textSecondary : theme.textPrimary,
      weight: isCorrection ? 'semibold' : 'regular',
    },
    accessibility: {
      label: word,
      role: 'button',
      isSelected: isCorrection,
      longPressLabel: context.predictor.isLearnedWord(word)
        ? context.labels.forget
        : undefined,
    },
  }
}

function renderSeparator(
  context: EngineContext,
  slotIndex: number,
  { x, y, height }: Frame
): ViewElement {
  return {
    id: `bar-separator-${slotIndex}`,
    frame: {
      x: Math.round(x),
      y: y + (height - SEPARATOR_HEIGHT) / 2,
      width: 1,
      height: SEPARATOR_HEIGHT,
    },
    background: context.getTheme().separator,
  }
}

export function renderSuggestions(
  context: EngineContext,
  frame: Frame,
  items: Suggestion[]
): ViewElement[] {
  const slots = splitColumns(
    frame,
    SLOT_RANKS.map(() => 'fill')
  )
  // The highlight of a correction already separates it from its neighbors.
  const hasSeparators = items[0]?.kind !== 'correction'
  return SLOT_RANKS.flatMap((rank, slotIndex) => {
    if (rank >= items.length) return []
    const element = renderSuggestion(
      context,
      items[rank],
      rank,
      slots[slotIndex]
    )
    const hasLeftNeighbor =
      slotIndex > 0 && SLOT_RANKS[slotIndex - 1] < items.length
    return hasSeparators && hasLeftNeighbor
      ? [renderSeparator(context, slotIndex, slots[slotIndex]), element]
      : [element]
  })
}
