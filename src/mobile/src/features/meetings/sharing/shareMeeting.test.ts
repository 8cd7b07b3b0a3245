import { describe, expect, it, vi } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import type { PdfRenderer } from '@/services/PdfRenderer'
import type { ShareSheet } from '@/services/ShareSheet'
import { createFakeDevice } from '../../../../test/createFakeDevice'
import { createFakeFileStore } from '../../../../test/createFakeFileStore'
import { createMeeting } from '../../../../test/meetings/createMeeting'
import type { Meeting } from '../meetingSchema'
import { formatMeetingHtml } from './formatMeetingHtml'
import { createMeetingDocument } from './meetingDocument'
import { shareMeetingPdf, shareMeetingText } from './shareMeeting'

const t = createI18n(['en']).getFixedT(null, 'meetings')

function createDocument(
  overrides: Partial<Meeting> = {},
  subtitle = '6 Jan 2027'
) {
  return createMeetingDocument(createMeeting(overrides), subtitle, t)
}

function createServices(languageTag = 'en-US') {
  return {
    device: createFakeDevice({ languageTags: [languageTag] }),
    fileStore: createFakeFileStore(),
    pdfRenderer: {
      renderPdf: vi.fn<PdfRenderer['renderPdf']>(async () => new Uint8Array(1)),
    },
    shareSheet: {
      shareText: vi.fn<ShareSheet['shareText']>(),
      shareFile: vi.fn<ShareSheet['shareFile']>(),
    },
  }
}

describe('sharing as text', () => {
  it('includes the title and all sections', async () => {
    const services = createServices()

    await shareMeetingText(services, createDocument())

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(`Launch planning
6 Jan 2027

Summary
The team planned the launch.

Key points
• The samples arrived.

Decisions
• We will launch in March.

Actions
☐ Ana will send the quote by Friday.

Questions
None found

Transcript
[0:00] The samples arrived. We will launch in March.
[12:40] Ana will send the quote by Friday.`)
  })

  it('offers a long meeting as a file', async () => {
    const services = createServices()

    await shareMeetingText(
      services,
      createDocument({ summary: 'word '.repeat(30_000) })
    )

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      path: 'meetings/Launch planning.txt',
      mimeType: 'text/plain',
    })
  })
})

describe('exporting a PDF', () => {
  it('escapes the user’s text', () => {
    const text = '"><img src=x>'
    const item = { text, startSec: 0, endSec: 1, done: true }
    const fields = {
      title: text,
      language: text,
      summary: text,
      segments: [item],
      actionItems: [item],
    }

    expect(formatMeetingHtml(createDocument(fields, text))).not.toContain(
      '<img'
    )
  })

  it.each([
    ['../Q1/Q2: plan?', 'Q1 Q2 plan'],
    ['週次ミーティング', '週次ミーティング'],
    ['???', 'Orbquill'],
    ['a'.repeat(300), 'a'.repeat(60)],
  ])('makes a safe file name of title %#', async (title, expectedName) => {
    const services = createServices()

    await shareMeetingPdf(services, createDocument({ title }))

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      path: `meetings/${expectedName}.pdf`,
      mimeType: 'application/pdf',
    })
  })

  it.each([
    ['en-US', 612],
    ['en-GB', 595],
  ])('uses the paper width of %s', async (languageTag, widthPt) => {
    const services = createServices(languageTag)

    await shareMeetingPdf(services, createDocument())

    expect(services.pdfRenderer.renderPdf.mock.calls[0][1]).toMatchObject({
      widthPt,
    })
  })
})
