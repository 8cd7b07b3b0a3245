import { writeFileSync } from 'node:fs'
import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import { exitWithUsage } from '../exitWithUsage'
import { collectContent } from './collectContent'
import { encodeLexicon } from './encodeLexicon'

const OUTPUT_DIRECTORY = new URL(
  '../../src/keyboard/resources/',
  import.meta.url
)

/** Each word count is what fits the file size. English leaves over half of its file to n-grams. */
const LIMITS = {
  en: { byteCount: 8_000_000, wordCount: 165_000 },
  fr: { byteCount: 3_000_000, wordCount: 155_000 },
  de: { byteCount: 3_000_000, wordCount: 118_000 },
  es: { byteCount: 3_000_000, wordCount: 170_000 },
}

const requestedLanguages = process.argv.slice(2)
const languages = KEYBOARD_LANGUAGES.filter(
  (language) =>
    requestedLanguages.length === 0 || requestedLanguages.includes(language)
)
if (languages.length < requestedLanguages.length) {
  exitWithUsage(`npm run build:lexicons -- [${KEYBOARD_LANGUAGES.join('] [')}]`)
}

for (const language of languages) {
  const content = collectContent(language, LIMITS[language].wordCount)
  const file = encodeLexicon(content, LIMITS[language].byteCount)
  writeFileSync(new URL(`${language}.lexicon`, OUTPUT_DIRECTORY), file)
  console.log(
    `${language}.lexicon: ${content.words.length} words, ${file.length} bytes`
  )
}
