import { createRequire } from 'node:module'
import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import type {
  EmojiCategory,
  EmojiRow,
} from '@orbquill/keyboard/emoji/emojiCatalog'
import { splitSearchTerms } from '@orbquill/keyboard/emoji/searchEmoji'

interface EmojibaseEntry {
  emoji: string
  label: string
  version: number
  group?: number
  order?: number
  tags?: string[]
  /** An array when the people in one emoji have different skin tones. */
  tone?: number | number[]
  skins?: EmojibaseEntry[]
}

/** Emojibase group 2 holds modifiers, which are not typed on their own. */
const CATEGORIES_BY_GROUP = new Map<number | undefined, EmojiCategory>([
  [0, 'smileys'],
  [1, 'people'],
  [3, 'nature'],
  [4, 'food'],
  [5, 'travel'],
  [6, 'activities'],
  [7, 'objects'],
  [8, 'symbols'],
  [9, 'flags'],
])

const require = createRequire(import.meta.url)

function buildRow(entry: EmojibaseEntry, category: EmojiCategory): EmojiRow {
  const skins = (entry.skins ?? []).filter(({ tone }) => !Array.isArray(tone))
  const labelTerms = splitSearchTerms(entry.label)
  const tagTerms = splitSearchTerms((entry.tags ?? []).join(' ')).filter(
    (term) => !labelTerms.includes(term)
  )
  return [
    entry.emoji,
    category,
    entry.version,
    entry.label,
    ` ${[...labelTerms, '|', ...new Set(tagTerms)].join(' ')} `,
    Math.max(0, ...skins.map((skin) => skin.version)),
    skins.map((skin) => skin.emoji),
  ]
}

function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`
  )
}

/** Returns ASCII-only JSON with one `EmojiRow` per line, in Unicode's display order. */
export function buildEmojiCatalog(language: KeyboardLanguage): string {
  const entries: EmojibaseEntry[] = require(
    `emojibase-data/${language}/data.json`
  )
  const lines = entries
    .toSorted((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .flatMap((entry) => {
      const category = CATEGORIES_BY_GROUP.get(entry.group)
      return category ? [JSON.stringify(buildRow(entry, category))] : []
    })
  return escapeNonAscii(`[\n${lines.join(',\n')}\n]\n`)
}
