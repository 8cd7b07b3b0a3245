import { readdirSync, readFileSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const ANDROID_DIRECTORY = fileURLToPath(
  new URL('../../src/mobile/android', import.meta.url)
)

export const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml'
export const RESOURCE_DIRECTORY = 'app/src/main/res'
export const APP_SOURCE_DIRECTORY = 'app/src/main/java/app/orbquill'
export const CORE_SOURCE_DIRECTORY = 'core/src/main/kotlin/app/orbquill/core'

/** Every path in this module is relative to the Android project. */
export function readAndroidFile(path: string): string {
  return readFileSync(join(ANDROID_DIRECTORY, path), 'utf8')
}

export function listAndroidPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(join(ANDROID_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path))
}

/** Returns the first capture group of every match of a global `pattern`. */
export function searchAndroidFiles(paths: string[], pattern: RegExp): string[] {
  return paths.flatMap((path) =>
    Array.from(readAndroidFile(path).matchAll(pattern), (match) => match[1])
  )
}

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
