export interface PageLayout {
  widthPt: number
  heightPt: number
  marginPt: number
}

export interface PdfRenderer {
  /** Paginates `html`. One call at a time. */
  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array>
}
