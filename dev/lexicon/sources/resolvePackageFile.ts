import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

/** The path of a data file that lies beside an npm package's entry point. */
export function resolvePackageFile(
  packageName: string,
  fileName: string
): string {
  return join(
    dirname(createRequire(import.meta.url).resolve(packageName)),
    fileName
  )
}
