import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import type { ResourceReader } from '../prediction/types'

export type EmojiCategory =
  | 'smileys'
  | 'people'
  | 'nature'
  | 'food'
  | 'travel'
  | 'activities'
  | 'objects'
  | 'symbols'
  | 'flags'

/** One row of a `<language>.emoji` resource. Versions are Unicode Emoji versions. */
export type EmojiRow = [
  text: string,
  category: EmojiCategory,
  version: number,
  label: string,
  searchText: string,
  skinToneVersion: number,
  skinToneVariants: string[],
]

export interface Emoji {
  text: string
  category: EmojiCategory
  label: string
  /** The label's search terms, `|`, then the keywords, each with a space on both sides. */
  searchText: string
  /** Empty, or the five skin tones from light to dark. */
  skinToneVariants: string[]
}

/** Below every script engine's limit on the number of arguments. */
const DECODE_CHUNK_LENGTH = 8192

/** The resources are ASCII because the script engines have no `TextDecoder`. */
function decodeAscii(bytes: Uint8Array): string {
  const chunks: string[] = []
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_LENGTH)
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk))
  }
  return chunks.join('')
}

/** The emoji that the system font draws. Empty when the resource is absent or corrupt. */
export function loadEmojiCatalog(
  readResource: ResourceReader,
  language: KeyboardLanguage,
  maxVersion: number
): Emoji[] {
  const bytes = readResource(`${language}.emoji`)
  if (bytes === null) return []
  try {
    const rows: EmojiRow[] = JSON.parse(decodeAscii(bytes))
    return rows
      .filter(([, , version]) => version <= maxVersion)
      .map(
        ([text, category, , label, searchText, skinToneVersion, variants]) => ({
          text,
          category,
          label,
          searchText,
          skinToneVariants: skinToneVersion <= maxVersion ? variants : [],
        })
      )
  } catch {
    return []
  }
}
