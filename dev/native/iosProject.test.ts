import { describe, expect, it } from 'vitest'
import { listIosPaths, readIosTargets, searchIosFiles } from './iosProject'

const SOURCE_PATTERN = /\.(swift|mm)$/
const RESOURCE_PATTERN = /\.(xcassets|xcprivacy|storyboard|strings)$/

const targets = readIosTargets()
const [app, ...extensions] = targets

describe.each(targets)('the $name target', (target) => {
  const isOwnPath = (path: string) => !path.startsWith('Shared/')

  it('compiles every source file in its directory', () => {
    expect(target.sourcePaths.filter(isOwnPath).sort()).toEqual(
      listIosPaths(target.name, SOURCE_PATTERN).sort()
    )
  })

  it('bundles every resource in its directory', () => {
    const expected = listIosPaths(target.name, RESOURCE_PATTERN).map((path) =>
      path.replace(/\w+\.lproj\//, '')
    )

    expect(new Set(target.resourcePaths.filter(isOwnPath))).toEqual(
      new Set(expected)
    )
  })

  it('links the package products that it imports', () => {
    const productNames = searchIosFiles(
      ['OrbquillKit/Package.swift'],
      /\.library\(name: "(\w+)"/g
    )
    const imports = searchIosFiles(target.sourcePaths, /^import (\w+)/gm)

    expect(target.packageProductNames.toSorted()).toEqual(
      productNames.filter((name) => imports.includes(name)).sort()
    )
  })
})

describe('the Xcode project', () => {
  it('compiles every shared source file in some target', () => {
    const sharedPaths = targets
      .flatMap(({ sourcePaths }) => sourcePaths)
      .filter((path) => path.startsWith('Shared/'))

    expect(new Set(sharedPaths)).toEqual(
      new Set(listIosPaths('Shared', SOURCE_PATTERN))
    )
  })

  it("compiles the control's intent into the app and the widgets", () => {
    const names = targets
      .filter(({ sourcePaths }) =>
        sourcePaths.includes('Shared/SetKeyboardModeIntent.swift')
      )
      .map(({ name }) => name)

    expect(names).toEqual(['Orbquill', 'OrbquillWidgets'])
  })

  it('builds every extension before the app', () => {
    expect(app.dependencyNames).toEqual(extensions.map(({ name }) => name))
  })

  it('embeds every extension in the app', () => {
    expect(app.embeddedPaths).toEqual([
      'OrbquillKeyboard.appex',
      'OrbquillWidgets.appex',
      'OrbquillShare.appex',
    ])
  })
})
