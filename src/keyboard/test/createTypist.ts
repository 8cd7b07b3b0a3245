import { splitGraphemes } from 'unicode-segmenter/grapheme'
import type { FakeHost } from './createFakeHost'
import type { TouchDriver } from './createTouchDriver'

const FUNCTION_KEY_IDS = new Map([
  [' ', 'key-space'],
  ['\b', 'key-backspace'],
  ['\n', 'key-return'],
])
const PAGE_COUNT = 3

/**
 * Returns a function that types text at key centers, changing page and long-pressing as
 * a person would. `\b` is backspace. Shift is pressed only for a capital when shift is
 * off, so automatic capitals apply.
 */
export function createTypist(
  host: FakeHost,
  driver: TouchDriver
): (text: string) => void {
  function pressShift(): void {
    if (host.findElement('key-shift')?.accessibility?.isSelected === false)
      driver.tapTarget('key-shift')
  }

  /** Cycles through letters, symbols and more symbols. */
  function turnPage(): void {
    const nextPageKeyId = host.findElement('key-shift')
      ? 'key-symbols'
      : ['key-more-symbols', 'key-letters'].find(host.findElement)
    if (nextPageKeyId) driver.tapTarget(nextPageKeyId)
  }

  function searchPages(tryPage: () => boolean): boolean {
    for (let pageIndex = 0; pageIndex < PAGE_COUNT; pageIndex++) {
      if (tryPage()) return true
      turnPage()
    }
    return false
  }

  function tapKey(keyId: string): boolean {
    if (!host.findElement(keyId)) return false
    driver.tapTarget(keyId)
    return true
  }

  function chooseAlternative(keyId: string, character: string): boolean {
    driver.startLongPress(keyId)
    const choice = host.findElement(`choice-${character}`)
    driver.sendTouch(choice ? 'up' : 'cancel', choice?.id ?? keyId)
    return choice !== undefined
  }

  function searchAlternatives(character: string): boolean {
    return host
      .getElements()
      .filter(
        ({ text, accessibility }) =>
          text && accessibility?.role === 'key' && accessibility.longPressLabel
      )
      .some(({ id }) => chooseAlternative(id, character))
  }

  /** Scrolls through the emoji panel. The drags end at rest, so they do not fling. */
  function searchEmojiPanel(emoji: string): boolean {
    if (!tapKey('key-emoji')) return false
    const getGrid = () =>
      host.getView().layers.find(({ id }) => id === 'emoji-grid')
    let previousGrid
    for (
      let grid = getGrid();
      grid && grid !== previousGrid;
      grid = getGrid()
    ) {
      const { y, width } = grid.frame
      const cell = grid.elements.find(
        ({ text, frame }) =>
          text?.value === emoji && frame.x + frame.width <= width
      )
      if (cell) return tapKey(cell.id) && tapKey('key-letters')
      driver.dragThrough([
        { x: width * 0.75, y },
        { x: 0, y },
      ])
      previousGrid = grid
    }
    return false
  }

  function typeCharacter(character: string): void {
    const lowerCaseCharacter = character.toLowerCase()
    if (lowerCaseCharacter !== character.toUpperCase()) tapKey('key-letters')
    if (lowerCaseCharacter !== character) pressShift()
    const keyId = FUNCTION_KEY_IDS.get(character) ?? `key-${lowerCaseCharacter}`
    if (
      !searchPages(() => tapKey(keyId)) &&
      !searchPages(() => searchAlternatives(character)) &&
      !searchEmojiPanel(character)
    ) {
      const codePoint = character
        .codePointAt(0)
        ?.toString(16)
        .toUpperCase()
        .padStart(4, '0')
      throw new Error(`no key of this field's layouts types U+${codePoint}`)
    }
  }

  return (text) =>
    [...splitGraphemes(text.normalize().replaceAll('\r\n', '\n'))].forEach(
      typeCharacter
    )
}
