import { basename } from 'node:path'
import { describe, expect, it } from 'vitest'
import { DARK_COLORS, LIGHT_COLORS } from '@/components/colors'
import {
  listIosPaths,
  readIosFile,
  readIosTargets,
  searchIosFiles,
} from './iosProject'

const sourcePaths = readIosTargets().flatMap((target) => target.sourcePaths)
const colorNames = listIosPaths('Shared/Colors.xcassets', /\.colorset$/).map(
  (path) => basename(path, '.colorset')
)

function readStringKeys(path: string) {
  return new Set(searchIosFiles([path], /^"(.+)" = "[^"]+";$/gm))
}

function readAssetColors(name: string) {
  const { colors } = JSON.parse(
    readIosFile(`Shared/Colors.xcassets/${name}.colorset/Contents.json`)
  )
  return colors.map(({ color }) => {
    const { red, green, blue } = color.components
    return `#${red}${green}${blue}`.replaceAll('0x', '')
  })
}

describe('iOS strings', () => {
  it.each(['en', 'fr'])('cover exactly the keys in use in %s', (language) => {
    const expected = searchIosFiles(
      sourcePaths,
      /"((?:control|share|widget)\.[\w.]+)"/g
    )

    expect(
      readStringKeys(`Shared/${language}.lproj/Localizable.strings`)
    ).toEqual(new Set(expected))
  })

  it('translate every usage description into French', () => {
    const expected = searchIosFiles(
      ['Orbquill/Info.plist'],
      /(\w+UsageDescription)/g
    )

    expect(readStringKeys('Orbquill/fr.lproj/InfoPlist.strings')).toEqual(
      new Set(expected)
    )
  })
})

describe('iOS assets', () => {
  it('define exactly the colors in use', () => {
    const expected = searchIosFiles(sourcePaths, /Color\((?:named: )?"(\w+)"/g)

    expect(new Set(colorNames)).toEqual(new Set(expected))
  })

  it.each(colorNames)("give %s the app's light and dark values", (name) => {
    expect(readAssetColors(name)).toEqual([
      LIGHT_COLORS[name],
      DARK_COLORS[name],
    ])
  })

  it('include the image of the splash screen', () => {
    const [name] = searchIosFiles(
      ['Orbquill/BootSplash.storyboard'],
      / image="(\w+)"/g
    )

    expect(listIosPaths('Orbquill', /\.imageset$/)).toContain(
      `Orbquill/Images.xcassets/${name}.imageset`
    )
  })
})
