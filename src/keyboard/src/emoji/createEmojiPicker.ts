import * as z from 'zod/mini'
import type { EngineContext } from '../engine/types'
import type { Frame } from '../protocol'
import type { ChoicePopup } from '../touch/createChoicePopup'
import { allowsLearning } from '../typing/fieldRules'
import { memoizeLast } from '../utils/memoizeLast'
import { parseJson } from '../utils/parseJson'
import { loadEmojiCatalog } from './emojiCatalog'
import type { Emoji } from './emojiCatalog'

export const EMOJI_FONT_SIZE = 29

const STORAGE_KEY = 'emoji'
/** Six columns of the panel. */
const MAX_RECENT_COUNT = 24

/** Both fields name an emoji by its text without a skin tone. */
const usageSchema = z.object({
  recents: z.array(z.string()),
  skinToneVariants: z.record(z.string(), z.string()),
})

/** What the emoji panel and the emoji search share: the catalog, recents and skin tones. */
export interface EmojiPicker {
  popup: ChoicePopup
  getCatalog(): Emoji[]
  /** Most recent first. */
  getRecents(): Emoji[]
  /** The emoji in the skin tone that was last chosen for it. */
  getText(emoji: Emoji): string
  insertEmoji(emoji: Emoji): void
  openSkinTones(emoji: Emoji, anchor: Frame): void
}

export function createEmojiPicker(
  context: EngineContext,
  popup: ChoicePopup
): EmojiPicker {
  const { startEvent, preferences, labels } = context
  const loadCachedCatalog = memoizeLast(loadEmojiCatalog)
  const usage = parseJson(usageSchema, startEvent.storage[STORAGE_KEY]) ?? {
    recents: [],
    skinToneVariants: {},
  }

  function getCatalog(): Emoji[] {
    return loadCachedCatalog(
      context.readResource,
      preferences.getLayoutLanguage(),
      startEvent.emojiVersion
    )
  }

  function getText({ text, skinToneVariants }: Emoji): string {
    return (
      skinToneVariants.find(
        (variant) => variant === usage.skinToneVariants[text]
      ) ?? text
    )
  }

  function insertVariant(emoji: Emoji, variant: string): void {
    context.editor.insertText(variant)
    if (!allowsLearning(context.state.field)) return
    usage.recents = [...new Set([emoji.text, ...usage.recents])].slice(
      0,
      MAX_RECENT_COUNT
    )
    if (emoji.skinToneVariants.length > 0)
      usage.skinToneVariants[emoji.text] = variant
    context.emitEffect({
      type: 'persist',
      key: STORAGE_KEY,
      content: JSON.stringify(usage),
    })
  }

  return {
    popup,
    getCatalog,
    getText,
    getRecents() {
      const recentTexts = new Set(usage.recents)
      return getCatalog()
        .filter((emoji) => recentTexts.has(emoji.text))
        .sort(
          (first, second) =>
            usage.recents.indexOf(first.text) -
            usage.recents.indexOf(second.text)
        )
    },
    insertEmoji: (emoji) => insertVariant(emoji, getText(emoji)),
    openSkinTones(emoji, anchor) {
      const variants = emoji.skinToneVariants.map((text, index) => ({
        text,
        label: `${emoji.label}, ${labels.emojiPanel.skinTones[index]}`,
      }))
      popup.open({
        anchor,
        choices: [{ text: emoji.text, label: emoji.label }, ...variants],
        cellWidth: anchor.width,
        fontSize: EMOJI_FONT_SIZE,
        order: 'leftToRight',
        onChoose: (variant) => insertVariant(emoji, variant),
      })
    },
  }
}
