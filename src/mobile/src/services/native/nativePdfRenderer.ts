import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { generatePDF } from 'react-native-html-to-pdf'
import { toByteArray } from 'react-native-quick-base64'
import type { PdfRenderer } from '../PdfRenderer'

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf(html, { widthPt, heightPt, marginPt }) {
    // Android ignores `padding` and takes the margins from CSS.
    const pageStyle = `<style>@page { margin: ${marginPt}pt }</style>`
    const { filePath } = await generatePDF({
      html: Platform.OS === 'android' ? html + pageStyle : html,
      width: widthPt,
      height: heightPt,
      padding: marginPt,
      // The default page color on iOS is beige.
      bgColor: '#FFFFFF',
    })
    try {
      return toByteArray(await RNFS.readFile(filePath, 'base64'))
    } finally {
      await RNFS.unlink(filePath)
    }
  },
}
