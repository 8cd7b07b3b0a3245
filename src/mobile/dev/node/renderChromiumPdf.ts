import { launchChromium } from '../../../../dev/launchChromium'
import type { PageLayout } from '../../src/services/PdfRenderer'

const POINTS_PER_INCH = 72

export async function renderChromiumPdf(
  html: string,
  { widthPt, heightPt, marginPt }: PageLayout
): Promise<Uint8Array> {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    await page.setContent(html)
    const margin = `${marginPt / POINTS_PER_INCH}in`
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    })
  } finally {
    await browser.close()
  }
}
