import { writeFileSync } from 'node:fs'
import { buildLicenseCatalog, CATALOG_URL } from './buildLicenseCatalog'

writeFileSync(CATALOG_URL, `${JSON.stringify(buildLicenseCatalog())}\n`)
