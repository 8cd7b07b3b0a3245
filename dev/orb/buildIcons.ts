import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import type { Sharp } from 'sharp'
import { launchChromium } from '../launchChromium'
import { COLOR_LOGO, ICON_BACKGROUND, MONOCHROME_LOGO } from './logo'

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const IOS_DIRECTORY = 'src/mobile/ios/Orbquill/Images.xcassets'
const ANDROID_DIRECTORY = 'src/mobile/android/app/src/main/res'

/** Larger than every output. Downscaling removes gradient dithering, which compresses poorly. */
const RENDER_SIZE_PX = 2048

const IOS_ICON_SIZE_PX = 1024
const IOS_SPLASH_SIZE_PT = 180
const IOS_SCALES = [1, 2, 3]
const ANDROID_ICON_SIZE_DP = 108
/** react-native-bootsplash expects this canvas; Android crops it to a 192 dp circle. */
const ANDROID_SPLASH_SIZE_DP = 288
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const DOCS_ICON_SIZE_PX = 256
/** Approximates the mask that iOS applies to an icon. */
const DOCS_ICON_CORNER_PERCENT = 22

const ICON_VIEW_BOX_SIZE = 300
/** Keeps the nib inside the 66 dp circle that no launcher mask crops. */
const ADAPTIVE_ICON_VIEW_BOX_SIZE = 512
/** Gives the splash logo the same size on both platforms. */
const SPLASH_UNITS_PER_POINT = 1.7

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`

async function renderSvg(
  page: Page,
  content: string,
  viewBoxSize: number,
  cornerRadiusPercent = 0
): Promise<Sharp> {
  const viewBox = [
    -viewBoxSize / 2,
    -viewBoxSize / 2,
    viewBoxSize,
    viewBoxSize,
  ].join(' ')
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="${viewBox}" style="display: block; border-radius: ${cornerRadiusPercent}%">${content}</svg></body>`
  )
  return sharp(await page.screenshot({ omitBackground: true }))
}

async function writeOutput(
  relativePath: string,
  content: string | Buffer
): Promise<void> {
  const path = join(ROOT_DIRECTORY, relativePath)
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, content)
}

async function writeImage(
  relativePath: string,
  image: Sharp,
  sizePx: number
): Promise<void> {
  const resizedImage = image.clone().resize(sizePx)
  const encodedImage = relativePath.endsWith('.webp')
    ? resizedImage.webp({ quality: 94, smartSubsample: true })
    : resizedImage.png({ compressionLevel: 9, adaptiveFiltering: true })
  await writeOutput(relativePath, await encodedImage.toBuffer())
}

function writeAssetContents(
  directory: string,
  images: Record<string, string>[]
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } }
  return writeOutput(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`
  )
}

async function buildIosIcon(page: Page): Promise<void> {
  const directory = `${IOS_DIRECTORY}/AppIcon.appiconset`
  const filename = 'icon.png'
  const icon = await renderSvg(
    page,
    ICON_BACKGROUND + COLOR_LOGO,
    ICON_VIEW_BOX_SIZE
  )
  // The App Store rejects an icon that has an alpha channel.
  await writeImage(
    `${directory}/${filename}`,
    icon.removeAlpha(),
    IOS_ICON_SIZE_PX
  )
  await writeAssetContents(directory, [
    {
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${IOS_ICON_SIZE_PX}x${IOS_ICON_SIZE_PX}`,
    },
  ])
}

async function buildIosSplashLogo(page: Page): Promise<void> {
  const directory = `${IOS_DIRECTORY}/BootSplashLogo.imageset`
  const logo = await renderSvg(
    page,
    COLOR_LOGO,
    IOS_SPLASH_SIZE_PT * SPLASH_UNITS_PER_POINT
  )
  const images = []
  for (const scale of IOS_SCALES) {
    const filename = `logo@${scale}x.png`
    await writeImage(
      `${directory}/${filename}`,
      logo,
      IOS_SPLASH_SIZE_PT * scale
    )
    images.push({ filename, idiom: 'universal', scale: `${scale}x` })
  }
  await writeAssetContents(directory, images)
}

async function writeAndroidResource(
  type: 'drawable' | 'mipmap',
  name: string,
  image: Sharp,
  sizeDp: number
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImage(
      `${ANDROID_DIRECTORY}/${type}-${density}/${name}.webp`,
      image,
      sizeDp * scale
    )
  }
}

async function buildAndroidIcon(page: Page): Promise<void> {
  const layers = {
    background: ICON_BACKGROUND,
    foreground: COLOR_LOGO,
    monochrome: MONOCHROME_LOGO,
  }
  for (const [layerName, content] of Object.entries(layers)) {
    const layer = await renderSvg(page, content, ADAPTIVE_ICON_VIEW_BOX_SIZE)
    await writeAndroidResource(
      'mipmap',
      `ic_launcher_${layerName}`,
      layer,
      ANDROID_ICON_SIZE_DP
    )
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeOutput(
      `${ANDROID_DIRECTORY}/mipmap-anydpi/${name}.xml`,
      ADAPTIVE_ICON_XML
    )
  }
}

async function buildAndroidSplashLogo(page: Page): Promise<void> {
  const logo = await renderSvg(
    page,
    COLOR_LOGO,
    ANDROID_SPLASH_SIZE_DP * SPLASH_UNITS_PER_POINT
  )
  await writeAndroidResource(
    'drawable',
    'bootsplash_logo',
    logo,
    ANDROID_SPLASH_SIZE_DP
  )
}

async function buildDocsIcon(page: Page): Promise<void> {
  const icon = await renderSvg(
    page,
    ICON_BACKGROUND + COLOR_LOGO,
    ICON_VIEW_BOX_SIZE,
    DOCS_ICON_CORNER_PERCENT
  )
  await writeImage('docs/images/icon.png', icon, DOCS_ICON_SIZE_PX)
}

const browser = await launchChromium()
try {
  const page = await browser.newPage({
    viewport: { width: RENDER_SIZE_PX, height: RENDER_SIZE_PX },
  })
  await buildIosIcon(page)
  await buildIosSplashLogo(page)
  await buildAndroidIcon(page)
  await buildAndroidSplashLogo(page)
  await buildDocsIcon(page)
} finally {
  await browser.close()
}
