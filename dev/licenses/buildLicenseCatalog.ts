import { fileURLToPath } from 'node:url'
import type {
  LicenseCatalog,
  LicenseEntry,
} from '@/features/settings/licenseCatalog'
import { listDataNotices, listNativeNotices } from './credits'
import { listPackageNotices } from './listPackageNotices'
import type { Notice } from './notice'

const APP_URL = new URL('../../src/mobile/', import.meta.url)
export const CATALOG_URL = new URL(
  'src/features/settings/licenses.json',
  APP_URL
)

/** Joins the lines of each paragraph, because text wrapped at 80 columns is ragged on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n|\n(?=\s*[-*] )/)
    .map((paragraph) =>
      paragraph.replace(/\s+/g, ' ').replace(/^#+ /, '').trim()
    )
    .filter((paragraph) => paragraph !== '')
}

export function buildLicenseCatalog(): LicenseCatalog {
  const indexByParagraph = new Map<string, number>()

  function addParagraph(paragraph: string): number {
    const index = indexByParagraph.get(paragraph) ?? indexByParagraph.size
    indexByParagraph.set(paragraph, index)
    return index
  }

  function createEntry({ name, summary, text }: Notice): LicenseEntry {
    return {
      name,
      summary,
      paragraphIndexes: splitParagraphs(text).map(addParagraph),
    }
  }

  const entriesByGroup = {
    data: listDataNotices().map(createEntry),
    native: listNativeNotices().map(createEntry),
    packages: listPackageNotices(fileURLToPath(APP_URL)).map(createEntry),
  }
  return { entriesByGroup, paragraphs: [...indexByParagraph.keys()] }
}
