/** Regenerates the keyboard's committed icon paths and emoji catalogs. */
import { writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import { format, resolveConfig } from 'prettier'
import { buildEmojiCatalog } from './buildEmojiCatalog'
import { buildIconModule } from './buildIconModule'

const KEYBOARD_DIRECTORY = new URL('../../src/keyboard/', import.meta.url)

const iconModulePath = fileURLToPath(
  new URL('src/view/iconPaths.ts', KEYBOARD_DIRECTORY)
)
writeFileSync(
  iconModulePath,
  await format(buildIconModule(), {
    ...(await resolveConfig(iconModulePath)),
    filepath: iconModulePath,
  })
)

for (const language of KEYBOARD_LANGUAGES) {
  writeFileSync(
    new URL(`resources/${language}.emoji`, KEYBOARD_DIRECTORY),
    buildEmojiCatalog(language)
  )
}
