import javaSpecGenerator from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec.js'
import { describe, expect, it } from 'vitest'
import { APP_SOURCE_DIRECTORY, readAndroidFile } from './androidProject'
import { readModuleSpecs } from './readModuleSpecs'

/** Returns signatures in Kotlin's types, such as `truncateFile(String, Double, Promise)`. */
function listAbstractSignatures(javaSource: string) {
  const matches = javaSource.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)
  return Array.from(matches, ([, name, parameters]) => {
    const types = parameters
      .replace(/@Nullable (\w+)/g, '$1?')
      .replace(/ \w+(?=,|$)/g, '')
      .replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
    return `${name}(${types})`
  })
}

function listOverrideSignatures(kotlinSource: string) {
  const matches = kotlinSource.matchAll(/override fun (\w+)\(([^)]*)\)/g)
  return Array.from(matches, ([, name, parameters]) => {
    const types = parameters.match(/(?<=: )[\w?]+/g) ?? []
    return `${name}(${types.join(', ')})`
  })
}

describe.each(readModuleSpecs())('$moduleName on Android', (spec) => {
  const { moduleName } = spec
  const source = readAndroidFile(
    `${APP_SOURCE_DIRECTORY}/modules/${moduleName}Module.kt`
  )

  it('overrides every generated method with its parameter types', () => {
    const [javaSource] = javaSpecGenerator
      .generate('OrbquillSpecs', spec.schema)
      .values()
    const expected = listAbstractSignatures(javaSource)

    expect(expected).toHaveLength(spec.methodNames.length)
    expect(listOverrideSignatures(source)).toEqual(
      expect.arrayContaining(expected)
    )
  })

  it('emits exactly the events of the spec', () => {
    const eventNames = Array.from(
      source.matchAll(/emitOn(\w+)\(/g),
      ([, name]) => `on${name}`
    )

    expect(eventNames).toEqual(spec.eventNames)
  })

  it('is registered in the package', () => {
    expect(
      readAndroidFile(`${APP_SOURCE_DIRECTORY}/modules/OrbquillPackage.kt`)
    ).toContain(`Native${moduleName}Spec.NAME to ::${moduleName}Module`)
  })
})

it('adds the package to the React host', () => {
  expect(
    readAndroidFile(`${APP_SOURCE_DIRECTORY}/MainApplication.kt`)
  ).toContain('add(OrbquillPackage())')
})
