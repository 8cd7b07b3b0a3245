import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { SchemaType } from '@react-native/codegen/lib/CodegenSchema.js'
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser.js'

const SPECS_DIRECTORY = fileURLToPath(
  new URL('../../src/mobile/specs', import.meta.url)
)

export interface ModuleSpec {
  /** The name in `TurboModuleRegistry`, such as `OrbquillSystem`. */
  moduleName: string
  methodNames: string[]
  /** The event emitters, such as `onSystemEvent`. */
  eventNames: string[]
  /** The input of codegen's generators. */
  schema: SchemaType
}

/** Parses the app's TurboModule specs, as the native builds do. */
export function readModuleSpecs(): ModuleSpec[] {
  const parser = new TypeScriptParser()
  return readdirSync(SPECS_DIRECTORY).flatMap((fileName) => {
    const schema = parser.parseFile(join(SPECS_DIRECTORY, fileName))
    return Object.values(schema.modules)
      .filter((module) => module.type === 'NativeModule')
      .map(({ moduleName, spec }) => ({
        moduleName,
        methodNames: spec.methods.map(({ name }) => name),
        eventNames: spec.eventEmitters.map(({ name }) => name),
        schema,
      }))
  })
}
