import { basename, dirname } from 'node:path'
import { createSourceReader } from './createSourceReader'

export const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml'
export const RESOURCE_DIRECTORY = 'app/src/main/res'
export const APP_SOURCE_DIRECTORY = 'app/src/main/java/app/orbquill'
export const CORE_SOURCE_DIRECTORY = 'core/src/main/kotlin/app/orbquill/core'

export const {
  readFile: readAndroidFile,
  listPaths: listAndroidPaths,
  searchFiles: searchAndroidFiles,
} = createSourceReader('src/mobile/android')

/** Returns the defined resources in the form `drawable/ic_lock`. */
export function listResourceNames(): string[] {
  return listAndroidPaths(RESOURCE_DIRECTORY, /\.\w+$/).flatMap((path) => {
    const [type] = basename(dirname(path)).split('-')
    if (type === 'values') return listValueNames(path)
    const viewIds =
      type === 'layout' ? searchAndroidFiles([path], /"@\+(id\/\w+)"/g) : []
    return [`${type}/${basename(path).split('.')[0]}`, ...viewIds]
  })
}

function listValueNames(path: string): string[] {
  const matches = readAndroidFile(path).matchAll(/<(\w+) name="(\w+)"/g)
  return Array.from(matches, ([, type, name]) => `${type}/${name}`)
}

/** Returns the qualified names of the public top-level declarations. */
export function listKotlinDeclarations(paths: string[]): string[] {
  const declarationPattern =
    /^(?!private|internal)(?:\w+ )*?(?:class|interface|fun|val) (?:<.+?> )?(?:\w+\.)?(\w+)/gm
  return paths.flatMap((path) => {
    const [packageName] = searchAndroidFiles([path], /^package (.+)/gm)
    return searchAndroidFiles([path], declarationPattern).map(
      (name) => `${packageName}.${name}`
    )
  })
}
