import { controlDocumentSchema } from '@orbquill/contracts/control'
import {
  HEARTBEAT_TIMEOUT_MS,
  sessionDocumentSchema,
} from '@orbquill/contracts/handoff'
import { sharedTextDocumentSchema } from '@orbquill/contracts/sharedText'
import {
  WIDGET_ACTIONS,
  widgetDocumentSchema,
} from '@orbquill/contracts/widget'
import { describe, expect, it } from 'vitest'
import { APPLICATION_ID } from '../../src/backend/src/entitlement/verifier'
import { name as appName } from '../../src/mobile/app.json'
import {
  listIosPaths,
  readIosFile,
  readIosPlist,
  readIosTargets,
  searchIosFiles,
} from './iosProject'
import { listProtocolNames } from './listProtocolNames'

const DOCUMENTS_DIRECTORY = 'OrbquillKit/Sources/SharedDocuments'
const MESSAGES_DIRECTORY = 'OrbquillKit/Sources/KeyboardHost/Messages'
const WHISPER_METAL_PATH =
  '../../../node_modules/whisper.rn/cpp/ggml-metal/ggml-metal.cpp'
const ANDROID_ONLY_NAMES = ['android', 'codeUnitCount']

function readSwiftIdentifier(name: string) {
  const path = `${DOCUMENTS_DIRECTORY}/AppIdentifiers.swift`
  return searchIosFiles([path], new RegExp(`${name} = "(.+)"`, 'g'))[0]
}

function listSwiftFields(typeName: string) {
  const path = `${DOCUMENTS_DIRECTORY}/${typeName}.swift`
  return searchIosFiles([path], /^ {2}(?:public )?let (\w+)/gm)
}

const BUNDLE_IDS: Record<string, string> = {
  Orbquill: APPLICATION_ID,
  OrbquillKeyboard: readSwiftIdentifier('keyboardBundle'),
  OrbquillWidgets: `${APPLICATION_ID}.widgets`,
  OrbquillShare: `${APPLICATION_ID}.share`,
}

describe.each(readIosTargets())('the $name target', (target) => {
  const entitlementsPath = `${target.name}/${target.name}.entitlements`
  const infoPath = `${target.name}/Info.plist`

  it('has the same identity in Debug and Release', () => {
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: BUNDLE_IDS[target.name],
      CODE_SIGN_ENTITLEMENTS: entitlementsPath,
      INFOPLIST_FILE: infoPath,
    }

    expect(target.configurations).toMatchObject([expected, expected])
  })

  it('belongs to the app group that the code opens', () => {
    expect(readIosPlist(entitlementsPath)).toEqual({
      'com.apple.security.application-groups': [
        readSwiftIdentifier('appGroup'),
      ],
    })
  })

  it('defines every class that its Info.plist names', () => {
    const expected = searchIosFiles([infoPath], /MODULE_NAME\)\.(\w+)/g)

    expect(searchIosFiles(target.sourcePaths, /final class (\w+)/g)).toEqual(
      expect.arrayContaining(expected)
    )
  })
})

describe('the app', () => {
  it('registers the URL scheme that the extensions open', () => {
    expect(readIosPlist('Orbquill/Info.plist')).toMatchObject({
      CFBundleURLTypes: [
        { CFBundleURLSchemes: [readSwiftIdentifier('urlScheme')] },
      ],
    })
  })

  it('starts the component that JavaScript registers', () => {
    expect(readIosFile('Orbquill/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`
    )
  })

  it('sets the environment variable that disables Metal in whisper.rn', () => {
    const [name] = searchIosFiles(
      ['Orbquill/AppDelegate.swift'],
      /setenv\("(\w+)"/g
    )

    expect(readIosFile(WHISPER_METAL_PATH)).toContain(`getenv("${name}")`)
  })
})

describe('the Swift package', () => {
  it('has the widget actions of the contract', () => {
    const actions = searchIosFiles(
      [`${DOCUMENTS_DIRECTORY}/AppLink.swift`],
      /case (?:\w+ = ")?([\w-]+)/g
    )

    expect(actions).toEqual(WIDGET_ACTIONS)
  })

  it.each([
    ['ControlDocument', controlDocumentSchema],
    ['SharedTextDocument', sharedTextDocumentSchema],
    ['WidgetDocument', widgetDocumentSchema],
  ])('gives %s the fields of the contract', (typeName, schema) => {
    expect(listSwiftFields(typeName)).toEqual(Object.keys(schema.shape))
  })

  it('reads only fields that the session document has', () => {
    expect(Object.keys(sessionDocumentSchema.shape)).toEqual(
      expect.arrayContaining(listSwiftFields('SessionDocument'))
    )
  })

  it('has the heartbeat timeout of the contract', () => {
    expect(
      readIosFile(`${DOCUMENTS_DIRECTORY}/SessionDocument.swift`)
    ).toContain(`heartbeatTimeoutMs = ${HEARTBEAT_TIMEOUT_MS}.0`)
  })

  it('names every field and string literal of the keyboard protocol', () => {
    const protocolNames = listProtocolNames()
    const swiftWords = searchIosFiles(
      listIosPaths(MESSAGES_DIRECTORY, /\.swift$/),
      /(\w+)/g
    )
    const knownNames = new Set([...swiftWords, ...ANDROID_ONLY_NAMES])

    expect(protocolNames.filter((name) => !knownNames.has(name))).toEqual([])
  })
})
