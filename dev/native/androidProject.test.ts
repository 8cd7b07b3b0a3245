import { XMLValidator } from 'fast-xml-parser'
import { describe, expect, it } from 'vitest'
import {
  APP_SOURCE_DIRECTORY,
  CORE_SOURCE_DIRECTORY,
  listAndroidPaths,
  listKotlinDeclarations,
  listResourceNames,
  MANIFEST_PATH,
  readAndroidFile,
  RESOURCE_DIRECTORY,
  searchAndroidFiles,
} from './androidProject'

const APP_PATHS = listAndroidPaths(APP_SOURCE_DIRECTORY, /\.kt$/)
const CORE_PATHS = listAndroidPaths(CORE_SOURCE_DIRECTORY, /\.kt$/)
const XML_PATHS = [
  MANIFEST_PATH,
  ...listAndroidPaths(RESOURCE_DIRECTORY, /\.xml$/),
]

function expectSubset(names: string[], definedNames: string[]) {
  expect(names).not.toEqual([])
  expect(names.filter((name) => !definedNames.includes(name))).toEqual([])
}

describe('the manifest', () => {
  const classNames = searchAndroidFiles(
    [MANIFEST_PATH],
    /android:name="(\.[\w.]+)"/g
  )

  it('names only classes that exist', () => {
    expectSubset(
      classNames.map((name) => `app.orbquill${name}`),
      listKotlinDeclarations(APP_PATHS)
    )
  })

  it('declares every activity, service and widget', () => {
    expectSubset(
      searchAndroidFiles(
        APP_PATHS,
        /^class (\w+) :\s+\w*(?:Activity|Service|Widget)\(/gm
      ),
      classNames.map((name) => name.slice(name.lastIndexOf('.') + 1))
    )
  })

  it('declares every permission that JavaScript requests', () => {
    expectSubset(
      searchAndroidFiles(
        ['../src/services/native/nativePermissions.ts'],
        /ANDROID\.(\w+)/g
      ),
      searchAndroidFiles([MANIFEST_PATH], /"android\.permission\.(\w+)" \/>/g)
    )
  })
})

describe('the resources', () => {
  it('are well-formed XML', () => {
    const invalidPaths = XML_PATHS.filter(
      (path) => XMLValidator.validate(readAndroidFile(path)) !== true
    )

    expect(invalidPaths).toEqual([])
  })

  it('include every resource that XML refers to', () => {
    expectSubset(
      searchAndroidFiles(XML_PATHS, /[">]@(\w+\/\w+)/g),
      listResourceNames()
    )
  })

  it('include every resource that Kotlin refers to', () => {
    const references = searchAndroidFiles(APP_PATHS, /(?<![\w.])R\.(\w+\.\w+)/g)

    expectSubset(
      references.map((name) => name.replace('.', '/')),
      listResourceNames()
    )
  })

  it('have a French version of every translatable string', () => {
    const listStringNames = (directory: string) =>
      searchAndroidFiles(
        [`${RESOURCE_DIRECTORY}/${directory}/strings.xml`],
        / name="(\w+)">/g
      )

    expect(listStringNames('values-fr')).toEqual(listStringNames('values'))
  })
})

describe('the Kotlin sources', () => {
  it('import only project declarations that exist and are public', () => {
    const imports = searchAndroidFiles(
      APP_PATHS,
      /^import (app\.orbquill\.(?!R$|specs\.).+)/gm
    )

    expectSubset(imports, listKotlinDeclarations([...APP_PATHS, ...CORE_PATHS]))
  })
})
