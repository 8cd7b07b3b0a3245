import codegen from '@react-native/codegen/lib/generators/RNCodegen.js'
import { describe, expect, it } from 'vitest'
import { codegenConfig } from '../../src/mobile/package.json'
import { readIosFile } from './iosProject'
import { readModuleSpecs } from './readModuleSpecs'

/** Objective-C instance method signatures, without whitespace. */
function listSignatures(source: string) {
  return (source.match(/^- \([^;{]+/gm) ?? []).map((signature) =>
    signature.replace(/\s/g, '')
  )
}

/** The selectors of the messages that a module sends to its Swift service. */
function listSentSelectors(source: string) {
  const messages = source.matchAll(/\[\S*[sS]ervice (?!new\])([^\]\n]+)/g)
  return Array.from(
    messages,
    ([, message]) => message.match(/\w+:/g)?.join('') ?? message
  )
}

/** The selectors that the Swift compiler derives for `@objc` methods. */
function listSwiftSelectors(source: string) {
  const methods = source.matchAll(/@objc public [\w ]*func (\w+)\(([^{]+)/g)
  return Array.from(methods, ([, name, signature]) => {
    if (signature.startsWith(') throws')) return `${name}AndReturnError:`
    if (signature.startsWith(')')) return name
    const labels = signature.match(/(?<=,\s+)\w+:/g) ?? []
    return `${name}:${labels.join('')}`
  })
}

describe.each(readModuleSpecs())('$moduleName on iOS', (spec) => {
  const className = `${spec.moduleName}Module`
  const source = readIosFile(`Orbquill/Modules/${className}.mm`)

  it('is registered with codegen', () => {
    expect(codegenConfig.ios.modulesProvider).toHaveProperty(
      spec.moduleName,
      className
    )
  })

  it('defines the registered class under its module name', () => {
    expect(source).toContain(`@implementation ${className}`)
    expect(source).toContain(`ORBQUILL_MODULE(${spec.moduleName})`)
  })

  it('implements every method with the generated signature', () => {
    const header = codegen.allGenerators
      .generateModuleObjCpp('Specs', spec.schema, undefined, true)
      .get('Specs.h')
    const expected = listSignatures(
      header?.match(/@protocol[^]+?@end/)?.[0] ?? ''
    )

    expect(expected).toHaveLength(spec.methodNames.length)
    expect(listSignatures(source)).toEqual(expect.arrayContaining(expected))
  })

  it('emits every event', () => {
    const eventNames = Array.from(
      source.matchAll(/ emitOn(\w+):/g),
      ([, name]) => `on${name}`
    )

    expect(eventNames).toEqual(spec.eventNames)
  })

  it('calls exactly the methods of its Swift service', () => {
    const serviceName = `${spec.moduleName.replace('Orbquill', '')}Service`
    const service = readIosFile(`Orbquill/Modules/${serviceName}.swift`)

    expect(listSentSelectors(source).sort()).toEqual(
      listSwiftSelectors(service).sort()
    )
  })
})
