import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

/** Every path is relative to the reader's root directory. */
interface SourceReader {
  readFile(path: string): string
  /** Recursive. */
  listPaths(directory: string, pattern: RegExp): string[]
  /** Returns the first capture group of every match of a global `pattern`. */
  searchFiles(paths: string[], pattern: RegExp): string[]
}

/** `rootPath` is relative to the repository. */
export function createSourceReader(rootPath: string): SourceReader {
  const rootDirectory = fileURLToPath(
    new URL(`../../${rootPath}`, import.meta.url)
  )

  function readFile(path: string): string {
    return readFileSync(join(rootDirectory, path), 'utf8')
  }

  return {
    readFile,
    listPaths: (directory, pattern) =>
      readdirSync(join(rootDirectory, directory), {
        recursive: true,
        encoding: 'utf8',
      })
        .map((path) => join(directory, path))
        .filter((path) => pattern.test(path)),
    searchFiles: (paths, pattern) =>
      paths.flatMap((path) =>
        Array.from(readFile(path).matchAll(pattern), (match) => match[1])
      ),
  }
}
