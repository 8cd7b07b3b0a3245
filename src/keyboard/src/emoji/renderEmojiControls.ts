import type { EngineContext } from '../engine/types'
import type { Frame, ViewElement } from '../protocol'
import { insetFrame, splitColumns } from '../utils/geometry'
import { renderIcon, renderIconButton } from '../view/elements'
import type { IconName } from '../view/elements'
import type { EmojiCategory } from './emojiCatalog'

export type Section = EmojiCategory | 'recents'

export const SEARCH_FIELD_ID = 'emoji-search'
export const LETTERS_BUTTON_ID = 'key-letters'
export const BACKSPACE_BUTTON_ID = 'key-backspace'
export const PREVIOUS_PAGE_ID = 'emoji-previous-page'
export const NEXT_PAGE_ID = 'emoji-next-page'

const SECTION_ICONS: Record<Section, IconName> = {
  recents: 'clock',
  smileys: 'face-slightly-smiling',
  people: 'hand',
  nature: 'paw-print',
  food: 'coffee',
  travel: 'car-front',
  activities: 'trophy',
  objects: 'lightbulb',
  symbols: 'heart',
  flags: 'flag',
}
/** Text widths are unknown, so the caret is a character. */
const CARET = '|'
const BUTTON_WIDTH = 46
const SEARCH_FIELD_HEIGHT = 34

export function getTabId(section: Section): string {
  return `emoji-tab-${section}`
}

/** A button that opens the search while `query` is null, and the typed query otherwise. */
export function renderSearchField(
  context: EngineContext,
  cell: Frame,
  query: string | null
): ViewElement[] {
  const theme = context.getTheme()
  const value = query || context.labels.emojiPanel.search
  const frame = insetFrame(cell, 8, (cell.height - SEARCH_FIELD_HEIGHT) / 2)
  const [iconFrame, textFrame] = splitColumns(frame, [36, 'fill', 8])
  const isActive = query !== null
  return [
    {
      id: SEARCH_FIELD_ID,
      frame,
      background: theme.key,
      cornerRadius: SEARCH_FIELD_HEIGHT / 2,
      accessibility: { label: value, role: isActive ? 'text' : 'button' },
    },
    renderIcon('emoji-search-icon', iconFrame, {
      name: 'search',
      color: isActive ? theme.primary : theme.textSecondary,
      size: 17,
    }),
    {
      id: 'emoji-search-text',
      frame: textFrame,
      text: {
        value: query ? `${query}${CARET}` : value,
        size: 15,
        color: query ? theme.textPrimary : theme.textSecondary,
        align: 'left',
      },
    },
  ]
}

/** A screen reader cannot drag the grid, so it gets buttons that turn the page. */
function renderPageButtons(
  { labels, getTheme }: EngineContext,
  frame: Frame
): ViewElement[] {
  const [previousFrame, nextFrame] = splitColumns(frame, ['fill', 'fill'])
  const icon = { color: getTheme().textPrimary, size: 22 }
  return [
    ...renderIconButton(PREVIOUS_PAGE_ID, previousFrame, {
      ...icon,
      name: 'chevron-left',
      label: labels.emojiPanel.previousPage,
    }),
    ...renderIconButton(NEXT_PAGE_ID, nextFrame, {
      ...icon,
      name: 'chevron-right',
      label: labels.emojiPanel.nextPage,
    }),
  ]
}

export function renderHeader(
  context: EngineContext,
  frame: Frame,
  section: Section | undefined
): ViewElement[] {
  const [searchCell, sideCell] = splitColumns(frame, [
    'fill',
    2 * BUTTON_WIDTH,
    6,
  ])
  const searchField = renderSearchField(context, searchCell, null)
  if (section === undefined) return searchField
  if (context.state.environment.isScreenReaderEnabled) {
    return [...searchField, ...renderPageButtons(context, sideCell)]
  }
  const value = context.labels.emojiPanel.categories[section]
  const color = context.getTheme().textSecondary
  return [
    ...searchField,
    {
      id: 'emoji-section',
      frame: sideCell,
      text: { value, size: 14, color, weight: 'semibold' },
    },
  ]
}

function renderTab(
  context: EngineContext,
  frame: Frame,
  section: Section,
  isSelected: boolean
): ViewElement[] {
  const theme = context.getTheme()
  const diameter = Math.min(32, frame.width + 2)
  const button = renderIconButton(getTabId(section), frame, {
    name: SECTION_ICONS[section],
    label: context.labels.emojiPanel.categories[section],
    color: isSelected ? theme.onPrimary : theme.textSecondary,
    size: Math.round(diameter * 0.58),
    isSelected,
  })
  if (!isSelected) return button
  const highlightFrame = insetFrame(
    frame,
    (frame.width - diameter) / 2,
    (frame.height - diameter) / 2
  )
  return [
    {
      id: 'emoji-tab-highlight',
      frame: highlightFrame,
      background: theme.primary,
      cornerRadius: diameter / 2,
    },
    ...button,
  ]
}

export function renderFooter(
  context: EngineContext,
  frame: Frame,
  sections: Section[],
  currentSection: Section | undefined
): ViewElement[] {
  const { labels } = context
  const color = context.getTheme().textPrimary
  const [lettersFrame, tabsFrame, backspaceFrame] = splitColumns(frame, [
    BUTTON_WIDTH,
    'fill',
    BUTTON_WIDTH,
  ])
  const tabFrames = splitColumns(
    tabsFrame,
    sections.map(() => 'fill')
  )
  return [
    {
      id: LETTERS_BUTTON_ID,
      frame: lettersFrame,
      cornerRadius: 10,
      text: { value: 'ABC', size: 14, color, weight: 'medium' },
      accessibility: { label: labels.pages.letters, role: 'button' },
    },
    ...sections.flatMap((section, index) =>
      renderTab(context, tabFrames[index], section, section === currentSection)
    ),
    ...renderIconButton(BACKSPACE_BUTTON_ID, backspaceFrame, {
      name: 'delete',
      label: labels.backspace,
      color,
      size: 22,
    }),
  ]
}
