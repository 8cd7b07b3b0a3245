export interface LicenseEntry {
  name: string
  /** The license's name, after the author for a model or data set. */
  summary: string
  /** The notice, as indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[]
}

export const LICENSE_GROUPS = ['data', 'native', 'packages'] as const
export type LicenseGroup = (typeof LICENSE_GROUPS)[number]

/** The content of licenses.json, which `npm run build:licenses` writes. */
export interface LicenseCatalog {
  entriesByGroup: Record<LicenseGroup, LicenseEntry[]>
  /** Most notices differ only in their copyright line, so each paragraph is stored once. */
  paragraphs: string[]
}
