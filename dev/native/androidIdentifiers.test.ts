import { controlDocumentSchema } from '@orbquill/contracts/control'
import { HEARTBEAT_TIMEOUT_MS } from '@orbquill/contracts/handoff'
import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import {
  WIDGET_ACTIONS,
  widgetDocumentSchema,
} from '@orbquill/contracts/widget'
import { describe, expect, it } from 'vitest'
import { name as appName } from '../../src/mobile/app.json'
import {
  DARK_COLORS,
  LIGHT_COLORS,
} from '../../src/mobile/src/components/colors'
import {
  APP_SOURCE_DIRECTORY,
  CORE_SOURCE_DIRECTORY,
  listAndroidPaths,
  MANIFEST_PATH,
  readAndroidFile,
  RESOURCE_DIRECTORY,
  searchAndroidFiles,
} from './androidProject'
import { listProtocolNames } from './listProtocolNames'

function searchAppFile(path: string, pattern: RegExp) {
  return searchAndroidFiles([`${APP_SOURCE_DIRECTORY}/${path}`], pattern)
}

function searchCoreFile(path: string, pattern: RegExp) {
  return searchAndroidFiles([`${CORE_SOURCE_DIRECTORY}/${path}`], pattern)
}

describe('the Android app', () => {
  it('starts the component that JavaScript registers', () => {
    expect(searchAppFile('MainActivity.kt', /String = "(\w+)"/g)).toEqual([
      appName,
    ])
  })

  it('hosts the text selection component that JavaScript registers', () => {
    const [name] = searchAppFile(
      'TextSelectionActivity.kt',
      /String = "(\w+)"/g
    )

    expect(readAndroidFile('../index.js')).toContain(`'${name}'`)
  })

  it('starts the headless task that JavaScript registers', () => {
    const [name] = searchAppFile(
      'microphone/MicrophoneService.kt',
      /TASK_NAME = "(\w+)"/g
    )

    expect(
      readAndroidFile('../src/services/native/createNativeMicrophoneService.ts')
    ).toContain(`'${name}'`)
  })

  it('emits the system events that JavaScript subscribes to', () => {
    const expected = searchAndroidFiles(
      ['../src/services/native/subscribeToSystemEvent.ts'],
      /'(\w+)'/g
    )

    expect(
      searchAppFile('modules/SystemEventObserver.kt', /"(\w+)"/g).sort()
    ).toEqual(expected.sort())
  })

  it('registers the URL scheme that the widgets and the tile open', () => {
    const [scheme] = searchCoreFile('AppLinks.kt', /"(\w+):\/\/"/g)

    expect(readAndroidFile(MANIFEST_PATH)).toContain(
      `android:scheme="${scheme}"`
    )
  })

  it('has an input method subtype for each keyboard language', () => {
    const path = `${RESOURCE_DIRECTORY}/xml/input_method.xml`

    expect(searchAndroidFiles([path], /languageTag="(\w+)"/g)).toEqual(
      KEYBOARD_LANGUAGES
    )
  })

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('has the colors of the app in %s', (directory, expected) => {
    const source = readAndroidFile(
      `${RESOURCE_DIRECTORY}/${directory}/colors.xml`
    )
    const entries = Array.from(
      source.matchAll(/"(\w+)">(#\w+)/g),
      ([, name, color]) => [
        name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
        color,
      ]
    )

    expect(expected).toMatchObject(Object.fromEntries(entries))
  })
})

describe('the Kotlin/JVM build', () => {
  it('has the heartbeat timeout of the contract', () => {
    const [literal] = searchCoreFile(
      'container/KeyboardModeControl.kt',
      /HEARTBEAT_TIMEOUT_MS = ([\d_]+)/g
    )

    expect(Number(literal.replaceAll('_', ''))).toBe(HEARTBEAT_TIMEOUT_MS)
  })

  it('has the widget actions of the contract', () => {
    expect(searchCoreFile('AppLinks.kt', /[A-Z]\("([\w-]+)"\)/g)).toEqual(
      WIDGET_ACTIONS
    )
  })

  it.each([
    [
      'ControlDocument',
      'container/KeyboardModeControl.kt',
      controlDocumentSchema,
    ],
    ['WidgetDocument', 'widget/WidgetSnapshot.kt', widgetDocumentSchema],
  ])('gives %s the fields of the contract', (className, path, schema) => {
    const [parameters] = searchCoreFile(
      path,
      new RegExp(`class ${className}\\(([^)]+)`, 'g')
    )

    expect(parameters.match(/(?<=val )\w+/g)).toEqual(Object.keys(schema.shape))
  })

  it('names every field and string literal of the keyboard protocol', () => {
    const expected = listProtocolNames().filter((name) => name !== 'ios')
    const kotlinNames = searchAndroidFiles(
      listAndroidPaths(CORE_SOURCE_DIRECTORY, /\.kt$/),
      /(?:val |")(\w+)/g
    )

    expect(expected.filter((name) => !kotlinNames.includes(name))).toEqual([])
  })
})
